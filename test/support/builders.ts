import { ACCESS_METHODS, getChecklist, getMethod } from '@/domain/catalogue';
import { createGroundCheck } from '@/domain/ground-check';
import { calculateValidUntil } from '@/domain/inspection-validity';
import type {
  AccessTag,
  GroundCheck,
  Inspection,
  InspectionDraft,
  Job,
  JobInput,
  JobRecord,
  OwnEquipment,
  PhotoTarget,
  WorkfacePhoto,
} from '@/domain/record-types';
import { createTag } from '@/domain/tag';

import { TEST_TIME } from './time-constants';

export function buildJobInput(overrides: Partial<JobInput> = {}): JobInput {
  return {
    siteLabel: 'Unit 4 soffit',
    clientName: '',
    siteAddress: '',
    height_m: 2.8,
    duty: 'Light',
    taskKind: 'PaintingFinishing',
    surfaceId: 'concrete_slab',
    hazards: [],
    isIndoors: false,
    isDoorLocked: false,
    isLongDuration: false,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    ...buildJobInput(),
    id: 'job-1',
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    chosenMethodId: null,
    status: 'Draft',
    previousJobId: null,
    ...overrides,
  };
}

export function buildGroundCheck(overrides: Partial<GroundCheck> = {}): GroundCheck {
  const method = getMethod(ACCESS_METHODS, overrides.methodId ?? 'podium_step');
  const pad_mm = overrides.chosenPad_mm ?? 0;
  return {
    ...createGroundCheck({ id: 'ground-check-1', job: buildJob(), method, pad_mm }),
    ...overrides,
  };
}

/** With `result: 'Fail'`, the first item fails. */
export function buildInspection(overrides: Partial<Inspection> = {}): Inspection {
  const { methodId = 'podium_step', result = 'Pass', startedAt = TEST_TIME } = overrides;
  const equipmentClass = getMethod(ACCESS_METHODS, methodId).class;
  return {
    id: 'inspection-1',
    jobId: 'job-1',
    methodId,
    class: equipmentClass,
    height_m: 2.8,
    figuresRevisionId: null,
    equipmentId: '',
    inspector: { name: '', position: '', company: '' },
    answers: getChecklist(equipmentClass).map(({ id, text }, index) => ({
      itemId: id,
      text,
      value: index === 0 ? result : 'Pass',
      note: '',
    })),
    result,
    actionTaken: '',
    furtherAction: '',
    startedAt,
    completedAt: startedAt,
    validUntil: calculateValidUntil(equipmentClass, startedAt),
    ...overrides,
  };
}

export function buildInspectionDraft(overrides: Partial<InspectionDraft> = {}): InspectionDraft {
  return {
    jobId: 'job-1',
    methodId: 'podium_step',
    height_m: 2.8,
    figuresRevisionId: null,
    equipmentId: '',
    values: {},
    notes: {},
    previouslyFailedItemIds: [],
    startedAt: null,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<WorkfacePhoto> = {}): WorkfacePhoto {
  const { id = 'photo-1' } = overrides;
  return {
    id,
    jobId: 'job-1',
    methodId: 'podium_step',
    height_m: 2.8,
    fileName: `${id}.jpg`,
    thumbnailFileName: `${id}-thumbnail.jpg`,
    width_px: 1500,
    height_px: 2000,
    refLength_m: 2,
    pxPerMetre: 200,
    overlayX: 750,
    overlayY: 1700,
    overlayScale: 1,
    isAddedAfterTagging: false,
    createdAt: TEST_TIME,
    ...overrides,
  };
}

export function buildPhotoTarget(jobId: string, overrides: Partial<PhotoTarget> = {}): PhotoTarget {
  return { jobId, methodId: 'podium_step', replacedPhotoId: null, ...overrides };
}

export function buildRecord(overrides: Partial<JobRecord> = {}): JobRecord {
  return {
    job: buildJob(),
    groundChecks: [],
    inspections: [],
    inspectionDrafts: [],
    photos: [],
    tag: null,
    ...overrides,
  };
}

/** A Go tag for the podium step on the default job. */
export function buildTag(overrides: Partial<AccessTag> = {}): AccessTag {
  const { jobId = 'job-1' } = overrides;
  const record = buildRecord({
    job: buildJob({ id: jobId, chosenMethodId: 'podium_step', status: 'Ready' }),
    inspections: [buildInspection({ jobId })],
  });
  return {
    ...createTag('tag-1', record, { methods: ACCESS_METHODS, now: TEST_TIME }),
    ...overrides,
  };
}

/** A boom lift of 16,805 kg laden, with a plate wheel load. */
export function buildOwnEquipment(overrides: Partial<OwnEquipment> = {}): OwnEquipment {
  return {
    name: 'Hired 26 m boom',
    equipmentId: 'BL-204',
    maxHeight_m: 26,
    maxOutdoorHeight_m: 26,
    selfMass_kg: 16575,
    maxLoad_kg: 230,
    footprint_m: { w: 2.5, d: 4.2 },
    maxWheelLoad_kg: 7500,
    ...overrides,
  };
}
