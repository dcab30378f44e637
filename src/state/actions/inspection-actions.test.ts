import { getChecklist } from '@/domain/catalogue';

import {
  createInspectedJob,
  createReadyJob,
  getStoredRecord,
  getStoredStatus,
  openAnsweredDraft,
  startAppStore,
  submitChecklist,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildJobInput } from '../../../test/support/builders';
import { HOUR_MS } from '../../../test/support/time-constants';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

describe('submitInspection', () => {
  it.each([
    { firstValue: 'Pass', result: 'Pass', status: 'Ready' },
    { firstValue: 'NA', result: 'Pass', status: 'Ready' },
    { firstValue: 'Fail', result: 'Fail', status: 'Draft' },
  ] as const)(
    'stores $result and $status when one item is $firstValue',
    async ({ firstValue, result, status }) => {
      const jobId = await app.actions.createJob(buildJobInput());
      await app.actions.selectMethod(jobId, 'podium_step');

      await submitChecklist(app, jobId, { firstValue });

      expect(await getStoredRecord(app, jobId)).toMatchObject({
        job: { status },
        inspections: [{ result, height_m: 2.8 }],
      });
    },
  );

  it('keeps a job that is waiting for pads a Draft after a Pass', async () => {
    const jobId = await createInspectedJob(app, { methodId: 'scissor_electric', height_m: 8 });

    expect(await getStoredStatus(app, jobId)).toBe('Draft');
  });

  it('returns a Ready job to Draft with a toast after a Fail', async () => {
    const jobId = await createReadyJob(app);

    await submitChecklist(app, jobId, { firstValue: 'Fail' });

    expect(await getStoredStatus(app, jobId)).toBe('Draft');
    expect(app.device.toasts).toEqual([expect.stringContaining('back to Draft')]);
  });

  it.each(['Pass', 'Fail'] as const)(
    'keeps the choice and status after a %s of another method',
    async (firstValue) => {
      const jobId = await createReadyJob(app);

      await submitChecklist(app, jobId, { methodId: 'step_ladder', firstValue });

      expect((await getStoredRecord(app, jobId)).job).toMatchObject({
        chosenMethodId: 'podium_step',
        status: 'Ready',
      });
    },
  );

  it('keeps every inspection and counts the latest', async () => {
    const jobId = await createReadyJob(app);

    await submitChecklist(app, jobId, { firstValue: 'Fail' });
    await submitChecklist(app, jobId);

    expect(await getStoredRecord(app, jobId)).toMatchObject({
      job: { status: 'Ready' },
      inspections: [{ result: 'Pass' }, { result: 'Fail' }, { result: 'Pass' }],
    });
  });

  it('counts a Fail as the latest when the clock was set backwards', async () => {
    const jobId = await createReadyJob(app);
    app.device.now -= HOUR_MS;

    await submitChecklist(app, jobId, { firstValue: 'Fail' });

    await expect(app.actions.selectMethod(jobId, 'podium_step')).rejects.toMatchObject({
      code: 'MethodNotSuitable',
    });
  });

  it.each([
    ['items are unanswered', { otherValue: null }],
    ['every item is NA', { firstValue: 'NA', otherValue: 'NA' }],
  ] as const)('rejects with InspectionIncomplete when %s', async (_condition, options) => {
    const jobId = await app.actions.createJob(buildJobInput());

    await expect(submitChecklist(app, jobId, options)).rejects.toMatchObject({
      code: 'InspectionIncomplete',
    });
  });

  it('rejects NA for an item that failed the previous inspection', async () => {
    const jobId = await app.actions.createJob(buildJobInput());
    await submitChecklist(app, jobId, { firstValue: 'Fail' });

    await expect(submitChecklist(app, jobId, { firstValue: 'NA' })).rejects.toMatchObject({
      code: 'InspectionIncomplete',
    });
  });

  it('rejects a Pass of a tower whose height changed after the answers', async () => {
    const jobId = await app.actions.createJob(buildJobInput({ height_m: 5 }));
    const draft = await openAnsweredDraft(app, jobId, { methodId: 'tower_narrow' });
    await app.actions.updateJob(jobId, { height_m: 6 });

    await expect(app.actions.submitInspection(draft)).rejects.toMatchObject({
      code: 'InspectionOutdated',
    });
  });

  it('stores a Fail whose answers have expired', async () => {
    const draft = await openAnsweredDraft(app, await createReadyJob(app), { firstValue: 'Fail' });
    app.device.now += 13 * HOUR_MS;

    expect(await app.actions.submitInspection(draft)).toMatchObject({ result: 'Fail' });
  });

  it.each([
    { methodId: 'podium_step', validUntil: '2027-03-24T21:00:00Z' },
    { methodId: 'tower_narrow', validUntil: '2027-03-31T09:00:00+01:00' },
  ] as const)(
    'counts validUntil of $methodId from the first answer',
    async ({ methodId, validUntil }) => {
      const jobId = await app.actions.createJob(buildJobInput());
      app.device.now = Date.parse('2027-03-24T09:00:00Z');
      await app.actions.saveInspectionDraft(
        await openAnsweredDraft(app, jobId, { methodId, otherValue: null }),
      );
      app.device.now += 2 * HOUR_MS;

      const inspection = await submitChecklist(app, jobId, { methodId });

      expect(inspection.validUntil).toBe(Date.parse(validUntil));
    },
  );

  it('keeps its copy of the inspector when the settings change', async () => {
    const inspector = { name: 'Siân O’Neill', position: 'Supervisor', company: 'Acme' };
    const nextInspector = { name: 'Tom Reed', position: '', company: '' };
    await app.actions.saveSettings({ inspector });
    const jobId = await createReadyJob(app);

    await app.actions.saveSettings({ inspector: nextInspector });
    await submitChecklist(app, jobId);

    expect((await getStoredRecord(app, jobId)).inspections).toMatchObject([
      { inspector },
      { inspector: nextInspector },
    ]);
  });

  it('stores the wording of every item', async () => {
    const { inspections } = await getStoredRecord(app, await createReadyJob(app));

    expect(inspections[0]?.answers).toMatchObject(
      getChecklist('podium').map(({ id, text }) => ({ itemId: id, text })),
    );
  });
});

describe('saveCorrectiveActions', () => {
  const correctiveActions = { actionTaken: 'Quarantined', furtherAction: 'Replace the castor' };

  it('changes only the two fields of the failed inspection', async () => {
    const jobId = await app.actions.createJob(buildJobInput());
    const failedInspection = await submitChecklist(app, jobId, { firstValue: 'Fail' });
    const passedInspection = await submitChecklist(app, jobId);
    app.device.now += HOUR_MS;

    await app.actions.saveCorrectiveActions(failedInspection, correctiveActions);

    expect((await getStoredRecord(app, jobId)).inspections).toEqual([
      { ...failedInspection, ...correctiveActions },
      passedInspection,
    ]);
  });

  it('rejects an id that matches no inspection of the job', async () => {
    const jobId = await createReadyJob(app);

    await expect(
      app.actions.saveCorrectiveActions({ id: 'unknown', jobId }, correctiveActions),
    ).rejects.toThrow('no inspection unknown');
  });
});
