import { and, eq } from 'drizzle-orm';

import type {
  AccessTag,
  EquipmentRecord,
  GroundCheck,
  Inspection,
  InspectionDraft,
  Job,
} from '@/domain/record-types';

import { listRecordFileNames, listTagFileNames } from './file-references';
import { createJobListing } from './job-listing';
import { addPendingDeletions, replaceFileReferences } from './pending-deletions';
import { savePhotoDraft } from './photo-writes';
import { getJob, getPhotoDraft } from './record-queries';
import {
  equipment,
  groundChecks,
  inspectionDrafts,
  inspections,
  jobs,
  tags,
} from './schema/record-tables';
import { jobListings } from './schema/state-tables';
import { saveActiveJobId } from './settings-queries';
import type { SqlDatabase } from './sql-database';
import { upsertRow } from './upsert-row';

/** Must follow the last write to the job, its inspections or its tag. */
function refreshListing(database: SqlDatabase, jobId: string): void {
  const record = getJob(database, jobId);
  if (record) upsertRow(database, jobListings, [jobListings.jobId], createJobListing(record));
}

function upsertTag(database: SqlDatabase, tag: AccessTag): void {
  const storedTag = database.select().from(tags).where(eq(tags.id, tag.id)).get() ?? null;
  upsertRow(database, tags, [tags.id], tag);
  replaceFileReferences(database, listTagFileNames(storedTag), listTagFileNames(tag));
  refreshListing(database, tag.jobId);
}

export function createJob(
  database: SqlDatabase,
  change: { job: Job; groundCheck?: GroundCheck; inspectionDraft?: InspectionDraft },
): void {
  const { job, groundCheck, inspectionDraft } = change;
  database.insert(jobs).values(job).run();
  if (groundCheck) database.insert(groundChecks).values(groundCheck).run();
  if (inspectionDraft) database.insert(inspectionDrafts).values(inspectionDraft).run();
  refreshListing(database, job.id);
  saveActiveJobId(database, job.id);
}

export function saveJob(database: SqlDatabase, job: Job): void {
  upsertRow(database, jobs, [jobs.id], job);
  refreshListing(database, job.id);
}

export function deleteJob(database: SqlDatabase, jobId: string): void {
  const record = getJob(database, jobId);
  if (!record) return;
  if (getPhotoDraft(database)?.jobId === jobId) savePhotoDraft(database, null);
  addPendingDeletions(database, listRecordFileNames(record));
  database.delete(jobs).where(eq(jobs.id, jobId)).run();
}

export function saveGroundCheck(
  database: SqlDatabase,
  { groundCheck, job }: { groundCheck: GroundCheck; job: Job },
): void {
  saveJob(database, job);
  upsertRow(database, groundChecks, [groundChecks.id], groundCheck);
}

export function saveInspection(
  database: SqlDatabase,
  { inspection, job, previousTag }: { inspection: Inspection; job: Job; previousTag?: AccessTag },
): void {
  const { id, jobId, methodId } = inspection;
  const isNew = !database.select().from(inspections).where(eq(inspections.id, id)).get();
  if (isNew) {
    database
      .delete(inspectionDrafts)
      .where(and(eq(inspectionDrafts.jobId, jobId), eq(inspectionDrafts.methodId, methodId)))
      .run();
  }
  upsertRow(database, jobs, [jobs.id], job);
  upsertRow(database, inspections, [inspections.id], inspection);
  refreshListing(database, job.id);
  if (previousTag) upsertTag(database, previousTag);
}

export function saveInspectionDraft(database: SqlDatabase, draft: InspectionDraft): void {
  upsertRow(database, inspectionDrafts, [inspectionDrafts.jobId, inspectionDrafts.methodId], draft);
}

export function saveTag(
  database: SqlDatabase,
  { tag, job, previousTag }: { tag: AccessTag; job: Job; previousTag?: AccessTag },
): void {
  database.delete(inspectionDrafts).where(eq(inspectionDrafts.jobId, job.id)).run();
  upsertRow(database, jobs, [jobs.id], job);
  upsertTag(database, tag);
  if (previousTag) upsertTag(database, previousTag);
}

export function saveEquipment(
  database: SqlDatabase,
  change: { equipmentRecord: EquipmentRecord; jobs: Job[] },
): void {
  upsertRow(database, equipment, [equipment.methodId], change.equipmentRecord);
  for (const job of change.jobs) saveJob(database, job);
}
