import { getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { createDraftJob, editJob, markUpdated } from '@/domain/job';
import { evaluateStatus } from '@/domain/job-status';
import { evaluateMethod } from '@/domain/ranking';
import type { JobInput } from '@/domain/record-types';
import { RuleError } from '@/domain/rule-error';

import type { ActionContext } from '../app-state';
import { deletePendingFiles } from '../file-storage';
import {
  createActiveRecord,
  getRuleContext,
  loadEditableRecord,
  loadRecord,
  publishActiveRecord,
  publishChanges,
} from '../record-access';

/** Creates a Draft and makes it the active job. Resolves with its id. */
export async function createJob(context: ActionContext, input: JobInput): Promise<string> {
  const { services } = context;
  const job = createDraftJob(input, { id: services.generateId(), now: services.getCurrentTime() });
  await createActiveRecord(context, { job });
  return job.id;
}

export async function duplicateJob(context: ActionContext, jobId: string): Promise<string> {
  const { job } = await loadRecord(context, jobId);
  return createJob(context, job);
}

export async function activateJob(context: ActionContext, jobId: string): Promise<void> {
  if (context.state.getState().activeRecord?.job.id === jobId) return;
  const record = await loadRecord(context, jobId);
  await context.stores.settingsStore.saveActiveJobId(jobId);
  publishActiveRecord(context, record);
}

export async function updateJob(
  context: ActionContext,
  jobId: string,
  changes: Partial<JobInput>,
): Promise<void> {
  const record = await loadEditableRecord(context, jobId);
  const job = editJob(record.job, changes, context.services.getCurrentTime());
  if (job === record.job) return;
  await context.stores.jobStore.saveJob(job);
  publishChanges(context, record, { job });
}

export async function selectMethod(
  context: ActionContext,
  jobId: string,
  methodId: MethodId,
): Promise<void> {
  const record = await loadEditableRecord(context, jobId);
  const rules = getRuleContext(context);
  if (evaluateMethod(getMethod(rules.methods, methodId), record).flag === 'NotSuitable') {
    throw new RuleError('MethodNotSuitable', `${methodId} is NotSuitable for job ${jobId}`);
  }
  const selectedJob = markUpdated({ ...record.job, chosenMethodId: methodId }, rules.now);
  const job = evaluateStatus({ ...record, job: selectedJob }, rules);
  await context.stores.jobStore.saveJob(job);
  publishChanges(context, record, { job });
}

/** Moves a Draft that already qualifies to Ready. */
export async function confirmSetDown(context: ActionContext, jobId: string): Promise<void> {
  const record = await loadEditableRecord(context, jobId);
  const rules = getRuleContext(context);
  const job = markUpdated(evaluateStatus(record, rules), rules.now);
  if (job.status !== 'Ready') throw new RuleError('JobNotReady', `job ${jobId} does not qualify`);
  await context.stores.jobStore.saveJob(job);
  publishChanges(context, record, { job });
}

export async function deleteJob(context: ActionContext, jobId: string): Promise<void> {
  await context.stores.jobStore.deleteJob(jobId);
  const { activeRecord } = context.state.getState();
  publishActiveRecord(context, activeRecord?.job.id === jobId ? null : activeRecord);
  await deletePendingFiles(context);
}
