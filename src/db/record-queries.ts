import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';

import type { MethodId } from '@/domain/catalogue-types';
import type { EquipmentRecord, Job, JobRecord, PhotoDraft } from '@/domain/record-types';

import { splitIntoBatches } from './batches';
import {
  equipment,
  groundChecks,
  inspectionDrafts,
  inspections,
  jobs,
  photoDrafts,
  photos,
  tags,
} from './schema/record-tables';
import type { SqlDatabase } from './sql-database';

const INSERTION_ORDER = sql`rowid`;

/** Runs one query for each table, whatever the length of `jobIds`. */
function getJobBatch(database: SqlDatabase, jobIds: string[]): JobRecord[] {
  const jobRows = database.select().from(jobs).where(inArray(jobs.id, jobIds)).all();
  if (jobRows.length === 0) return [];

  const groundCheckRows = database
    .select()
    .from(groundChecks)
    .where(inArray(groundChecks.jobId, jobIds))
    .orderBy(groundChecks.jobId, groundChecks.createdAt, INSERTION_ORDER)
    .all();
  const inspectionRows = database
    .select()
    .from(inspections)
    .where(inArray(inspections.jobId, jobIds))
    .orderBy(inspections.jobId, inspections.completedAt, INSERTION_ORDER)
    .all();
  const draftRows = database
    .select()
    .from(inspectionDrafts)
    .where(inArray(inspectionDrafts.jobId, jobIds))
    .orderBy(inspectionDrafts.jobId, INSERTION_ORDER)
    .all();
  const photoRows = database
    .select()
    .from(photos)
    .where(inArray(photos.jobId, jobIds))
    .orderBy(photos.jobId, photos.createdAt, INSERTION_ORDER)
    .all();
  const tagRows = database.select().from(tags).where(inArray(tags.jobId, jobIds)).all();

  return jobIds
    .flatMap((jobId) => jobRows.find((job) => job.id === jobId) ?? [])
    .map((job) => ({
      job,
      groundChecks: groundCheckRows.filter((row) => row.jobId === job.id),
      inspections: inspectionRows.filter((row) => row.jobId === job.id),
      inspectionDrafts: draftRows.filter((row) => row.jobId === job.id),
      photos: photoRows.filter((row) => row.jobId === job.id),
      tag: tagRows.find((row) => row.jobId === job.id) ?? null,
    }));
}

export function getJobs(database: SqlDatabase, jobIds: string[]): JobRecord[] {
  return splitIntoBatches(jobIds).flatMap((batch) => getJobBatch(database, batch));
}

export function getJob(database: SqlDatabase, jobId: string): JobRecord | null {
  return getJobBatch(database, [jobId])[0] ?? null;
}

export function listJobIds(database: SqlDatabase): string[] {
  const rows = database.select({ id: jobs.id }).from(jobs).orderBy(jobs.id).all();
  return rows.map((row) => row.id);
}

export function listReadyJobs(database: SqlDatabase, chosenMethodId: MethodId): Job[] {
  return database
    .select()
    .from(jobs)
    .where(and(eq(jobs.status, 'Ready'), eq(jobs.chosenMethodId, chosenMethodId)))
    .all();
}

export function findOpenReinspection(database: SqlDatabase, previousJobId: string): Job | null {
  const job = database
    .select()
    .from(jobs)
    .where(and(eq(jobs.previousJobId, previousJobId), ne(jobs.status, 'Tagged')))
    .orderBy(desc(jobs.createdAt))
    .limit(1)
    .get();
  return job ?? null;
}

export function getPhotoDraft(database: SqlDatabase): PhotoDraft | null {
  return database.select().from(photoDrafts).get() ?? null;
}

export function listEquipment(database: SqlDatabase): EquipmentRecord[] {
  return database.select().from(equipment).orderBy(equipment.methodId).all();
}
