// These accept whatever the screens and rules can handle. They are looser than the forms, so that
// a stricter form in a later version cannot make an old backup unrestorable.

import { z } from 'zod';

import { SURFACES } from '@/domain/catalogue';
import {
  DUTIES,
  EQUIPMENT_CLASSES,
  HAZARD_TYPES,
  METHOD_IDS,
  TASK_KINDS,
} from '@/domain/catalogue-types';
import { isValidPad } from '@/domain/ground-bearing';
import { HEIGHT_RANGE_M } from '@/domain/measurement-input';
import {
  JOB_STATUSES,
  type EquipmentRecord,
  type GroundCheck,
  type Inspection,
  type InspectionDraft,
  type Job,
  type WorkfacePhoto,
} from '@/domain/record-types';
import { APPEARANCES, type Settings } from '@/domain/settings';
import { FLAGS } from '@/domain/verdict-types';

/** Formatting a later time throws a RangeError. */
const MAX_DATE_MS = 8.64e15;

export const idSchema = z.string().regex(/^[\w-]+$/);
export const timestampSchema = z.number().min(0).max(MAX_DATE_MS);
export const methodIdSchema = z.enum(METHOD_IDS);
export const footprintSchema = z.object({ w: z.number().positive(), d: z.number().positive() });

const heightSchema = z.number().min(HEIGHT_RANGE_M.min).max(HEIGHT_RANGE_M.max);
const surfaceIdSchema = z.enum(SURFACES.map((surface) => surface.id));
const answerValueSchema = z.enum(['Pass', 'Fail', 'NA']);
const inspectorSchema = z.object({ name: z.string(), position: z.string(), company: z.string() });

export const answerSchema = z.object({
  itemId: z.string(),
  text: z.string(),
  value: answerValueSchema,
  note: z.string(),
});

export const jobSchema: z.ZodType<Job> = z.object({
  id: idSchema,
  siteLabel: z.string(),
  clientName: z.string(),
  siteAddress: z.string(),
  height_m: heightSchema,
  duty: z.enum(DUTIES),
  taskKind: z.enum(TASK_KINDS),
  surfaceId: surfaceIdSchema,
  hazards: z.array(z.enum(HAZARD_TYPES)),
  isIndoors: z.boolean(),
  isDoorLocked: z.boolean(),
  isLongDuration: z.boolean(),
  chosenMethodId: methodIdSchema.nullable(),
  status: z.enum(JOB_STATUSES),
  previousJobId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const groundCheckSchema: z.ZodType<GroundCheck> = z.object({
  id: idSchema,
  jobId: idSchema,
  methodId: methodIdSchema,
  surfaceId: surfaceIdSchema,
  legLoad_kN: z.number(),
  pressure_tm2: z.number(),
  allowable_tm2: z.number(),
  utilisation_pct: z.number(),
  minPad_mm: z.number(),
  chosenPad_mm: z.number().refine(isValidPad),
  result: z.enum(FLAGS),
  createdAt: timestampSchema,
});

export const inspectionSchema: z.ZodType<Inspection> = z.object({
  id: idSchema,
  jobId: idSchema,
  methodId: methodIdSchema,
  class: z.enum(EQUIPMENT_CLASSES),
  height_m: heightSchema,
  figuresRevisionId: z.string().nullable(),
  equipmentId: z.string(),
  inspector: inspectorSchema,
  answers: z.array(answerSchema),
  result: z.enum(['Pass', 'Fail']),
  actionTaken: z.string(),
  furtherAction: z.string(),
  startedAt: timestampSchema,
  completedAt: timestampSchema,
  validUntil: timestampSchema,
});

export const inspectionDraftSchema: z.ZodType<InspectionDraft> = z.object({
  jobId: idSchema,
  methodId: methodIdSchema,
  height_m: heightSchema,
  figuresRevisionId: z.string().nullable(),
  equipmentId: z.string(),
  values: z.record(z.string(), answerValueSchema),
  notes: z.record(z.string(), z.string()),
  previouslyFailedItemIds: z.array(z.string()),
  startedAt: timestampSchema.nullable(),
});

export const photoSchema: z.ZodType<WorkfacePhoto> = z.object({
  id: idSchema,
  jobId: idSchema,
  methodId: methodIdSchema,
  height_m: heightSchema,
  fileName: z.string(),
  thumbnailFileName: z.string(),
  width_px: z.number().positive(),
  height_px: z.number().positive(),
  refLength_m: z.number().positive(),
  pxPerMetre: z.number().positive(),
  overlayX: z.number(),
  overlayY: z.number(),
  overlayScale: z.number().positive(),
  isAddedAfterTagging: z.boolean(),
  createdAt: timestampSchema,
});

export const equipmentRecordSchema: z.ZodType<EquipmentRecord> = z.object({
  methodId: methodIdSchema,
  revisionId: z.string(),
  equipment: z
    .object({
      name: z.string(),
      equipmentId: z.string(),
      maxHeight_m: z.number().positive(),
      maxOutdoorHeight_m: z.number().nonnegative().nullable(),
      selfMass_kg: z.number().positive(),
      maxLoad_kg: z.number().positive(),
      footprint_m: footprintSchema,
      maxWheelLoad_kg: z.number().positive().nullable(),
    })
    .nullable(),
});

export const settingsSchema: z.ZodType<Partial<Settings>> = z
  .object({
    defaultTaskKind: z.enum(TASK_KINDS),
    appearance: z.enum(APPEARANCES),
    inspector: inspectorSchema,
  })
  .partial();
