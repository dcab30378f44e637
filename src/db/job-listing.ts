import type { JobRecord } from '@/domain/record-types';

import type { jobListings } from './schema/state-tables';
import { createSearchText } from './search-text';

export type JobListing = typeof jobListings.$inferSelect;

/** The values that the job list sorts and filters by. */
export function createJobListing(record: JobRecord): JobListing {
  const { job, tag } = record;
  return {
    jobId: job.id,
    listedAt: tag?.finalisedAt ?? job.createdAt,
    status: job.status,
    inDateUntil: tag && !tag.reinspectionOutcome ? tag.validUntil : null,
    successorJobId: tag?.successorJobId ?? null,
    searchText: createSearchText(record),
  };
}
