import type { JobFilter, JobListItem, JobStore } from '@/db/store-types';
import type { AccessTag } from '@/domain/record-types';

import { buildJob, buildTag } from '../support/builders';

export const NO_FILTER: JobFilter = { searchText: '', status: null, inDateAt: null };

export function getJobIds(items: JobListItem[]) {
  return items.map((item) => item.record.job.id);
}

export async function findJobIds(store: JobStore, filter: Partial<JobFilter> = {}) {
  const page = await store.listJobs({
    filter: { ...NO_FILTER, ...filter },
    cursor: null,
    limit: 50,
  });
  return getJobIds(page.items);
}

/** The job's label is `jobId`. */
export function saveTaggedJob(store: JobStore, jobId: string, overrides: Partial<AccessTag> = {}) {
  return store.saveTag({
    job: buildJob({ id: jobId, siteLabel: jobId, status: 'Tagged', createdAt: 0 }),
    tag: buildTag({ id: `tag-${jobId}`, jobId, ...overrides }),
  });
}
