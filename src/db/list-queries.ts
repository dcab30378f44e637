import { and, desc, eq, exists, gt, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { CLOCK_TOLERANCE_MS } from '@/domain/inspection-validity';
import type { Timestamp } from '@/domain/record-types';

import { getJobs } from './record-queries';
import { jobListings } from './schema/state-tables';
import { parseSearchTerms } from './search-text';
import type { SqlDatabase } from './sql-database';
import type { JobCursor, JobFilter, JobListItem, JobPage } from './store-types';

type FilterColumns = Record<'status' | 'listedAt' | 'inDateUntil' | 'searchText', SQLiteColumn>;

interface ListRow extends JobCursor {
  hasSupersededTags: boolean;
}

const successors = alias(jobListings, 'successors');
const predecessors = alias(jobListings, 'predecessors');

/** The inverse of `hasExpired`. A tag's `listedAt` is the time at which it was finalised. */
function createInDateCondition(columns: FilterColumns, now: Timestamp): SQL | undefined {
  return and(gt(columns.inDateUntil, now), lte(columns.listedAt, now + CLOCK_TOLERANCE_MS));
}

function createFilterCondition(columns: FilterColumns, filter: JobFilter): SQL | undefined {
  const terms = parseSearchTerms(filter.searchText);
  return and(
    filter.status === null ? undefined : eq(columns.status, filter.status),
    filter.inDateAt === null ? undefined : createInDateCondition(columns, filter.inDateAt),
    // Unlike LIKE, instr has no wildcards to escape.
    ...terms.map((term) => sql`instr(${columns.searchText}, ${term}) > 0`),
  );
}

function createCursorCondition({ listedAt, jobId }: JobCursor): SQL {
  return sql`(${jobListings.listedAt}, ${jobListings.jobId}) < (${listedAt}, ${jobId})`;
}

function selectListRows(
  database: SqlDatabase,
  condition: SQL | undefined,
  limit: number,
): ListRow[] {
  const supersededTags = database
    .select({ jobId: predecessors.jobId })
    .from(predecessors)
    .where(eq(predecessors.successorJobId, jobListings.jobId));
  return database
    .select({
      jobId: jobListings.jobId,
      listedAt: jobListings.listedAt,
      hasSupersededTags: exists(supersededTags).mapWith(Boolean),
    })
    .from(jobListings)
    .where(condition)
    .orderBy(desc(jobListings.listedAt), desc(jobListings.jobId))
    .limit(limit)
    .all();
}

function loadListItems(database: SqlDatabase, rows: ListRow[]): JobListItem[] {
  const jobIds = rows.map((row) => row.jobId);
  const records = new Map(getJobs(database, jobIds).map((record) => [record.job.id, record]));
  return rows.flatMap(({ jobId, listedAt, hasSupersededTags }) => {
    const record = records.get(jobId);
    return record ? { record, listedAt, hasSupersededTags } : [];
  });
}

export function listJobs(
  database: SqlDatabase,
  { filter, cursor, limit }: { filter: JobFilter; cursor: JobCursor | null; limit: number },
): JobPage {
  const matchingSuccessor = database
    .select({ jobId: successors.jobId })
    .from(successors)
    .where(
      and(
        eq(successors.jobId, jobListings.successorJobId),
        createFilterCondition(successors, filter),
      ),
    );
  const condition = and(
    cursor === null ? undefined : createCursorCondition(cursor),
    createFilterCondition(jobListings, filter),
    notExists(matchingSuccessor),
  );

  // The extra row shows whether another page follows.
  const rows = selectListRows(database, condition, limit + 1);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: loadListItems(database, rows.slice(0, limit)),
    nextCursor: lastRow ? { listedAt: lastRow.listedAt, jobId: lastRow.jobId } : null,
  };
}

export function listSupersededJobs(
  database: SqlDatabase,
  { successorJobId, limit }: { successorJobId: string; limit: number },
): JobListItem[] {
  // UNION drops repeated ids, so the recursion ends even on a cycle.
  const isInChain = sql`${jobListings.jobId} in (
    with recursive chain(job_id) as (
      select job_id from job_listings where successor_job_id = ${successorJobId}
      union
      select earlier.job_id from chain
      join job_listings earlier on earlier.successor_job_id = chain.job_id
    )
    select job_id from chain
  )`;
  return loadListItems(database, selectListRows(database, isInChain, limit));
}
