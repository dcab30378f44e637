import { ACCESS_METHODS, getChecklist, getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { answerItem } from '@/domain/inspection-draft';
import type { AnswerValue, JobInput, OwnEquipment, PhotoTarget } from '@/domain/record-types';
import { createAppStore } from '@/state/app-store';

import { buildJobInput, buildPhotoTarget } from './builders';
import { createFakeDevice } from '../fakes/fake-device';

export const CARD_URI = 'file:///cache/card.png';

export const PHOTO_CAPTURE = {
  image: { uri: 'file:///cache/flattened.jpg', width_px: 1500, height_px: 2000 },
  placement: { refLength_m: 2, pxPerMetre: 200, overlayX: 750, overlayY: 1700, overlayScale: 1 },
  height_m: 2.8,
};

export const OWN_PODIUM: OwnEquipment = {
  name: 'Van podium',
  equipmentId: 'POD-7',
  maxHeight_m: 3.6,
  maxOutdoorHeight_m: null,
  selfMass_kg: 45,
  maxLoad_kg: 150,
  footprint_m: { w: 0.8, d: 1.4 },
  maxWheelLoad_kg: null,
};

export type TestApp = Awaited<ReturnType<typeof startAppStore>>;

interface ChecklistOptions {
  methodId?: MethodId;
  /** The answer to the first item. */
  firstValue?: AnswerValue;
  /** The answer to every other item; null leaves them unanswered. */
  otherValue?: AnswerValue | null;
  equipmentId?: string;
}

/** The state layer without screens. A second call with the same `device` is a restart. */
export async function startAppStore(device = createFakeDevice()) {
  return { device, ...(await createAppStore(device.services)) };
}

/** Reads the store directly, since `actions.loadRecord` returns the active job from memory. */
export async function getStoredRecord({ device }: TestApp, jobId: string) {
  const record = await device.stores.jobStore.getJob(jobId);
  if (record === null) throw new Error(`no stored job with id ${jobId}`);
  return record;
}

export async function getStoredStatus(app: TestApp, jobId: string) {
  return (await getStoredRecord(app, jobId)).job.status;
}

export async function getStoredTag(app: TestApp, jobId: string) {
  const { tag } = await getStoredRecord(app, jobId);
  if (tag === null) throw new Error(`job ${jobId} has no tag`);
  return tag;
}

/** Opens the checklist and answers it at the device's time. Saves nothing. */
export async function openAnsweredDraft(
  app: TestApp,
  jobId: string,
  options: ChecklistOptions = {},
) {
  const { methodId = 'podium_step', firstValue = 'Pass', otherValue = 'Pass' } = options;
  let { draft } = await app.actions.openInspection(jobId, methodId);
  getChecklist(getMethod(ACCESS_METHODS, methodId).class).forEach(({ id: itemId }, index) => {
    const value = index === 0 ? firstValue : otherValue;
    if (value) draft = answerItem(draft, { itemId, value, now: app.device.now });
  });
  return { ...draft, equipmentId: options.equipmentId ?? draft.equipmentId };
}

export async function submitChecklist(app: TestApp, jobId: string, options?: ChecklistOptions) {
  return app.actions.submitInspection(await openAnsweredDraft(app, jobId, options));
}

type JobOptions = Partial<JobInput> & {
  methodId?: MethodId;
  pad_mm?: number;
  equipmentId?: string;
};

/** Creates a job, selects the method, applies `pad_mm` if it is given, and submits a Pass. */
export async function createInspectedJob(app: TestApp, options: JobOptions = {}) {
  const { methodId = 'podium_step', pad_mm, equipmentId, ...overrides } = options;
  const input = buildJobInput(overrides);
  const jobId = await app.actions.createJob(input);
  await app.actions.selectMethod(jobId, methodId);
  if (pad_mm !== undefined) {
    await app.actions.applyGroundCheck(jobId, { methodId, surfaceId: input.surfaceId, pad_mm });
  }
  await submitChecklist(app, jobId, { methodId, equipmentId });
  return jobId;
}

export async function createReadyJob(app: TestApp, options?: JobOptions) {
  const jobId = await createInspectedJob(app, options);
  const status = await getStoredStatus(app, jobId);
  if (status !== 'Ready') throw new Error(`expected job ${jobId} to be Ready, found ${status}`);
  return jobId;
}

export async function createTaggedJob(app: TestApp, options?: JobOptions) {
  const jobId = await createReadyJob(app, options);
  await app.actions.finaliseJob(jobId);
  return jobId;
}

/** Resolves with the job's last stored photo. */
export async function addPhoto(app: TestApp, jobId: string, overrides?: Partial<PhotoTarget>) {
  await app.actions.savePhoto(buildPhotoTarget(jobId, overrides), PHOTO_CAPTURE);
  return (await getStoredRecord(app, jobId)).photos.at(-1)!;
}

export function listFileNames({ device }: TestApp) {
  return [...device.fileContents.keys()];
}
