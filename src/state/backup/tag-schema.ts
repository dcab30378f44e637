import { z } from 'zod';

import {
  DUTIES,
  EQUIPMENT_CLASSES,
  HAZARD_TYPES,
  TASK_KINDS,
  type AccessMethod,
} from '@/domain/catalogue-types';
import type { AccessTag } from '@/domain/record-types';
import { FLAGS, type Finding, type GroundAssessment } from '@/domain/verdict-types';

import {
  answerSchema,
  footprintSchema,
  idSchema,
  inspectionSchema,
  methodIdSchema,
  timestampSchema,
} from './record-schemas';

const flagSchema = z.enum(FLAGS);
const stringListSchema = z.array(z.string());

const findingSchema: z.ZodType<Finding> = z.object({
  rule: z.enum([
    'exclusion',
    'hazard',
    'height',
    'duty',
    'task',
    'duration',
    'environment',
    'tower',
    'ground',
    'inspection',
  ]),
  flag: flagSchema,
  reason: z.string(),
  advice: z.string(),
});

const methodSchema: z.ZodType<AccessMethod> = z.object({
  id: methodIdSchema,
  name: z.string(),
  shortName: z.string(),
  class: z.enum(EQUIPMENT_CLASSES),
  minHeight_m: z.number(),
  maxHeight_m: z.number(),
  maxOutdoorHeight_m: z.number().nullable(),
  maxLoad_kg: z.number(),
  selfMass_kg: z.number(),
  legCount: z.number(),
  footprint_m: footprintSchema,
  pitch_deg: z.number().nullable(),
  standoffRatio: z.number().nullable(),
  baseRatioMax: z.number().nullable(),
  dutyMax: z.enum(DUTIES),
  taskKinds: z.array(z.enum(TASK_KINDS)),
  excludedBy: z.array(z.enum(HAZARD_TYPES)),
  minBearing_tm2: z.number(),
  hasGuardrails: z.boolean(),
  hasAdjusters: z.boolean(),
  environment: z.enum(['any', 'indoor', 'outdoor']),
  peakLoadRatio: z.number().nullable(),
  maxWindSpeed_mps: z.number().nullable(),
  instructions: stringListSchema,
  outline: z.object({ w_m: z.number(), h_m: z.number(), shape: methodIdSchema }),
  maxWheelLoad_kg: z.number().nullish(),
  ownEquipment: z.object({ name: z.string(), equipmentId: z.string() }).optional(),
  figuresRevisionId: z.string().optional(),
});

const groundSchema: z.ZodType<GroundAssessment> = z.object({
  bearing: z.object({
    pad_mm: z.number(),
    allowable_tm2: z.number(),
    ladenMass_kg: z.number(),
    dynamicFactor: z.number(),
    legLoad_kN: z.number(),
    legLoad_t: z.number(),
    contactArea_m2: z.number(),
    pressure_tm2: z.number(),
    utilisation_pct: z.number(),
    peakLoad_t: z.number().nullable(),
    peakUtilisation_pct: z.number().nullable(),
    minPad_mm: z.number(),
    recommendedPad_mm: z.number(),
    result: flagSchema,
  }),
  flag: flagSchema,
  findings: z.array(findingSchema),
  isAwaitingPads: z.boolean(),
});

export const tagSchema: z.ZodType<AccessTag> = z.object({
  id: idSchema,
  jobId: idSchema,
  finalisedAt: timestampSchema,
  validUntil: timestampSchema,
  verdictSnapshot: z.object({
    methodId: methodIdSchema,
    flag: flagSchema,
    score: z.number(),
    reasons: stringListSchema.min(1),
    findings: z.array(findingSchema),
    excluded: z.boolean(),
  }),
  setDownSnapshot: z.object({
    method: methodSchema,
    higherRankedMethods: z.array(
      z.object({ methodName: z.string(), flag: flagSchema, reasons: stringListSchema }),
    ),
    dutyName: z.string(),
    taskName: z.string(),
    surfaceName: z.string(),
    hazardNames: stringListSchema,
    ground: groundSchema,
    inspection: inspectionSchema,
    warnings: stringListSchema,
    reminders: stringListSchema,
  }),
  exportedAt: timestampSchema.nullable(),
  imageFileName: z.string().nullable(),
  reinspectionOutcome: z
    .discriminatedUnion('result', [
      z.object({ result: z.literal('Superseded'), recordedAt: timestampSchema }),
      z.object({
        result: z.literal('DoNotUse'),
        recordedAt: timestampSchema,
        failedAnswers: z.array(answerSchema),
      }),
    ])
    .nullable(),
  successorJobId: idSchema.nullable(),
});
