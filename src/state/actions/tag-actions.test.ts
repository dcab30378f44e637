import { formatInspectionResult } from '@/domain/inspection';

import {
  CARD_URI,
  createReadyJob,
  createTaggedJob,
  getStoredRecord,
  getStoredTag,
  listFileNames,
  openAnsweredDraft,
  startAppStore,
  submitChecklist,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildInspection, buildJob } from '../../../test/support/builders';
import { HOUR_MS, TEST_TIME } from '../../../test/support/time-constants';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

describe('finaliseJob', () => {
  it('stores a snapshot of the names, figures and open Check points', async () => {
    const jobId = await createReadyJob(app, { hazards: ['public_area'], pad_mm: 200 });

    await app.actions.finaliseJob(jobId);

    expect(await getStoredRecord(app, jobId)).toMatchObject({
      job: { status: 'Tagged' },
      tag: {
        exportedAt: null,
        validUntil: TEST_TIME + 12 * HOUR_MS,
        verdictSnapshot: { flag: 'Check', reasons: [expect.stringContaining('Public area')] },
        setDownSnapshot: {
          method: { name: 'Podium step', maxLoad_kg: 150 },
          surfaceName: 'Concrete slab',
          ground: { bearing: { pad_mm: 200 } },
        },
      },
    });
  });

  it('takes the pad and inspection of the chosen method only', async () => {
    const jobId = await createReadyJob(app, { pad_mm: 200 });
    const methodId = 'step_ladder';
    await app.actions.applyGroundCheck(jobId, {
      methodId,
      surfaceId: 'concrete_slab',
      pad_mm: 400,
    });
    await submitChecklist(app, jobId, { methodId, firstValue: 'Fail' });

    const { tag } = await app.actions.finaliseJob(jobId);

    expect(tag?.setDownSnapshot).toMatchObject({
      ground: { bearing: { pad_mm: 200 } },
      inspection: { methodId: 'podium_step', result: 'Pass' },
    });
  });

  it('counts NA apart from Pass', async () => {
    const jobId = await createReadyJob(app);
    const { answers } = await submitChecklist(app, jobId, { firstValue: 'NA' });

    const { tag } = await app.actions.finaliseJob(jobId);

    expect(formatInspectionResult(tag!.setDownSnapshot.inspection!)).toBe(
      `Pass · ${answers.length - 1} of ${answers.length} · 1 N/A`,
    );
  });

  it('keeps the wording of an inspection made under an earlier checklist', async () => {
    const job = buildJob({ chosenMethodId: 'podium_step', status: 'Ready' });
    const answers = buildInspection().answers.map((answer, index) => ({
      ...answer,
      text: `Earlier wording ${index}`,
    }));
    await app.device.stores.jobStore.saveInspection({
      job,
      inspection: buildInspection({ answers }),
    });

    await app.actions.finaliseJob(job.id);

    expect(await getStoredRecord(app, job.id)).toMatchObject({
      inspections: [{ answers }],
      tag: { setDownSnapshot: { inspection: { answers } } },
    });
  });

  it('rejects a Draft that qualifies but is not confirmed', async () => {
    const jobId = await createReadyJob(app);
    await app.actions.updateJob(jobId, { height_m: 3 });

    await expect(app.actions.finaliseJob(jobId)).rejects.toMatchObject({ code: 'JobNotReady' });
  });

  it('rejects a job stored as Ready whose method is NotSuitable', async () => {
    const { job } = await getStoredRecord(app, await createReadyJob(app));
    await app.device.stores.jobStore.saveJob({ ...job, height_m: 9 });
    app = await startAppStore(app.device);

    await expect(app.actions.finaliseJob(job.id)).rejects.toMatchObject({ code: 'JobNotReady' });
  });

  it('rejects while a Fail answer is saved but not submitted', async () => {
    const jobId = await createReadyJob(app);
    await app.actions.saveInspectionDraft(
      await openAnsweredDraft(app, jobId, { firstValue: 'Fail', otherValue: null }),
    );

    await expect(app.actions.finaliseJob(jobId)).rejects.toMatchObject({ code: 'JobNotReady' });
  });

  describe.each([
    { methodId: 'podium_step', validityHours: 12 },
    { methodId: 'tower_narrow', validityHours: 7 * 24 },
  ] as const)('for $methodId', ({ methodId, validityHours }) => {
    it(`accepts an inspection 1 ms short of ${validityHours} hours old`, async () => {
      const jobId = await createReadyJob(app, { methodId });
      app.device.now += validityHours * HOUR_MS - 1;

      expect((await app.actions.finaliseJob(jobId)).job.status).toBe('Tagged');
    });

    it(`rejects and returns the job to Draft after ${validityHours} hours`, async () => {
      const jobId = await createReadyJob(app, { methodId });
      app.device.now += validityHours * HOUR_MS;

      await expect(app.actions.finaliseJob(jobId)).rejects.toMatchObject({ code: 'JobNotReady' });

      expect(await getStoredRecord(app, jobId)).toMatchObject({
        job: { status: 'Draft' },
        tag: null,
      });
    });
  });
});

describe('exportTag', () => {
  it('adds the stored card to the photo library', async () => {
    const jobId = await createTaggedJob(app);

    expect(await app.actions.exportTag(jobId, CARD_URI)).toBe('exported');

    const { imageFileName } = await getStoredTag(app, jobId);
    expect(app.device.libraryUris).toEqual([app.device.services.files.getUri(imageFileName!)]);
  });

  it('changes only exportedAt and imageFileName', async () => {
    const jobId = await createTaggedJob(app);
    const record = await getStoredRecord(app, jobId);
    app.device.now += HOUR_MS;

    await app.actions.exportTag(jobId, CARD_URI);

    expect(await getStoredRecord(app, jobId)).toEqual({
      ...record,
      tag: { ...record.tag, exportedAt: app.device.now, imageFileName: expect.any(String) },
    });
  });

  it('deletes the card of the previous export', async () => {
    const jobId = await createTaggedJob(app);
    await app.actions.exportTag(jobId, CARD_URI);

    await app.actions.exportTag(jobId, CARD_URI);

    expect(listFileNames(app)).toEqual([(await getStoredTag(app, jobId)).imageFileName]);
  });

  it.each(['denied', 'blocked'] as const)(
    'stores nothing when permission is %s',
    async (permission) => {
      const jobId = await createTaggedJob(app);
      app.device.photosPermission = permission;

      expect(await app.actions.exportTag(jobId, CARD_URI)).toBe('denied');

      expect((await getStoredTag(app, jobId)).exportedAt).toBeNull();
      expect([...listFileNames(app), ...app.device.libraryUris]).toEqual([]);
    },
  );

  it('rejects with JobNotTagged for a Ready job', async () => {
    await expect(app.actions.exportTag(await createReadyJob(app), CARD_URI)).rejects.toMatchObject({
      code: 'JobNotTagged',
    });
  });
});
