import {
  createInspectedJob,
  createReadyJob,
  getStoredRecord,
  getStoredStatus,
  startAppStore,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildJobInput } from '../../../test/support/builders';
import { HOUR_MS } from '../../../test/support/time-constants';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

const SCISSOR_JOB = { methodId: 'scissor_rough_terrain', height_m: 9 } as const;

function applyPad(jobId: string, pad_mm: number, surfaceId = 'concrete_slab') {
  return app.actions.applyGroundCheck(jobId, { methodId: SCISSOR_JOB.methodId, surfaceId, pad_mm });
}

it('stores the figures of the pad on the applied surface', async () => {
  const jobId = await app.actions.createJob(buildJobInput());

  await applyPad(jobId, 800, 'trench_edge');

  expect((await getStoredRecord(app, jobId)).groundChecks).toMatchObject([
    {
      surfaceId: 'trench_edge',
      legLoad_kN: expect.closeTo(14.76),
      utilisation_pct: expect.closeTo(94.01),
      minPad_mm: 800,
      chosenPad_mm: 800,
      result: 'Check',
    },
  ]);
});

it.each([
  { pad_mm: 0, status: 'Draft' },
  { pad_mm: 200, status: 'Draft' },
  { pad_mm: 250, status: 'Ready' },
  { pad_mm: 300, status: 'Ready' },
])('evaluates an inspected job as $status when pad_mm is $pad_mm', async ({ pad_mm, status }) => {
  const jobId = await createInspectedJob(app, SCISSOR_JOB);

  await applyPad(jobId, pad_mm);

  expect(await getStoredStatus(app, jobId)).toBe(status);
});

it('returns a Ready job to Draft with a toast when a smaller pad is overloaded', async () => {
  const jobId = await createReadyJob(app, { ...SCISSOR_JOB, pad_mm: 300 });

  await applyPad(jobId, 200);

  expect(await getStoredStatus(app, jobId)).toBe('Draft');
  expect(app.device.toasts).toEqual([expect.stringContaining('back to Draft')]);
});

it('returns a Ready job to Draft when surfaceId changes, even if the pad suffices', async () => {
  const jobId = await createReadyJob(app, { ...SCISSOR_JOB, pad_mm: 900 });

  await applyPad(jobId, 900, 'tarmac');

  expect((await getStoredRecord(app, jobId)).job).toMatchObject({
    surfaceId: 'tarmac',
    status: 'Draft',
  });
});

it('keeps the choice and status when the pad is for another method', async () => {
  const jobId = await createReadyJob(app);

  expect(await applyPad(jobId, 0)).toMatchObject({
    chosenMethodId: 'podium_step',
    status: 'Ready',
  });
});

it('counts the last applied pad when the clock was set backwards', async () => {
  const jobId = await createReadyJob(app, { ...SCISSOR_JOB, pad_mm: 300 });
  app.device.now -= HOUR_MS;

  await applyPad(jobId, 200);

  await expect(app.actions.confirmSetDown(jobId)).rejects.toMatchObject({ code: 'JobNotReady' });
});

it.each([-50, 99, 5001, NaN])('rejects and stores nothing when pad_mm is %d', async (pad_mm) => {
  const jobId = await createReadyJob(app);
  const record = await getStoredRecord(app, jobId);

  await expect(applyPad(jobId, pad_mm, 'turf')).rejects.toThrow('pad_mm');

  expect(await getStoredRecord(app, jobId)).toEqual(record);
});
