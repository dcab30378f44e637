import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { JobStatus } from '@/domain/record-types';

import { jobs } from './record-tables';

/** One row for each job, derived by `createJobListing` and rewritten with the job's records. */
export const jobListings = sqliteTable(
  'job_listings',
  {
    jobId: text('job_id')
      .primaryKey()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    listedAt: integer('listed_at').notNull(),
    status: text('status').$type<JobStatus>().notNull(),
    inDateUntil: integer('in_date_until'),
    successorJobId: text('successor_job_id'),
    searchText: text('search_text').notNull(),
  },
  (table) => [
    // A covering index: a filter that matches few jobs reads no table row for the others.
    index('job_listings_order_index').on(
      table.listedAt,
      table.jobId,
      table.status,
      table.inDateUntil,
      table.successorJobId,
      table.searchText,
    ),
    index('job_listings_successor_index').on(table.successorJobId),
  ],
);

/** One row for each saved key of `Settings`. `value` is JSON. */
export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});

/** At most one row. */
export const activeJob = sqliteTable('active_job', {
  jobId: text('job_id')
    .primaryKey()
    .references(() => jobs.id, { onDelete: 'cascade' }),
});

export const pendingDeletions = sqliteTable('pending_deletions', {
  fileName: text('file_name').primaryKey(),
});
