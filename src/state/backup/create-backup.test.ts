import { BACKUP_LIMITS } from './backup-limits';
import { createBackup } from './create-backup';
import {
  createBackupBytes,
  createCountdownSignal,
  restoreFromBytes,
  TASK_OPTIONS,
} from '../../../test/support/backup-driver';
import { runWithFault } from '../../../test/support/fault-injection';
import { createSampleDevice, createSqlDevice } from '../../../test/support/sql-device';
import { TEST_TIME } from '../../../test/support/time-constants';

it('shares one file named after the local time', async () => {
  const device = await createSampleDevice();
  const shareFile = jest.spyOn(device.services.sharing, 'shareFile');

  await createBackup(device, TASK_OPTIONS);

  expect(shareFile.mock.calls).toMatchObject([
    [{ fileName: 'Footing-backup-2027-01-09-0942.footing' }],
  ]);
});

it('saves lastBackupAt', async () => {
  const device = await createSampleDevice();

  await createBackup(device, TASK_OPTIONS);

  expect((await device.stores.settingsStore.getSettings()).lastBackupAt).toBe(TEST_TIME);
});

it('counts a photo whose file is missing', async () => {
  const device = await createSampleDevice();
  await device.services.files.deleteFile('boom-photo.jpg');

  expect(await createBackup(device, TASK_OPTIONS)).toEqual({
    createdAt: TEST_TIME,
    jobCount: 5,
    photoCount: 1,
    missingPhotoCount: 1,
  });
});

it('writes a restorable file when a photo is missing', async () => {
  const source = await createSampleDevice();
  await source.services.files.deleteFile('boom-photo.jpg');

  const summary = await restoreFromBytes(await createSqlDevice(), await createBackupBytes(source));

  expect(summary).toMatchObject({ addedJobCount: 5, restoredPhotoCount: 1 });
});

it('writes a restorable file when there are no records', async () => {
  const device = await createSqlDevice();

  expect(await restoreFromBytes(device, await createBackupBytes(device))).toMatchObject({
    hasChanges: false,
  });
});

it('reports progress that rises to 1', async () => {
  const fractions: number[] = [];

  await createBackup(await createSampleDevice(), {
    ...TASK_OPTIONS,
    onProgress: ({ fraction }) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

it('yields to the event loop, so that a timer can cancel it', async () => {
  const device = await createSampleDevice();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(
    createBackup(device, { ...TASK_OPTIONS, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'Cancelled' });
});

it('discards the file without sharing it when cancelled', async () => {
  const device = await createSampleDevice();
  const shareFile = jest.spyOn(device.services.sharing, 'shareFile');

  await expect(
    createBackup(device, { ...TASK_OPTIONS, signal: createCountdownSignal(8) }),
  ).rejects.toThrow();

  expect(shareFile).not.toHaveBeenCalled();
  expect(device.backupFiles.countOpenFiles()).toBe(0);
});

it('rejects with TooMuchData for a file that a restore would refuse', async () => {
  const device = await createSampleDevice();
  jest.spyOn(device.services.files, 'getSize').mockResolvedValue(BACKUP_LIMITS.imageSize_bytes + 1);

  await expect(createBackup(device, TASK_OPTIONS)).rejects.toMatchObject({ code: 'TooMuchData' });
});

it('rejects without saving lastBackupAt when any one call fails', async () => {
  const device = await createSampleDevice();
  for (let index = 0; ; index++) {
    const { error, failedOperation } = await runWithFault(
      device,
      { level: 'call', kind: 'error', index },
      () => createBackup(device, TASK_OPTIONS),
    );
    if (failedOperation === null) break;

    expect(error).toMatchObject({ code: 'BackupFailed' });
    expect((await device.stores.settingsStore.getSettings()).lastBackupAt).toBeUndefined();
    expect(device.backupFiles.countOpenFiles()).toBe(0);
  }
  expect.hasAssertions();
});
