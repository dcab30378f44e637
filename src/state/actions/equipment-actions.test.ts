import { getMethod } from '@/domain/catalogue';

import {
  createInspectedJob,
  createReadyJob,
  createTaggedJob,
  getStoredRecord,
  getStoredStatus,
  openAnsweredDraft,
  OWN_PODIUM,
  startAppStore,
  submitChecklist,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildJobInput, buildOwnEquipment } from '../../../test/support/builders';
import { listStoredRecords } from '../../../test/support/stored-records';

let app: TestApp;

beforeEach(async () => {
  app = await startAppStore();
});

describe('saveEquipment', () => {
  it('replaces the figures of one of the twelve methods', async () => {
    await app.actions.saveEquipment('podium_step', OWN_PODIUM);

    const { methods } = app.state.getState();
    expect(methods).toHaveLength(12);
    expect(methods.filter(({ ownEquipment }) => ownEquipment)).toMatchObject([
      { id: 'podium_step', maxHeight_m: 3.6 },
    ]);
  });

  it('returns to the typical figures when equipment is null', async () => {
    await app.actions.saveEquipment('podium_step', OWN_PODIUM);

    await app.actions.saveEquipment('podium_step', null);

    expect(getMethod(app.state.getState().methods, 'podium_step').maxHeight_m).toBe(3.5);
  });

  it.each([
    { pad_mm: 850, status: 'Draft' },
    { pad_mm: 900, status: 'Ready' },
  ])(
    'evaluates a 7,500 kg wheel on $pad_mm mm pads over paving as $status',
    async ({ pad_mm, status }) => {
      await app.actions.saveEquipment('boom_lift', buildOwnEquipment());

      const jobId = await createInspectedJob(app, {
        methodId: 'boom_lift',
        height_m: 22,
        surfaceId: 'paving',
        pad_mm,
      });

      expect(await getStoredStatus(app, jobId)).toBe(status);
    },
  );

  it.each([
    ['the same figures are saved', OWN_PODIUM, OWN_PODIUM],
    ['only the name changes', OWN_PODIUM, { ...OWN_PODIUM, name: 'Blue podium' }],
    ['the typical figures are reset', null, null],
  ])('keeps a Pass valid when %s', async (_condition, equipment, nextEquipment) => {
    await app.actions.saveEquipment('podium_step', equipment);
    const jobId = await createReadyJob(app);

    await app.actions.saveEquipment('podium_step', nextEquipment);

    expect((await app.actions.finaliseJob(jobId)).job.status).toBe('Tagged');
  });

  it('keeps a Pass void when the figures are changed and then reset', async () => {
    const jobId = await createReadyJob(app);

    await app.actions.saveEquipment('podium_step', OWN_PODIUM);
    await app.actions.saveEquipment('podium_step', null);

    await expect(app.actions.confirmSetDown(jobId)).rejects.toMatchObject({ code: 'JobNotReady' });
  });
});

describe.each([
  ['the first figures', null, OWN_PODIUM],
  ['another selfMass_kg', OWN_PODIUM, { ...OWN_PODIUM, selfMass_kg: 50 }],
  ['another equipmentId', OWN_PODIUM, { ...OWN_PODIUM, equipmentId: 'POD-8' }],
  ['a reset', OWN_PODIUM, null],
])('saveEquipment with %s', (_change, equipment, nextEquipment) => {
  const changeFigures = () => app.actions.saveEquipment('podium_step', nextEquipment);

  beforeEach(() => app.actions.saveEquipment('podium_step', equipment));

  it('returns only the Ready jobs on that method to Draft, with a toast', async () => {
    await createReadyJob(app);
    await createReadyJob(app, { methodId: 'step_ladder' });
    await createReadyJob(app);

    await changeFigures();

    const records = await listStoredRecords(app.device);
    expect(records.map(({ job }) => job.status)).toEqual(['Draft', 'Ready', 'Draft']);
    expect(app.device.toasts).toEqual([expect.stringContaining('2 jobs back to Draft')]);
  });

  it('voids the Pass of a job that has not chosen the method yet', async () => {
    const jobId = await app.actions.createJob(buildJobInput());
    await submitChecklist(app, jobId);

    await changeFigures();
    await app.actions.selectMethod(jobId, 'podium_step');

    expect(await getStoredStatus(app, jobId)).toBe('Draft');
  });

  it('voids answers that are not submitted yet', async () => {
    const draft = await openAnsweredDraft(app, await createReadyJob(app));

    await changeFigures();

    await expect(app.actions.submitInspection(draft)).rejects.toMatchObject({
      code: 'InspectionOutdated',
    });
  });

  it('accepts a new Pass', async () => {
    const jobId = await createReadyJob(app);

    await changeFigures();
    await submitChecklist(app, jobId);

    expect(await getStoredStatus(app, jobId)).toBe('Ready');
  });

  it('alters no Tagged job', async () => {
    const record = await getStoredRecord(app, await createTaggedJob(app));

    await changeFigures();

    expect(await getStoredRecord(app, record.job.id)).toEqual(record);
  });
});
