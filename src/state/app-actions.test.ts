import {
  CARD_URI,
  createReadyJob,
  createTaggedJob,
  getStoredRecord,
  listFileNames,
  openAnsweredDraft,
  startAppStore,
  type TestApp,
} from '../../test/support/app-store-driver';
import { buildJobInput } from '../../test/support/builders';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

/** Suspends the queue inside an export, until the returned function is called. */
async function blockQueue() {
  const jobId = await createTaggedJob(app);
  return new Promise<() => void>((resolveBlocked) => {
    app.device.services.photoLibrary.saveImage = () =>
      new Promise((resume) => resolveBlocked(resume));
    void app.actions.exportTag(jobId, CARD_URI);
  });
}

it('keeps both of two concurrent edits', async () => {
  const jobId = await app.actions.createJob(buildJobInput());

  await Promise.all([
    app.actions.updateJob(jobId, { height_m: 3 }),
    app.actions.updateJob(jobId, { duty: 'Medium' }),
  ]);

  expect((await getStoredRecord(app, jobId)).job).toMatchObject({ height_m: 3, duty: 'Medium' });
});

it('rejects a Finalise that is queued behind a Fail', async () => {
  const jobId = await createReadyJob(app);

  void app.actions.submitInspection(await openAnsweredDraft(app, jobId, { firstValue: 'Fail' }));

  await expect(app.actions.finaliseJob(jobId)).rejects.toMatchObject({ code: 'JobNotReady' });
});

it('rejects an edit that is queued behind a Finalise', async () => {
  const jobId = await createReadyJob(app);

  void app.actions.finaliseJob(jobId);

  await expect(app.actions.updateJob(jobId, { height_m: 9 })).rejects.toMatchObject({
    code: 'JobTagged',
  });
});

it('creates one Draft for two concurrent startReinspection calls', async () => {
  const jobId = await createTaggedJob(app);

  const [first, second] = await Promise.all([
    app.actions.startReinspection(jobId),
    app.actions.startReinspection(jobId),
  ]);

  expect(second).toEqual(first);
});

it('runs the next action after one rejects', async () => {
  app.device.stores.failNextWrite?.();

  const results = await Promise.allSettled([
    app.actions.createJob(buildJobInput()),
    app.actions.createJob(buildJobInput()),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

it('does not delete a file whose row is still being saved', async () => {
  const resumeQueue = await blockQueue();

  const discardPromise = app.actions.discardPhotoDraft();
  await new Promise(setImmediate);
  resumeQueue();
  await discardPromise;

  expect(listFileNames(app)).toEqual([app.state.getState().activeRecord?.tag?.imageFileName]);
});

it('resolves loadRecord while the queue is blocked', async () => {
  const jobId = await createReadyJob(app);
  await blockQueue();

  expect((await app.actions.loadRecord(jobId)).job.id).toBe(jobId);
});
