import { getMethod } from '@/domain/catalogue';
import { completeInspection } from '@/domain/inspection';
import { markUpdated } from '@/domain/job';
import { evaluateStatus } from '@/domain/job-status';
import type { CorrectiveActions, Inspection, InspectionDraft } from '@/domain/record-types';
import { recordReinspectionResult } from '@/domain/reinspection';
import { normaliseText } from '@/domain/text-input';

import type { ActionContext } from '../app-state';
import {
  getRuleContext,
  loadEditableRecord,
  loadPreviousRecord,
  publishChanges,
} from '../record-access';

export async function submitInspection(
  context: ActionContext,
  draft: InspectionDraft,
): Promise<Inspection> {
  const record = await loadEditableRecord(context, draft.jobId);
  const rules = getRuleContext(context);
  const updatedJob = markUpdated(record.job, rules.now);
  const inspection = completeInspection({
    id: context.services.generateId(),
    draft,
    inspector: context.state.getState().settings.inspector,
    job: updatedJob,
    method: getMethod(rules.methods, draft.methodId),
    now: rules.now,
  });

  const changes = {
    inspections: [...record.inspections, inspection],
    inspectionDrafts: record.inspectionDrafts.filter(({ methodId }) => methodId !== draft.methodId),
  };
  const job = evaluateStatus({ ...record, ...changes, job: updatedJob }, rules);
  const previous = await loadPreviousRecord(context, record);
  const previousTag = previous?.tag
    ? recordReinspectionResult(previous.tag, inspection)
    : undefined;

  await context.stores.jobStore.saveInspection({ inspection, job, previousTag });
  if (previous && previousTag) publishChanges(context, previous, { tag: previousTag });
  publishChanges(context, record, { ...changes, job });
  return inspection;
}

export async function saveCorrectiveActions(
  context: ActionContext,
  target: Pick<Inspection, 'id' | 'jobId'>,
  { actionTaken, furtherAction }: CorrectiveActions,
): Promise<void> {
  const record = await loadEditableRecord(context, target.jobId);
  const storedInspection = record.inspections.find(({ id }) => id === target.id);
  if (!storedInspection) throw new Error(`job ${target.jobId} has no inspection ${target.id}`);

  const inspection = {
    ...storedInspection,
    actionTaken: normaliseText(actionTaken),
    furtherAction: normaliseText(furtherAction),
  };
  const job = markUpdated(record.job, context.services.getCurrentTime());
  await context.stores.jobStore.saveInspection({ inspection, job });
  publishChanges(context, record, {
    job,
    inspections: record.inspections.map((other) => (other.id === target.id ? inspection : other)),
  });
}
