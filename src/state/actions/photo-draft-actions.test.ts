import type { PhotoTarget } from '@/domain/record-types';

import { CAMERA_PHOTO_URI } from '../../../test/fakes/fake-device';
import {
  addPhoto,
  createReadyJob,
  listFileNames,
  OWN_PODIUM,
  startAppStore,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildJobInput, buildPhotoTarget } from '../../../test/support/builders';

const PENDING_PHOTO_URI = 'file:///cache/pending.heic';

let app: TestApp;
let target: PhotoTarget;

beforeEach(async () => {
  app = await startAppStore();
  target = buildPhotoTarget(await createReadyJob(app));
});

function importCameraPhoto() {
  return app.actions.importPhotoSource(target, CAMERA_PHOTO_URI);
}

async function restartAndRecover() {
  app = await startAppStore(app.device);
  return app.actions.recoverPhotoDraft();
}

/** The content of a fake file is the URI that it was imported from. */
function listFileSources() {
  return [...app.device.fileContents.values()].map((bytes) => new TextDecoder().decode(bytes));
}

describe('importPhotoSource', () => {
  it('stores a re-encoded copy of at most 2,000 px', async () => {
    expect(await importCameraPhoto()).toMatchObject({ width_px: 1500, height_px: 2000 });
    expect(listFileSources()).toEqual([`${CAMERA_PHOTO_URI}?resized=2000`]);
  });

  it('deletes the file of the previous draft', async () => {
    await importCameraPhoto();

    const source = await importCameraPhoto();

    expect(listFileNames(app)).toEqual([source.fileName]);
  });
});

describe('openPhotoDraft', () => {
  it('returns the source that was imported for the target', async () => {
    const source = await importCameraPhoto();

    expect((await app.actions.openPhotoDraft(target)).source).toEqual(source);
  });

  it('returns no source for another job', async () => {
    await importCameraPhoto();
    const jobId = await app.actions.duplicateJob(target.jobId);

    expect((await app.actions.openPhotoDraft({ ...target, jobId })).source).toBeNull();
  });

  it('returns no source for another method', async () => {
    await importCameraPhoto();

    expect((await app.actions.openPhotoDraft({ ...target, methodId: 'hop_up' })).source).toBeNull();
  });

  it('returns no source when its file is missing', async () => {
    app.device.fileContents.delete((await importCameraPhoto()).fileName);

    expect((await app.actions.openPhotoDraft(target)).source).toBeNull();
  });

  it('returns the figures of the tag for a retake after the equipment changed', async () => {
    const photo = await addPhoto(app, target.jobId);
    await app.actions.finaliseJob(target.jobId);
    await app.actions.saveEquipment('podium_step', OWN_PODIUM);
    app.device.fileContents.delete(photo.fileName);

    const { method } = await app.actions.openPhotoDraft({ ...target, replacedPhotoId: photo.id });

    expect(method.maxHeight_m).toBe(3.5);
  });
});

describe('recoverPhotoDraft', () => {
  it('returns the unsaved photo after a restart', async () => {
    const source = await importCameraPhoto();

    expect(await restartAndRecover()).toEqual({ ...target, source });
  });

  it('assigns the pending picker result to the saved target, not the active job', async () => {
    const pickerTarget = { ...target, methodId: 'step_ladder' } as const;
    await app.actions.createJob(buildJobInput());
    await app.actions.savePhotoTarget(pickerTarget);
    app.device.pendingPhotoUri = PENDING_PHOTO_URI;

    expect(await restartAndRecover()).toMatchObject(pickerTarget);
  });

  it('replaces an earlier source with the pending picker result', async () => {
    await importCameraPhoto();
    await app.actions.savePhotoTarget(target);
    app.device.pendingPhotoUri = PENDING_PHOTO_URI;

    await restartAndRecover();

    expect(listFileSources()).toEqual([expect.stringContaining(PENDING_PHOTO_URI)]);
  });

  it('returns the picker result again after a second restart', async () => {
    await app.actions.savePhotoTarget(target);
    app.device.pendingPhotoUri = PENDING_PHOTO_URI;
    const draft = await restartAndRecover();

    expect(await restartAndRecover()).toEqual({ ...target, source: draft?.source });
  });

  it('keeps the earlier source when the picker returned nothing', async () => {
    const source = await importCameraPhoto();
    await app.actions.savePhotoTarget(target);

    expect(await restartAndRecover()).toEqual({ ...target, source });
  });

  it('returns null when the first pick returned nothing', async () => {
    await app.actions.savePhotoTarget(target);

    expect(await restartAndRecover()).toBeNull();
  });

  it('ignores a pending picker result that has no saved target', async () => {
    app.device.pendingPhotoUri = PENDING_PHOTO_URI;

    expect(await restartAndRecover()).toBeNull();
  });

  it.each([
    ['the photo was saved', () => addPhoto(app, target.jobId)],
    ['the draft was discarded', () => app.actions.discardPhotoDraft()],
    ['the job was deleted', () => app.actions.deleteJob(target.jobId)],
    ['the job was finalised', () => app.actions.finaliseJob(target.jobId)],
    ['the source file is missing', () => app.device.fileContents.clear()],
  ])('returns null and leaves no source file when %s', async (_condition, applyChange) => {
    const { fileName } = await importCameraPhoto();
    await applyChange();

    expect(await restartAndRecover()).toBeNull();
    expect(listFileNames(app)).not.toContain(fileName);
  });
});
