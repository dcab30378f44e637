import { deletePendingFiles, storeFilesWithRow } from './file-storage';
import { createFakeDevice } from '../../test/fakes/fake-device';
import { buildJob, buildPhoto } from '../../test/support/builders';

const photo = buildPhoto();
const FILE_NAMES = [photo.fileName, photo.thumbnailFileName];
const FILES = FILE_NAMES.map((fileName) => ({ sourceUri: `file:///cache/${fileName}`, fileName }));

let device: ReturnType<typeof createFakeDevice>;

beforeEach(async () => {
  device = createFakeDevice();
  await device.stores.jobStore.saveJob(buildJob());
});

function savePhotoRow() {
  return device.stores.jobStore.savePhoto(photo);
}

async function readStorage() {
  return {
    fileNames: [...device.fileContents.keys()],
    pendingNames: await device.stores.jobStore.listPendingDeletions(),
  };
}

describe('storeFilesWithRow', () => {
  it('keeps the files of a stored row', async () => {
    await storeFilesWithRow(device, FILES, savePhotoRow);

    expect(await readStorage()).toEqual({ fileNames: FILE_NAMES, pendingNames: [] });
  });

  it('writes every file as a pending deletion before it calls saveRow', async () => {
    expect.hasAssertions();

    await storeFilesWithRow(device, FILES, async () => {
      expect(await readStorage()).toEqual({
        fileNames: FILE_NAMES,
        pendingNames: [...FILE_NAMES].sort(),
      });
    });
  });

  it('deletes the files when saveRow rejects', async () => {
    const error = new Error('SQLITE_FULL');

    await expect(storeFilesWithRow(device, FILES, () => Promise.reject(error))).rejects.toBe(error);

    expect(await readStorage()).toEqual({ fileNames: [], pendingNames: [] });
  });

  it('copies nothing when the pending deletions cannot be stored', async () => {
    const importFile = jest.spyOn(device.services.files, 'importFile');
    device.stores.failNextWrite?.();

    await expect(storeFilesWithRow(device, FILES, savePhotoRow)).rejects.toThrow();

    expect(importFile).not.toHaveBeenCalled();
  });

  it('rejects and deletes both files when the second copy is empty', async () => {
    const { files } = device.services;
    files.importFile = (_sourceUri, fileName) =>
      files.writeBytes(fileName, new Uint8Array(fileName === photo.fileName ? 1 : 0));

    await expect(storeFilesWithRow(device, FILES, savePhotoRow)).rejects.toThrow('is empty');

    expect(await readStorage()).toEqual({ fileNames: [], pendingNames: [] });
  });
});

describe('deletePendingFiles', () => {
  beforeEach(async () => {
    for (const fileName of ['a.jpg', 'b.jpg', 'unlisted.jpg'])
      device.fileContents.set(fileName, Uint8Array.of(1));
    await device.stores.jobStore.addPendingDeletions(['a.jpg', 'b.jpg', 'missing.jpg']);
  });

  it('deletes only the listed files', async () => {
    await deletePendingFiles(device);

    expect(await readStorage()).toEqual({ fileNames: ['unlisted.jpg'], pendingNames: [] });
  });

  it('keeps only the name of a file that cannot be deleted', async () => {
    jest.spyOn(device.services.files, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));

    await deletePendingFiles(device);

    expect(await readStorage()).toEqual({
      fileNames: ['a.jpg', 'unlisted.jpg'],
      pendingNames: ['a.jpg'],
    });
  });

  it.each(['listPendingDeletions', 'removePendingDeletions'] as const)(
    'resolves when %s rejects',
    async (methodName) => {
      jest.spyOn(device.stores.jobStore, methodName).mockRejectedValue(new Error('SQLITE_IOERR'));

      await expect(deletePendingFiles(device)).resolves.toBeUndefined();
    },
  );
});
