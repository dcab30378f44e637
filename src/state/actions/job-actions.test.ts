import type { JobInput } from '@/domain/record-types';

import { CAMERA_PHOTO_URI } from '../../../test/fakes/fake-device';
import {
  addPhoto,
  CARD_URI,
  createReadyJob,
  createTaggedJob,
  getStoredRecord,
  getStoredStatus,
  listFileNames,
  startAppStore,
  submitChecklist,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildJob, buildJobInput, buildPhotoTarget } from '../../../test/support/builders';
import { listStoredRecords } from '../../../test/support/stored-records';
import { HOUR_MS } from '../../../test/support/time-constants';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

const DEMOTION_TOAST = expect.stringContaining('back to Draft');

describe('createJob', () => {
  it('stores a Draft with no chosen method', async () => {
    const jobId = await app.actions.createJob(buildJobInput());

    expect((await getStoredRecord(app, jobId)).job).toMatchObject({
      ...buildJobInput(),
      status: 'Draft',
      chosenMethodId: null,
    });
  });

  it('activates the job with none of the records of the previous one', async () => {
    await addPhoto(app, await createReadyJob(app, { pad_mm: 200 }));

    const jobId = await app.actions.createJob(buildJobInput());

    expect(app.state.getState().activeRecord).toMatchObject({
      job: { id: jobId },
      groundChecks: [],
      inspections: [],
      photos: [],
    });
  });
});

describe('updateJob', () => {
  it.each<Partial<JobInput>>([
    { height_m: 2.9 },
    { duty: 'Medium' },
    { taskKind: 'Installation' },
    { surfaceId: 'tarmac' },
    { hazards: [] },
    { isIndoors: true },
    { isDoorLocked: true },
    { isLongDuration: true },
  ])('returns a Ready job to Draft with a toast for %j', async (changes) => {
    const jobId = await createReadyJob(app, { hazards: ['live_doorway'] });

    await app.actions.updateJob(jobId, changes);

    expect(await getStoredStatus(app, jobId)).toBe('Draft');
    expect(app.device.toasts).toEqual([DEMOTION_TOAST]);
  });

  it.each([{ siteLabel: 'Unit 5' }, { clientName: 'Acme' }, { siteAddress: '4 Mill Lane' }])(
    'keeps a job Ready for %j',
    async (changes) => {
      const jobId = await createReadyJob(app);

      await app.actions.updateJob(jobId, changes);

      expect((await getStoredRecord(app, jobId)).job).toMatchObject({
        ...changes,
        status: 'Ready',
      });
      expect(app.device.toasts).toEqual([]);
    },
  );

  it('changes nothing when the input differs only in the order of hazards', async () => {
    const jobId = await createReadyJob(app, { hazards: ['confined_space', 'public_area'] });
    const record = await getStoredRecord(app, jobId);

    await app.actions.updateJob(
      jobId,
      buildJobInput({ hazards: ['public_area', 'confined_space'] }),
    );

    expect(await getStoredRecord(app, jobId)).toEqual(record);
  });

  it('leaves the active record unchanged when another job is edited', async () => {
    const otherJobId = await app.actions.createJob(buildJobInput());
    await app.actions.createJob(buildJobInput());
    const { activeRecord } = app.state.getState();

    await app.actions.updateJob(otherJobId, { height_m: 9 });

    expect(app.state.getState().activeRecord).toBe(activeRecord);
  });
});

describe('selectMethod', () => {
  it('keeps the job a Draft when the method has no inspection', async () => {
    const jobId = await app.actions.createJob(buildJobInput());

    await app.actions.selectMethod(jobId, 'podium_step');

    expect((await getStoredRecord(app, jobId)).job).toMatchObject({
      chosenMethodId: 'podium_step',
      status: 'Draft',
    });
  });

  it.each([
    { flag: 'Go', height_m: 2.8 },
    { flag: 'Check', height_m: 3.5 },
  ])('makes the job Ready when a $flag method has already passed', async ({ height_m }) => {
    const jobId = await app.actions.createJob(buildJobInput({ height_m }));
    await submitChecklist(app, jobId);

    await app.actions.selectMethod(jobId, 'podium_step');

    expect(await getStoredStatus(app, jobId)).toBe('Ready');
  });

  it('returns a Ready job to Draft with a toast when the method has no inspection', async () => {
    const jobId = await createReadyJob(app);

    await app.actions.selectMethod(jobId, 'low_level_platform');

    expect(await getStoredStatus(app, jobId)).toBe('Draft');
    expect(app.device.toasts).toEqual([DEMOTION_TOAST]);
  });

  it.each<Partial<JobInput>>([
    { height_m: 3.6 },
    { duty: 'Heavy' },
    { hazards: ['slope'] },
    { surfaceId: 'trench_edge' },
  ])('rejects a method that is NotSuitable for %j', async (overrides) => {
    const jobId = await app.actions.createJob(buildJobInput(overrides));

    await expect(app.actions.selectMethod(jobId, 'podium_step')).rejects.toMatchObject({
      code: 'MethodNotSuitable',
    });
  });

  it('rejects a tower that failed at another height', async () => {
    const jobId = await app.actions.createJob(buildJobInput({ height_m: 5 }));
    await submitChecklist(app, jobId, { methodId: 'tower_narrow', firstValue: 'Fail' });
    await app.actions.updateJob(jobId, { height_m: 6 });

    await expect(app.actions.selectMethod(jobId, 'tower_narrow')).rejects.toMatchObject({
      code: 'MethodNotSuitable',
    });
  });
});

describe('confirmSetDown', () => {
  it('makes a Draft Ready when its podium passed at another height', async () => {
    const jobId = await createReadyJob(app);
    await app.actions.updateJob(jobId, { height_m: 3 });

    await app.actions.confirmSetDown(jobId);

    expect(await getStoredStatus(app, jobId)).toBe('Ready');
  });

  it.each([
    ['the tower passed at another height', { height_m: 5.1 }],
    ['the method is NotSuitable', { duty: 'Heavy' }],
    ['the method is waiting for pads', { surfaceId: 'turf' }],
  ] as const)('rejects with JobNotReady when %s', async (_condition, changes) => {
    const jobId = await createReadyJob(app, { methodId: 'tower_narrow', height_m: 5 });
    await app.actions.updateJob(jobId, changes);

    await expect(app.actions.confirmSetDown(jobId)).rejects.toMatchObject({ code: 'JobNotReady' });
  });

  it('recomputes the saved pad on the current surface', async () => {
    const jobId = await createReadyJob(app, {
      methodId: 'scissor_rough_terrain',
      height_m: 9,
      pad_mm: 300,
    });
    await app.actions.updateJob(jobId, { surfaceId: 'paving' });

    await expect(app.actions.confirmSetDown(jobId)).rejects.toMatchObject({ code: 'JobNotReady' });
  });
});

describe('duplicateJob', () => {
  it('copies only the inputs into a new active Draft', async () => {
    const input = buildJobInput({ clientName: 'Acme', hazards: ['public_area'], isIndoors: true });
    const jobId = await createReadyJob(app, { ...input, pad_mm: 200 });
    await addPhoto(app, jobId);
    await app.actions.finaliseJob(jobId);
    const now = (app.device.now += HOUR_MS);

    const id = await app.actions.duplicateJob(jobId);

    expect(app.state.getState().activeRecord).toEqual({
      job: buildJob({ ...input, id, createdAt: now, updatedAt: now }),
      groundChecks: [],
      inspections: [],
      inspectionDrafts: [],
      photos: [],
      tag: null,
    });
  });

  it('does not link the copy of a re-inspection to the previous tag', async () => {
    const { jobId } = await app.actions.startReinspection(await createTaggedJob(app));

    const copyId = await app.actions.duplicateJob(jobId);

    expect((await getStoredRecord(app, copyId)).job.previousJobId).toBeNull();
  });
});

describe('deleteJob', () => {
  it('deletes the record, photos, photo draft and exported card', async () => {
    const jobId = await createReadyJob(app);
    await addPhoto(app, jobId);
    await app.actions.importPhotoSource(buildPhotoTarget(jobId), CAMERA_PHOTO_URI);
    await app.actions.finaliseJob(jobId);
    await app.actions.exportTag(jobId, CARD_URI);

    await app.actions.deleteJob(jobId);

    expect(await listStoredRecords(app.device)).toEqual([]);
    expect(listFileNames(app)).toEqual([]);
  });

  it('keeps the files of the original when a duplicate is deleted', async () => {
    const jobId = await createReadyJob(app);
    const photo = await addPhoto(app, jobId);
    const copyId = await app.actions.duplicateJob(jobId);
    await addPhoto(app, copyId);

    await app.actions.deleteJob(copyId);

    expect(listFileNames(app)).toEqual([photo.fileName, photo.thumbnailFileName]);
  });
});
