import { getTagState } from '@/domain/tag';

import {
  CARD_URI,
  createReadyJob,
  createTaggedJob,
  getStoredRecord,
  getStoredTag,
  startAppStore,
  submitChecklist,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildJobInput } from '../../../test/support/builders';
import { HOUR_MS } from '../../../test/support/time-constants';

let app: TestApp;
let taggedJobId: string;

beforeEach(async () => {
  app = await startAppStore();
  taggedJobId = await createTaggedJob(app, { pad_mm: 250, equipmentId: 'POD-1' });
  app.device.now += HOUR_MS;
});

async function startDraft() {
  return (await app.actions.startReinspection(taggedJobId)).jobId;
}

async function startFailedDraft() {
  const jobId = await startDraft();
  await submitChecklist(app, jobId, { firstValue: 'Fail' });
  return jobId;
}

async function passAndFinalise(jobId: string, equipmentId?: string) {
  await submitChecklist(app, jobId, { equipmentId });
  await app.actions.finaliseJob(jobId);
}

async function getPreviousTagState() {
  return getTagState(await getStoredTag(app, taggedJobId), app.device.now);
}

describe('startReinspection', () => {
  it('rejects a tag whose successor exists', async () => {
    await passAndFinalise(await startDraft());

    await expect(startDraft()).rejects.toMatchObject({ code: 'TagSuperseded' });
  });

  it('activates a linked Draft with the same method, pad and equipmentId', async () => {
    const jobId = await startDraft();

    expect(app.state.getState().activeRecord).toMatchObject({
      job: {
        ...buildJobInput(),
        id: jobId,
        status: 'Draft',
        chosenMethodId: 'podium_step',
        previousJobId: taggedJobId,
      },
      groundChecks: [{ chosenPad_mm: 250 }],
      inspections: [],
      inspectionDrafts: [{ equipmentId: 'POD-1' }],
    });
  });

  it('opens the checklist with no item answered', async () => {
    const { jobId, methodId } = await app.actions.startReinspection(taggedJobId);

    expect((await app.actions.openInspection(jobId, methodId)).draft.values).toEqual({});
  });

  it('resumes the open re-inspection instead of creating a second one', async () => {
    const jobId = await startDraft();
    await app.actions.createJob(buildJobInput());

    expect(await startDraft()).toBe(jobId);
    expect(app.state.getState().activeRecord?.job.id).toBe(jobId);
  });

  it('rejects with JobNotTagged for a Ready job', async () => {
    await expect(app.actions.startReinspection(await createReadyJob(app))).rejects.toMatchObject({
      code: 'JobNotTagged',
    });
  });

  it('forbids NA for an item that failed on a deleted Draft', async () => {
    await app.actions.deleteJob(await startFailedDraft());

    await expect(
      submitChecklist(app, await startDraft(), { firstValue: 'NA' }),
    ).rejects.toMatchObject({ code: 'InspectionIncomplete' });
  });
});

describe('the previous tag', () => {
  it('stays InDate after a Pass that is not finalised', async () => {
    await submitChecklist(app, await startDraft());

    expect(await getPreviousTagState()).toBe('InDate');
  });

  it('stays InDate when another method fails on the Draft', async () => {
    await submitChecklist(app, await startDraft(), { methodId: 'step_ladder', firstValue: 'Fail' });

    expect(await getPreviousTagState()).toBe('InDate');
  });

  it('changes only outside its snapshot when the Draft is finalised', async () => {
    const record = await getStoredRecord(app, taggedJobId);
    const jobId = await startDraft();

    await passAndFinalise(jobId);

    expect(await getStoredRecord(app, taggedJobId)).toEqual({
      ...record,
      tag: {
        ...record.tag,
        successorJobId: jobId,
        reinspectionOutcome: { result: 'Superseded', recordedAt: app.device.now },
      },
    });
  });

  it('stays Superseded when its successor is deleted', async () => {
    const jobId = await startDraft();
    await passAndFinalise(jobId);

    await app.actions.deleteJob(jobId);

    expect(await getPreviousTagState()).toBe('Superseded');
  });

  it('becomes DoNotUse as soon as the Draft fails', async () => {
    await startFailedDraft();

    expect(await getPreviousTagState()).toBe('DoNotUse');
  });

  it.each<[string, (jobId: string) => unknown]>([
    ['the Draft is deleted', (jobId) => app.actions.deleteJob(jobId)],
    ['it is exported', () => app.actions.exportTag(taggedJobId, CARD_URI)],
    ['it expires', () => (app.device.now += 12 * HOUR_MS)],
    ['a later Pass is not finalised', (jobId) => submitChecklist(app, jobId)],
    ['the successor has another equipmentId', (jobId) => passAndFinalise(jobId, 'POD-2')],
  ])('stays DoNotUse when %s', async (_condition, applyChange) => {
    await applyChange(await startFailedDraft());

    app = await startAppStore(app.device);

    expect(await getPreviousTagState()).toBe('DoNotUse');
  });

  it('becomes Superseded when the failed equipment passes and is finalised', async () => {
    await passAndFinalise(await startFailedDraft());

    expect(await getPreviousTagState()).toBe('Superseded');
  });

  it.each<[string, (jobId: string) => unknown]>([
    ['DoNotUse', (jobId) => submitChecklist(app, jobId, { firstValue: 'Fail' })],
    ['Superseded', (jobId) => passAndFinalise(jobId)],
  ])('becomes %s in memory when its job is active', async (result, applyChange) => {
    const jobId = await startDraft();
    await app.actions.activateJob(taggedJobId);

    await applyChange(jobId);

    expect(app.state.getState().activeRecord?.tag?.reinspectionOutcome?.result).toBe(result);
  });
});
