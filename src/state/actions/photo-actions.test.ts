import { MAX_PHOTO_COUNT } from '@/domain/photo';

import { CAMERA_PHOTO_URI } from '../../../test/fakes/fake-device';
import {
  addPhoto,
  createReadyJob,
  getStoredRecord,
  listFileNames,
  PHOTO_CAPTURE,
  startAppStore,
  type TestApp,
} from '../../../test/support/app-store-driver';
import { buildPhotoTarget } from '../../../test/support/builders';
import { HOUR_MS } from '../../../test/support/time-constants';

let app: TestApp;
let jobId: string;

beforeEach(async () => {
  app = await startAppStore();
  jobId = await createReadyJob(app);
});

async function addMissingPhoto() {
  const photo = await addPhoto(app, jobId);
  app.device.fileContents.delete(photo.fileName);
  return photo;
}

async function listStoredPhotos() {
  return (await getStoredRecord(app, jobId)).photos;
}

describe('savePhoto', () => {
  it('records the method, height and placement', async () => {
    expect(await addPhoto(app, jobId, { methodId: 'step_ladder' })).toMatchObject({
      ...PHOTO_CAPTURE.placement,
      methodId: 'step_ladder',
      height_m: 2.8,
      isAddedAfterTagging: false,
    });
  });

  it('keeps the choice and status when the photo is of another method', async () => {
    await addPhoto(app, jobId, { methodId: 'step_ladder' });

    expect((await getStoredRecord(app, jobId)).job).toMatchObject({
      chosenMethodId: 'podium_step',
      status: 'Ready',
    });
  });

  it('replaces the file of the photo draft with the photo and its thumbnail', async () => {
    await app.actions.importPhotoSource(buildPhotoTarget(jobId), CAMERA_PHOTO_URI);

    const photo = await addPhoto(app, jobId);

    expect(listFileNames(app)).toEqual([photo.fileName, photo.thumbnailFileName]);
  });

  it('keeps photos in the order of saving when the clock was set backwards', async () => {
    await addPhoto(app, jobId);
    app.device.now -= HOUR_MS;

    await addPhoto(app, jobId, { methodId: 'step_ladder' });

    expect(await listStoredPhotos()).toMatchObject([
      { methodId: 'podium_step' },
      { methodId: 'step_ladder' },
    ]);
  });

  it('rejects with PhotoLimitReached at MAX_PHOTO_COUNT', async () => {
    for (let count = 0; count < MAX_PHOTO_COUNT; count++) await addPhoto(app, jobId);

    await expect(addPhoto(app, jobId)).rejects.toMatchObject({ code: 'PhotoLimitReached' });
  });
});

describe('savePhoto with replacedPhotoId', () => {
  it('replaces the row and thumbnail of the missing photo', async () => {
    const { id } = await addMissingPhoto();

    const photo = await addPhoto(app, jobId, { replacedPhotoId: id });

    expect(await listStoredPhotos()).toMatchObject([{ id, isAddedAfterTagging: false }]);
    expect(listFileNames(app)).toEqual([photo.fileName, photo.thumbnailFileName]);
  });

  it('changes only the photo of a Tagged job, and sets isAddedAfterTagging', async () => {
    const { id } = await addMissingPhoto();
    const record = await app.actions.finaliseJob(jobId);

    await addPhoto(app, jobId, { replacedPhotoId: id });

    expect(await getStoredRecord(app, jobId)).toEqual({
      ...record,
      photos: [expect.objectContaining({ id, isAddedAfterTagging: true })],
    });
  });

  it('dates the retake after the original when the clock was set backwards', async () => {
    const original = await addMissingPhoto();
    app.device.now -= HOUR_MS;

    const retake = await addPhoto(app, jobId, { replacedPhotoId: original.id });

    expect(retake.createdAt).toBeGreaterThan(original.createdAt);
  });

  it('accepts a retake at MAX_PHOTO_COUNT', async () => {
    const { id } = await addMissingPhoto();
    for (let count = 1; count < MAX_PHOTO_COUNT; count++) await addPhoto(app, jobId);

    await addPhoto(app, jobId, { replacedPhotoId: id });

    expect(await app.actions.listMissingPhotoIds(await listStoredPhotos())).toEqual([]);
  });

  it('rejects with PhotoNotMissing when the file exists', async () => {
    const { id } = await addPhoto(app, jobId);
    await app.actions.finaliseJob(jobId);

    await expect(addPhoto(app, jobId, { replacedPhotoId: id })).rejects.toMatchObject({
      code: 'PhotoNotMissing',
    });
  });
});

describe('listMissingPhotoIds', () => {
  it('lists the photos whose file is absent or empty', async () => {
    await addPhoto(app, jobId);
    const absentPhoto = await addMissingPhoto();
    const emptyPhoto = await addPhoto(app, jobId);
    app.device.fileContents.set(emptyPhoto.fileName, new Uint8Array());

    expect(await app.actions.listMissingPhotoIds(await listStoredPhotos())).toEqual([
      absentPhoto.id,
      emptyPhoto.id,
    ]);
  });
});

describe('deletePhoto', () => {
  it('deletes the row and files of that photo only', async () => {
    const deletedPhoto = await addPhoto(app, jobId);
    const otherPhoto = await addPhoto(app, jobId);

    await app.actions.deletePhoto(deletedPhoto);

    expect(await listStoredPhotos()).toEqual([otherPhoto]);
    expect(listFileNames(app)).toEqual([otherPhoto.fileName, otherPhoto.thumbnailFileName]);
  });
});
