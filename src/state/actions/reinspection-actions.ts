import { getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { createGroundCheck } from '@/domain/ground-check';
import { createInspectionDraft } from '@/domain/inspection-draft';
import { createDraftJob } from '@/domain/job';
import { findLatestForMethod } from '@/domain/method-records';
import { listReinspectionFailures } from '@/domain/reinspection';
import { RuleError } from '@/domain/rule-error';

import type { ActionContext } from '../app-state';
import { createActiveRecord, getRuleContext, loadTaggedRecord } from '../record-access';
import { activateJob } from './job-actions';

/**
 * Activates a Draft that is linked to the tag and has its method, pad and equipment ID.
 * A re-inspection that is already open is resumed, so that a tag has one successor.
 */
export async function startReinspection(
  context: ActionContext,
  previousJobId: string,
): Promise<{ jobId: string; methodId: MethodId }> {
  const { services, stores } = context;
  const previous = await loadTaggedRecord(context, previousJobId);
  const { methodId } = previous.tag.verdictSnapshot;

  const { successorJobId } = previous.tag;
  if (successorJobId !== null && (await stores.jobStore.getJob(successorJobId))) {
    throw new RuleError('TagSuperseded', `job ${previousJobId} has successor ${successorJobId}`);
  }

  const openJob = await stores.jobStore.findOpenReinspection(previousJobId);
  if (openJob) {
    await activateJob(context, openJob.id);
    return { jobId: openJob.id, methodId };
  }

  const { methods, now } = getRuleContext(context);
  const method = getMethod(methods, methodId);
  const job = {
    ...createDraftJob(previous.job, { id: services.generateId(), now }),
    chosenMethodId: methodId,
    previousJobId,
  };
  const pad_mm = findLatestForMethod(previous.groundChecks, methodId)?.chosenPad_mm;
  await createActiveRecord(context, {
    job,
    groundCheck:
      pad_mm === undefined
        ? undefined
        : createGroundCheck({ id: services.generateId(), job, method, pad_mm }),
    inspectionDraft: createInspectionDraft({
      job,
      method,
      equipmentId: previous.tag.setDownSnapshot.inspection?.equipmentId ?? '',
      previouslyFailedAnswers: listReinspectionFailures(previous.tag),
    }),
  });
  return { jobId: job.id, methodId };
}
