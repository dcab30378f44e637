// The rows of these tables are the domain's record types, field for field.

import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { MethodId } from '@/domain/catalogue-types';
import type {
  AccessTag,
  GroundCheck,
  Inspection,
  InspectionDraft,
  Job,
  OwnEquipment,
  StoredImage,
} from '@/domain/record-types';

const JSON_MODE = { mode: 'json' } as const;
const BOOLEAN_MODE = { mode: 'boolean' } as const;

export const jobs = sqliteTable(
  'jobs',
  {
    id: text('id').primaryKey(),
    siteLabel: text('site_label').notNull(),
    clientName: text('client_name').notNull(),
    siteAddress: text('site_address').notNull(),
    height_m: real('height_m').notNull(),
    duty: text('duty').$type<Job['duty']>().notNull(),
    taskKind: text('task_kind').$type<Job['taskKind']>().notNull(),
    surfaceId: text('surface_id').notNull(),
    hazards: text('hazards', JSON_MODE).$type<Job['hazards']>().notNull(),
    isIndoors: integer('is_indoors', BOOLEAN_MODE).notNull(),
    isDoorLocked: integer('is_door_locked', BOOLEAN_MODE).notNull(),
    isLongDuration: integer('is_long_duration', BOOLEAN_MODE).notNull(),
    chosenMethodId: text('chosen_method_id').$type<MethodId>(),
    status: text('status').$type<Job['status']>().notNull(),
    // No foreign key: the link outlives the job that it names.
    previousJobId: text('previous_job_id'),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('jobs_status_method_index').on(table.status, table.chosenMethodId),
    index('jobs_previous_job_index').on(table.previousJobId, table.createdAt),
  ],
);

const jobReference = {
  jobId: text('job_id')
    .notNull()
    .references(() => jobs.id, { onDelete: 'cascade' }),
};

export const groundChecks = sqliteTable(
  'ground_checks',
  {
    id: text('id').primaryKey(),
    ...jobReference,
    methodId: text('method_id').$type<MethodId>().notNull(),
    surfaceId: text('surface_id').notNull(),
    legLoad_kN: real('leg_load_kn').notNull(),
    pressure_tm2: real('pressure_tm2').notNull(),
    allowable_tm2: real('allowable_tm2').notNull(),
    utilisation_pct: real('utilisation_pct').notNull(),
    minPad_mm: integer('min_pad_mm').notNull(),
    chosenPad_mm: integer('chosen_pad_mm').notNull(),
    result: text('result').$type<GroundCheck['result']>().notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('ground_checks_job_index').on(table.jobId, table.createdAt)],
);

export const inspections = sqliteTable(
  'inspections',
  {
    id: text('id').primaryKey(),
    ...jobReference,
    methodId: text('method_id').$type<MethodId>().notNull(),
    class: text('class').$type<Inspection['class']>().notNull(),
    height_m: real('height_m').notNull(),
    figuresRevisionId: text('figures_revision_id'),
    equipmentId: text('equipment_id').notNull(),
    inspector: text('inspector', JSON_MODE).$type<Inspection['inspector']>().notNull(),
    answers: text('answers', JSON_MODE).$type<Inspection['answers']>().notNull(),
    result: text('result').$type<Inspection['result']>().notNull(),
    actionTaken: text('action_taken').notNull(),
    furtherAction: text('further_action').notNull(),
    startedAt: integer('started_at').notNull(),
    completedAt: integer('completed_at').notNull(),
    validUntil: integer('valid_until').notNull(),
  },
  (table) => [index('inspections_job_index').on(table.jobId, table.completedAt)],
);

export const inspectionDrafts = sqliteTable(
  'inspection_drafts',
  {
    ...jobReference,
    methodId: text('method_id').$type<MethodId>().notNull(),
    height_m: real('height_m').notNull(),
    figuresRevisionId: text('figures_revision_id'),
    equipmentId: text('equipment_id').notNull(),
    values: text('answer_values', JSON_MODE).$type<InspectionDraft['values']>().notNull(),
    notes: text('notes', JSON_MODE).$type<InspectionDraft['notes']>().notNull(),
    previouslyFailedItemIds: text('previously_failed_item_ids', JSON_MODE)
      .$type<string[]>()
      .notNull(),
    startedAt: integer('started_at'),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.methodId] })],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    ...jobReference,
    methodId: text('method_id').$type<MethodId>().notNull(),
    height_m: real('height_m').notNull(),
    fileName: text('file_name').notNull(),
    thumbnailFileName: text('thumbnail_file_name').notNull(),
    width_px: integer('width_px').notNull(),
    height_px: integer('height_px').notNull(),
    refLength_m: real('ref_length_m').notNull(),
    pxPerMetre: real('px_per_metre').notNull(),
    overlayX: real('overlay_x').notNull(),
    overlayY: real('overlay_y').notNull(),
    overlayScale: real('overlay_scale').notNull(),
    isAddedAfterTagging: integer('is_added_after_tagging', BOOLEAN_MODE).notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('photos_job_index').on(table.jobId, table.createdAt)],
);

/** At most one row. */
export const photoDrafts = sqliteTable('photo_drafts', {
  ...jobReference,
  methodId: text('method_id').$type<MethodId>().notNull(),
  replacedPhotoId: text('replaced_photo_id'),
  source: text('source', JSON_MODE).$type<StoredImage>(),
});

export const tags = sqliteTable(
  'tags',
  {
    id: text('id').primaryKey(),
    ...jobReference,
    finalisedAt: integer('finalised_at').notNull(),
    validUntil: integer('valid_until').notNull(),
    exportedAt: integer('exported_at'),
    imageFileName: text('image_file_name'),
    // No foreign key: the link outlives the job that it names.
    successorJobId: text('successor_job_id'),
    reinspectionOutcome: text('reinspection_outcome', JSON_MODE).$type<
      AccessTag['reinspectionOutcome']
    >(),
    verdictSnapshot: text('verdict_snapshot', JSON_MODE)
      .$type<AccessTag['verdictSnapshot']>()
      .notNull(),
    setDownSnapshot: text('set_down_snapshot', JSON_MODE)
      .$type<AccessTag['setDownSnapshot']>()
      .notNull(),
  },
  (table) => [uniqueIndex('tags_job_index').on(table.jobId)],
);

export const equipment = sqliteTable('equipment', {
  methodId: text('method_id').$type<MethodId>().primaryKey(),
  revisionId: text('revision_id').notNull(),
  equipment: text('figures', JSON_MODE).$type<OwnEquipment>(),
});
