import {
  createReadyJob,
  getStoredRecord,
  startAppStore,
  type TestApp,
} from '../../../test/support/app-store-driver';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

async function getStoredHeight(jobId: string) {
  return (await getStoredRecord(app, jobId)).job.height_m;
}

it('previews a height without storing it', async () => {
  const jobId = await createReadyJob(app);

  app.actions.previewHeight(9);

  expect(app.state.getState().previewHeight_m).toBe(9);
  expect(await getStoredHeight(jobId)).toBe(2.8);
});

it('writes only the last previewed height', async () => {
  await createReadyJob(app);
  const saveJob = jest.spyOn(app.device.stores.jobStore, 'saveJob');
  for (const height_m of [3, 6, 9]) app.actions.previewHeight(height_m);

  await app.actions.commitHeight();

  expect(saveJob.mock.calls).toMatchObject([[{ height_m: 9 }]]);
});

it.each([
  { height_m: 3, status: 'Draft' },
  { height_m: 2.8, status: 'Ready' },
  { height_m: null, status: 'Ready' },
])(
  'leaves a Ready job at 2.8 m $status after a commit of $height_m',
  async ({ height_m, status }) => {
    await createReadyJob(app);
    app.actions.previewHeight(9);
    app.actions.previewHeight(height_m);

    await app.actions.commitHeight();

    expect(app.state.getState()).toMatchObject({
      previewHeight_m: null,
      activeRecord: { job: { status } },
    });
  },
);

it('returns to the stored height when the write fails', async () => {
  await createReadyJob(app);
  app.actions.previewHeight(9);
  app.device.stores.failNextWrite?.();

  await expect(app.actions.commitHeight()).rejects.toThrow();

  expect(app.state.getState()).toMatchObject({
    previewHeight_m: null,
    activeRecord: { job: { height_m: 2.8, status: 'Ready' } },
  });
});

it('keeps a preview that starts during the write', async () => {
  await createReadyJob(app);
  const { jobStore } = app.device.stores;
  const { saveJob } = jobStore;
  jobStore.saveJob = (job) => {
    app.actions.previewHeight(6);
    return saveJob(job);
  };
  app.actions.previewHeight(5);

  await app.actions.commitHeight();

  expect(app.state.getState().previewHeight_m).toBe(6);
});

it('does not apply the preview of one job to the next active job', async () => {
  const nextJobId = await createReadyJob(app);
  await createReadyJob(app);
  app.actions.previewHeight(9);

  await Promise.all([app.actions.activateJob(nextJobId), app.actions.commitHeight()]);

  expect(await getStoredHeight(nextJobId)).toBe(2.8);
});
