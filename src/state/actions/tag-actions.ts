import { markUpdated } from '@/domain/job';
import { demoteIfUnqualified } from '@/domain/job-status';
import type { JobRecord } from '@/domain/record-types';
import { supersedeTag } from '@/domain/reinspection';
import { RuleError } from '@/domain/rule-error';
import { createTag } from '@/domain/tag';

import type { ActionContext } from '../app-state';
import { storeFilesWithRow } from '../file-storage';
import {
  getRuleContext,
  loadEditableRecord,
  loadPreviousRecord,
  loadTaggedRecord,
  publishChanges,
} from '../record-access';

/** A job that no longer qualifies is refused and returned to Draft. */
export async function finaliseJob(context: ActionContext, jobId: string): Promise<JobRecord> {
  const { jobStore } = context.stores;
  const record = await loadEditableRecord(context, jobId);
  const rules = getRuleContext(context);

  const evaluatedJob = markUpdated(demoteIfUnqualified(record, rules), rules.now);
  if (evaluatedJob.status !== record.job.status) {
    await jobStore.saveJob(evaluatedJob);
    publishChanges(context, record, { job: evaluatedJob });
    throw new RuleError('JobNotReady', `job ${jobId} no longer qualifies`);
  }

  const tag = createTag(context.services.generateId(), record, rules);
  const job = { ...evaluatedJob, status: 'Tagged' as const };
  const previous = await loadPreviousRecord(context, record);
  const previousTag = previous?.tag ? supersedeTag(previous.tag, tag) : undefined;
  await jobStore.saveTag({ tag, job, previousTag });

  if (previous && previousTag) publishChanges(context, previous, { tag: previousTag });
  const changes = { job, tag, inspectionDrafts: [] };
  publishChanges(context, record, changes);
  return { ...record, ...changes };
}

/** Stores the rendered card and adds it to the photo library, unless access is denied. */
export async function exportTag(
  context: ActionContext,
  jobId: string,
  cardUri: string,
): Promise<'exported' | 'denied'> {
  const { services, stores } = context;
  const record = await loadTaggedRecord(context, jobId);
  if ((await services.photoLibrary.requestPermission()) !== 'granted') return 'denied';

  const fileName = `${services.generateId()}.png`;
  const tag = { ...record.tag, exportedAt: services.getCurrentTime(), imageFileName: fileName };
  await storeFilesWithRow(context, [{ sourceUri: cardUri, fileName }], async () => {
    await services.photoLibrary.saveImage(services.files.getUri(fileName));
    await stores.jobStore.saveTag({ tag, job: record.job });
  });
  publishChanges(context, record, { tag });
  return 'exported';
}
