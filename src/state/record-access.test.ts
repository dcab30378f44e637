import type { InspectionDraft, JobRecord } from '@/domain/record-types';

import { CAMERA_PHOTO_URI } from '../../test/fakes/fake-device';
import {
  addPhoto,
  createReadyJob,
  getStoredRecord,
  listFileNames,
  openAnsweredDraft,
  PHOTO_CAPTURE,
  startAppStore,
  type TestApp,
} from '../../test/support/app-store-driver';
import { buildPhotoTarget } from '../../test/support/builders';

let app: TestApp;
let jobId: string;
let draft: InspectionDraft;
let record: JobRecord;

beforeEach(async () => {
  app = await startAppStore();
  jobId = await createReadyJob(app);
  draft = await openAnsweredDraft(app, jobId, { firstValue: 'Fail' });
  await addPhoto(app, jobId);
  record = await app.actions.finaliseJob(jobId);
});

const EDITING_CALLS = Object.entries({
  updateJob: () => app.actions.updateJob(jobId, { siteLabel: 'Unit 5' }),
  selectMethod: () => app.actions.selectMethod(jobId, 'step_ladder'),
  confirmSetDown: () => app.actions.confirmSetDown(jobId),
  applyGroundCheck: () =>
    app.actions.applyGroundCheck(jobId, {
      methodId: 'podium_step',
      surfaceId: 'turf',
      pad_mm: 200,
    }),
  openInspection: () => app.actions.openInspection(jobId, 'podium_step'),
  saveInspectionDraft: () => app.actions.saveInspectionDraft(draft),
  submitInspection: () => app.actions.submitInspection(draft),
  saveCorrectiveActions: () =>
    app.actions.saveCorrectiveActions(record.inspections[0]!, {
      actionTaken: 'Repaired',
      furtherAction: '',
    }),
  openPhotoDraft: () => app.actions.openPhotoDraft(buildPhotoTarget(jobId)),
  savePhotoTarget: () => app.actions.savePhotoTarget(buildPhotoTarget(jobId)),
  importPhotoSource: () => app.actions.importPhotoSource(buildPhotoTarget(jobId), CAMERA_PHOTO_URI),
  savePhoto: () => app.actions.savePhoto(buildPhotoTarget(jobId), PHOTO_CAPTURE),
  deletePhoto: () => app.actions.deletePhoto(record.photos[0]!),
  finaliseJob: () => app.actions.finaliseJob(jobId),
});

function previewAndCommitHeight() {
  app.actions.previewHeight(3);
  return app.actions.commitHeight();
}

it.each([...EDITING_CALLS, ['commitHeight', previewAndCommitHeight] as const])(
  '%s rejects with JobTagged and changes nothing on a Tagged job',
  async (_name, runAction) => {
    const fileNames = listFileNames(app);

    await expect(runAction()).rejects.toMatchObject({ code: 'JobTagged' });

    expect(await getStoredRecord(app, jobId)).toEqual(record);
    expect(app.state.getState()).toMatchObject({ activeRecord: record, previewHeight_m: null });
    expect(listFileNames(app)).toEqual(fileNames);
  },
);

it.each(EDITING_CALLS)('%s rejects with JobNotFound on a deleted job', async (_name, runAction) => {
  await app.actions.deleteJob(jobId);

  await expect(runAction()).rejects.toMatchObject({ code: 'JobNotFound' });
});
