import { getMethod } from '@/domain/catalogue';
import type { AccessMethod, MethodId } from '@/domain/catalogue-types';
import { listAnswers } from '@/domain/inspection';
import {
  createInspectionDraft,
  findDraftOutdatedReason,
  refreshInspectionDraft,
} from '@/domain/inspection-draft';
import type { OutdatedReason } from '@/domain/inspection-validity';
import { findLatestForMethod } from '@/domain/method-records';
import type {
  InspectionAnswer,
  InspectionDraft,
  JobRecord,
  Timestamp,
} from '@/domain/record-types';
import { listReinspectionFailures } from '@/domain/reinspection';

import type { ActionContext } from '../app-state';
import {
  getRuleContext,
  loadEditableRecord,
  loadPreviousRecord,
  publishChanges,
} from '../record-access';

export interface OpenedInspection {
  draft: InspectionDraft;
  /** Why a saved draft's answers were cleared, if they were. */
  outdatedReason: OutdatedReason | null;
  openedAt: Timestamp;
}

async function listPreviousFailures(
  context: ActionContext,
  record: JobRecord,
  methodId: MethodId,
): Promise<InspectionAnswer[]> {
  const latestInspection = findLatestForMethod(record.inspections, methodId);
  if (latestInspection) return listAnswers(latestInspection, 'Fail');
  const previousTag = (await loadPreviousRecord(context, record))?.tag;
  const isTaggedMethod = previousTag?.verdictSnapshot.methodId === methodId;
  return isTaggedMethod ? listReinspectionFailures(previousTag) : [];
}

function getDefaultEquipmentId(record: JobRecord, method: AccessMethod): string {
  const latestInspection = findLatestForMethod(record.inspections, method.id);
  return latestInspection?.figuresRevisionId === (method.figuresRevisionId ?? null)
    ? latestInspection.equipmentId
    : (method.ownEquipment?.equipmentId ?? '');
}

/** The job's saved draft for the method, or a blank one. Writes nothing. */
export async function openInspection(
  context: ActionContext,
  jobId: string,
  methodId: MethodId,
): Promise<OpenedInspection> {
  const record = await loadEditableRecord(context, jobId);
  const { methods, now } = getRuleContext(context);
  const subject = { job: record.job, method: getMethod(methods, methodId), now };

  const draft =
    findLatestForMethod(record.inspectionDrafts, methodId) ??
    createInspectionDraft({
      ...subject,
      equipmentId: getDefaultEquipmentId(record, subject.method),
      previouslyFailedAnswers: await listPreviousFailures(context, record, methodId),
    });
  return {
    draft: refreshInspectionDraft(draft, subject),
    outdatedReason: findDraftOutdatedReason(draft, subject),
    openedAt: now,
  };
}

export async function saveInspectionDraft(
  context: ActionContext,
  draft: InspectionDraft,
): Promise<void> {
  const record = await loadEditableRecord(context, draft.jobId);
  await context.stores.jobStore.saveInspectionDraft(draft);
  // A replaced draft keeps its index, as it does in the store.
  const draftsByMethod = new Map(record.inspectionDrafts.map((other) => [other.methodId, other]));
  draftsByMethod.set(draft.methodId, draft);
  publishChanges(context, record, { inspectionDrafts: [...draftsByMethod.values()] });
}
