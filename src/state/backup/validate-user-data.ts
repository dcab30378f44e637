import { z } from 'zod';

import { listRecordFileNames } from '@/db/file-references';
import type { UserData } from '@/domain/backup-merge';
import type { JobRecord } from '@/domain/record-types';

import { BackupError } from './backup-error';
import { processItems, type TaskOptions } from './backup-task';
import {
  equipmentRecordSchema,
  groundCheckSchema,
  inspectionDraftSchema,
  inspectionSchema,
  jobSchema,
  photoSchema,
  settingsSchema,
} from './record-schemas';
import { tagSchema } from './tag-schema';

/** One path segment without a leading dot, in characters that need no URI encoding. */
const SAFE_FILE_NAME = /^[\w-][\w.-]{0,127}$/;

const recordSchema: z.ZodType<JobRecord> = z
  .object({
    job: jobSchema,
    groundChecks: z.array(groundCheckSchema),
    inspections: z.array(inspectionSchema),
    inspectionDrafts: z.array(inspectionDraftSchema),
    photos: z.array(photoSchema),
    tag: tagSchema.nullable(),
  })
  .refine(
    ({ job, tag }) => (job.status === 'Tagged') === (tag !== null),
    'tag must be set exactly when status is Tagged',
  )
  .refine(
    ({ job }) => job.status === 'Draft' || job.chosenMethodId !== null,
    'chosenMethodId must be set unless status is Draft',
  );

export function assertSafeFileName(fileName: string): void {
  if (!SAFE_FILE_NAME.test(fileName)) {
    throw new BackupError(
      'UnsafeFileName',
      `fileName must match ${SAFE_FILE_NAME}, received "${fileName}"`,
    );
  }
}

/** Rejects for any value that a screen or rule could not handle. */
export async function validateUserData(data: UserData, options: TaskOptions): Promise<void> {
  settingsSchema.parse(data.settings);
  z.array(equipmentRecordSchema).parse(data.equipmentRecords);
  await processItems(data.records, 'CheckingRecords', options, (record) => {
    recordSchema.parse(record);
    listRecordFileNames(record).forEach(assertSafeFileName);
  });
}
