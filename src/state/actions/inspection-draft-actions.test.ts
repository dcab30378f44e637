import {
  getStoredRecord,
  openAnsweredDraft,
  OWN_PODIUM,
  startAppStore,
  submitChecklist,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildJobInput } from '../../../test/support/builders';
import { HOUR_MS } from '../../../test/support/time-constants';

let app: TestApp;
let jobId: string;

beforeEach(async () => {
  app = await startAppStore();
  jobId = await app.actions.createJob(buildJobInput());
});

async function saveAnswers(options?: Parameters<typeof openAnsweredDraft>[2]) {
  const draft = await openAnsweredDraft(app, jobId, options);
  await app.actions.saveInspectionDraft(draft);
  return draft;
}

async function openPodiumDraft() {
  return (await app.actions.openInspection(jobId, 'podium_step')).draft;
}

it('opens with no item answered', async () => {
  expect((await openPodiumDraft()).values).toEqual({});
});

it('stores nothing on opening', async () => {
  await openPodiumDraft();

  expect((await getStoredRecord(app, jobId)).inspectionDrafts).toEqual([]);
});

it('opens with no item answered after the draft was submitted', async () => {
  await app.actions.submitInspection(await saveAnswers());

  expect((await openPodiumDraft()).values).toEqual({});
});

it('resumes a partly answered inspection after a restart', async () => {
  const draft = await saveAnswers({ otherValue: null, equipmentId: 'POD-1' });

  app = await startAppStore(app.device);

  expect(await openPodiumDraft()).toEqual(draft);
});

it('does not open the answers of another job', async () => {
  await saveAnswers();

  jobId = await app.actions.duplicateJob(jobId);

  expect((await openPodiumDraft()).values).toEqual({});
});

it('does not open the answers of another method of the same class', async () => {
  await saveAnswers({ methodId: 'low_level_platform' });

  expect((await openPodiumDraft()).values).toEqual({});
});

it('keeps the active record equal to the stored one when the older of two drafts changes', async () => {
  await saveAnswers({ otherValue: null });
  await saveAnswers({ methodId: 'step_ladder' });

  await saveAnswers();

  expect(app.state.getState().activeRecord).toEqual(await getStoredRecord(app, jobId));
});

it.each([
  ['Expired', 'podium_step', () => (app.device.now += 12 * HOUR_MS)],
  ['FiguresChanged', 'podium_step', () => app.actions.saveEquipment('podium_step', OWN_PODIUM)],
  ['HeightChanged', 'tower_narrow', () => app.actions.updateJob(jobId, { height_m: 6 })],
] as const)(
  'keeps only the Fail answers when outdatedReason is %s',
  async (reason, methodId, applyChange) => {
    await saveAnswers({ methodId, firstValue: 'Fail' });
    await applyChange();

    const { draft, outdatedReason } = await app.actions.openInspection(jobId, methodId);

    expect(outdatedReason).toBe(reason);
    expect(Object.values(draft.values)).toEqual(['Fail']);
  },
);

it('defaults equipmentId to that of the latest inspection', async () => {
  await submitChecklist(app, jobId, { equipmentId: 'POD-1' });

  expect((await openPodiumDraft()).equipmentId).toBe('POD-1');
});

it('defaults equipmentId to that of equipment saved after the latest inspection', async () => {
  await submitChecklist(app, jobId, { equipmentId: 'POD-1' });
  await app.actions.saveEquipment('podium_step', OWN_PODIUM);

  expect((await openPodiumDraft()).equipmentId).toBe(OWN_PODIUM.equipmentId);
});
