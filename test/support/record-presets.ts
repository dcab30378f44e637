import { ACCESS_METHODS } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { evaluateStatus } from '@/domain/job-status';
import type {
  AccessTag,
  Inspection,
  Job,
  JobRecord,
  ReinspectionOutcome,
  WorkfacePhoto,
} from '@/domain/record-types';
import { createTag } from '@/domain/tag';

import { buildGroundCheck, buildInspection, buildJob, buildPhoto, buildRecord } from './builders';
import { EXPIRY_TIME, HOUR_MS, TEST_TIME } from './time-constants';

export const RULE_CONTEXT = { methods: ACCESS_METHODS, now: TEST_TIME };
export const EXPIRED_RULE_CONTEXT = { methods: ACCESS_METHODS, now: EXPIRY_TIME };

export const SUPERSEDED_OUTCOME: ReinspectionOutcome = {
  result: 'Superseded',
  recordedAt: TEST_TIME + HOUR_MS,
};

export const FAILED_OUTCOME: ReinspectionOutcome = {
  result: 'DoNotUse',
  recordedAt: TEST_TIME + HOUR_MS,
  failedAnswers: [
    { itemId: 'podium_gate', text: 'The gate shuts', value: 'Fail', note: 'Latch sheared' },
  ],
};

interface RecordOptions extends Partial<Job> {
  chosenMethodId?: MethodId;
  pad_mm?: number;
  inspection?: Partial<Inspection>;
  photos?: Partial<WorkfacePhoto>[];
  tag?: Partial<AccessTag>;
}

/** A Draft with a chosen method, the podium step by default, and no inspection. */
export function buildSelectedRecord({
  pad_mm,
  photos = [],
  chosenMethodId: methodId = 'podium_step',
  ...jobFields
}: Omit<RecordOptions, 'inspection' | 'tag'> = {}): JobRecord {
  const job = buildJob({ ...jobFields, chosenMethodId: methodId });
  const parentIds = { jobId: job.id, methodId };
  return buildRecord({
    job,
    groundChecks:
      pad_mm === undefined
        ? []
        : [buildGroundCheck({ id: `${job.id}-ground`, ...parentIds, chosenPad_mm: pad_mm })],
    photos: photos.map((photoFields, index) =>
      buildPhoto({
        id: `${job.id}-photo-${index + 1}`,
        ...parentIds,
        height_m: job.height_m,
        createdAt: job.createdAt + index,
        ...photoFields,
      }),
    ),
  });
}

/** Inspected at `createdAt`, and Ready if it then qualifies. */
export function buildInspectedRecord({
  inspection,
  ...options
}: Omit<RecordOptions, 'tag'> = {}): JobRecord {
  const record = buildSelectedRecord(options);
  const { id, height_m, createdAt } = record.job;
  const inspections = [
    buildInspection({
      id: `${id}-inspection`,
      jobId: id,
      methodId: options.chosenMethodId ?? 'podium_step',
      height_m,
      startedAt: createdAt,
      ...inspection,
    }),
  ];
  const job = evaluateStatus({ ...record, inspections }, { ...RULE_CONTEXT, now: createdAt });
  return { ...record, inspections, job };
}

/** Inspected and finalised at `createdAt`. Throws if the job does not qualify. */
export function buildTaggedRecord({ tag, ...options }: RecordOptions = {}): JobRecord {
  const record = buildInspectedRecord(options);
  const { job } = record;
  return {
    ...record,
    job: { ...job, status: 'Tagged' },
    tag: {
      ...createTag(`7a2f91cd-${job.id}`, record, { ...RULE_CONTEXT, now: job.createdAt }),
      ...tag,
    },
  };
}
