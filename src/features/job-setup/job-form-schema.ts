import type { Control, DefaultValues } from 'react-hook-form';
import * as z from 'zod';

import { DUTIES, HAZARD_TYPES, TASK_KINDS, type TaskKind } from '@/domain/catalogue-types';
import { formatDecimal } from '@/domain/format';
import { parseHeightInput } from '@/domain/measurement-input';
import type { JobInput } from '@/domain/record-types';
import { MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH, parseSiteLabelInput } from '@/domain/text-input';
import { createFieldSchema, createOptionalTextSchema } from '@/lib/form-schema';

export const jobFormSchema = z.object({
  siteLabel: createFieldSchema(parseSiteLabelInput),
  height_m: createFieldSchema(parseHeightInput),
  isLongDuration: z.boolean(),
  duty: z.enum(DUTIES, 'Choose the duty.'),
  taskKind: z.enum(TASK_KINDS),
  isIndoors: z.boolean(),
  hazards: z.array(z.enum(HAZARD_TYPES)),
  isDoorLocked: z.boolean(),
  surfaceId: z.string('Choose the ground.'),
  clientName: createOptionalTextSchema(MAX_LABEL_LENGTH),
  siteAddress: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
});

export type JobFormValues = z.input<typeof jobFormSchema>;

export interface JobFieldProps {
  control: Control<JobFormValues, unknown, JobInput>;
}

/** `duty` and `surfaceId` have no default, since any default could be too permissive. */
export function getNewJobValues(taskKind: TaskKind): DefaultValues<JobFormValues> {
  return {
    siteLabel: '',
    height_m: '',
    isLongDuration: false,
    duty: undefined,
    taskKind,
    isIndoors: false,
    hazards: [],
    isDoorLocked: false,
    surfaceId: undefined,
    clientName: '',
    siteAddress: '',
  };
}

export function getExistingJobValues(job: JobInput): JobFormValues {
  return { ...job, height_m: formatDecimal(job.height_m, 1) };
}
