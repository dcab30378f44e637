import { getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { createGroundCheck } from '@/domain/ground-check';
import { editJob, markUpdated } from '@/domain/job';
import { evaluateStatus } from '@/domain/job-status';
import type { Job } from '@/domain/record-types';

import type { ActionContext } from '../app-state';
import { getRuleContext, loadEditableRecord, publishChanges } from '../record-access';

/** Saves a pad for one method. `surfaceId` becomes the job's ground. */
export async function applyGroundCheck(
  context: ActionContext,
  jobId: string,
  choice: { methodId: MethodId; surfaceId: string; pad_mm: number },
): Promise<Job> {
  const record = await loadEditableRecord(context, jobId);
  const rules = getRuleContext(context);
  const { methodId, surfaceId, pad_mm } = choice;
  const editedJob = markUpdated(editJob(record.job, { surfaceId }, rules.now), rules.now);
  const groundCheck = createGroundCheck({
    id: context.services.generateId(),
    job: editedJob,
    method: getMethod(rules.methods, methodId),
    pad_mm,
  });
  const groundChecks = [...record.groundChecks, groundCheck];

  // A Ready job whose ground changed stays a Draft until the user confirms it again.
  const isDemotedByEdit = editedJob.status !== record.job.status;
  const job = isDemotedByEdit
    ? editedJob
    : evaluateStatus({ ...record, job: editedJob, groundChecks }, rules);

  await context.stores.jobStore.saveGroundCheck({ groundCheck, job });
  publishChanges(context, record, { job, groundChecks });
  return job;
}
