import type { JobStore } from '@/db/store-types';
import type { RuleContext } from '@/domain/job-status';
import type { AccessTag, JobRecord } from '@/domain/record-types';
import { RuleError } from '@/domain/rule-error';

import type { ActionContext } from './app-state';

export function getRuleContext({ services, state }: ActionContext): RuleContext {
  return { methods: state.getState().methods, now: services.getCurrentTime() };
}

/** The active record comes from memory, where every action publishes what it stores. */
export async function loadRecord(
  { stores, state }: ActionContext,
  jobId: string,
): Promise<JobRecord> {
  const { activeRecord } = state.getState();
  const record =
    activeRecord?.job.id === jobId ? activeRecord : await stores.jobStore.getJob(jobId);
  if (record === null) throw new RuleError('JobNotFound', `no job with id ${jobId}`);
  return record;
}

/** The one guard that keeps a Tagged job read-only: every editing action loads through it. */
export async function loadEditableRecord(
  context: ActionContext,
  jobId: string,
): Promise<JobRecord> {
  const record = await loadRecord(context, jobId);
  if (record.job.status === 'Tagged') throw new RuleError('JobTagged', `job ${jobId} is Tagged`);
  return record;
}

export async function loadTaggedRecord(
  context: ActionContext,
  jobId: string,
): Promise<JobRecord & { tag: AccessTag }> {
  const { tag, ...record } = await loadRecord(context, jobId);
  if (tag === null) throw new RuleError('JobNotTagged', `job ${jobId} has no tag`);
  return { ...record, tag };
}

/** The record that `record` re-inspects, unless there is none or it has been deleted. */
export async function loadPreviousRecord(
  { stores }: ActionContext,
  { job }: JobRecord,
): Promise<JobRecord | null> {
  return job.previousJobId === null ? null : stores.jobStore.getJob(job.previousJobId);
}

/** Stores a new job with its initial child records, and makes it the active job. */
export async function createActiveRecord(
  context: ActionContext,
  change: Parameters<JobStore['createJob']>[0],
): Promise<void> {
  await context.stores.jobStore.createJob(change);
  publishActiveRecord(context, {
    job: change.job,
    groundChecks: change.groundCheck ? [change.groundCheck] : [],
    inspections: [],
    inspectionDrafts: change.inspectionDraft ? [change.inspectionDraft] : [],
    photos: [],
    tag: null,
  });
}

export function publishActiveRecord(
  { state }: ActionContext,
  activeRecord: JobRecord | null,
): void {
  state.setState(({ dataVersion }) => ({
    activeRecord,
    previewHeight_m: null,
    dataVersion: dataVersion + 1,
  }));
}

/** Call after `changes` are stored. Tells the user when they return a Ready job to Draft. */
export function publishChanges(
  { services, state }: ActionContext,
  record: JobRecord,
  changes: Partial<JobRecord>,
): void {
  state.setState(({ activeRecord, dataVersion }) => ({
    activeRecord: activeRecord?.job.id === record.job.id ? { ...record, ...changes } : activeRecord,
    dataVersion: dataVersion + 1,
  }));
  if (record.job.status === 'Ready' && changes.job?.status === 'Draft') {
    services.toast.showToast('This job is back to Draft. Check it again before you use it.');
  }
}
