import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Job, JobRecord } from '@/domain/record-types';

import { listRecordFileNames } from './file-references';
import { createJobListing } from './job-listing';
import { replaceFileReferences } from './pending-deletions';
import { getJobs } from './record-queries';
import {
  equipment,
  groundChecks,
  inspectionDrafts,
  inspections,
  jobs,
  photos,
  tags,
} from './schema/record-tables';
import { jobListings } from './schema/state-tables';
import { saveSettings } from './settings-queries';
import type { SqlDatabase } from './sql-database';
import type { RecordImport } from './store-types';
import { upsertRow } from './upsert-row';

const CHILD_TABLES = [groundChecks, inspections, inspectionDrafts, photos, tags, jobListings];

/** Prepares one statement, since building the SQL for every row would dominate a large restore. */
function insertRows<Table extends SQLiteTable>(
  database: SqlDatabase,
  table: Table,
  records: JobRecord[],
  getRows: (record: JobRecord) => Table['$inferInsert'][],
): void {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  // Wrapped in sql`` to skip Drizzle's encoder, which would store a null JSON value as 'null'.
  const placeholders = columns.map(([key]) => [key, sql`${sql.placeholder(key)}`]);
  const statement = database.insert(table).values(Object.fromEntries(placeholders)).prepare();

  for (const row of records.flatMap<Record<string, unknown>>(getRows)) {
    const values = columns.map(([key, column]) => [
      key,
      row[key] === null ? null : column.mapToDriverValue(row[key]),
    ]);
    statement.run(Object.fromEntries(values));
  }
}

/** Keeps the job's row, since deleting it would also clear the active job and the photo draft. */
function updateJobAndDeleteChildren(database: SqlDatabase, job: Job): void {
  database.update(jobs).set(job).where(eq(jobs.id, job.id)).run();
  for (const table of CHILD_TABLES) database.delete(table).where(eq(table.jobId, job.id)).run();
}

export function saveRecords(database: SqlDatabase, change: RecordImport): void {
  const { records, equipmentRecords, settings, writtenFileNames } = change;
  const jobIds = records.map((record) => record.job.id);
  const storedRecords = getJobs(database, jobIds);
  const storedJobIds = new Set(storedRecords.map((record) => record.job.id));

  for (const { job } of records) {
    if (storedJobIds.has(job.id)) updateJobAndDeleteChildren(database, job);
  }
  insertRows(database, jobs, records, ({ job }) => (storedJobIds.has(job.id) ? [] : [job]));
  insertRows(database, groundChecks, records, (record) => record.groundChecks);
  insertRows(database, inspections, records, (record) => record.inspections);
  insertRows(database, inspectionDrafts, records, (record) => record.inspectionDrafts);
  insertRows(database, photos, records, (record) => record.photos);
  insertRows(database, tags, records, ({ tag }) => (tag ? [tag] : []));
  insertRows(database, jobListings, records, (record) => [createJobListing(record)]);

  for (const row of equipmentRecords) upsertRow(database, equipment, [equipment.methodId], row);
  saveSettings(database, settings);

  const fileNames = new Set([...records.flatMap(listRecordFileNames), ...writtenFileNames]);
  replaceFileReferences(database, storedRecords.flatMap(listRecordFileNames), [...fileNames]);
}
