import { applyRestore, discardRestore, planRestore } from './restore-backup';
import { createSampleFile } from '../../../test/fixtures/sample-data';
import {
  createBackupBytes,
  planRestoreFromBytes,
  readDevice,
  restoreFromBytes,
  TASK_OPTIONS,
} from '../../../test/support/backup-driver';
import { buildInspection, buildJob } from '../../../test/support/builders';
import { createSampleDevice, createSqlDevice } from '../../../test/support/sql-device';
import { TEST_TIME } from '../../../test/support/time-constants';

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createSampleDevice());
});

describe('planRestore', () => {
  it('resolves with null when the picker is cancelled', async () => {
    expect(await planRestore(await createSqlDevice(), TASK_OPTIONS)).toBeNull();
  });

  it('counts the changes', async () => {
    const device = await createSqlDevice();
    await device.stores.jobStore.saveJob(buildJob({ id: 'ready', updatedAt: 1 }));
    await device.stores.jobStore.saveInspection({
      job: buildJob({ height_m: 2, chosenMethodId: 'hop_up', status: 'Ready' }),
      inspection: buildInspection({ methodId: 'hop_up' }),
    });

    expect((await planRestoreFromBytes(device, backupBytes)).summary).toEqual({
      backupCreatedAt: TEST_TIME,
      backupJobCount: 5,
      addedJobCount: 4,
      updatedJobCount: 2,
      demotedJobCount: 1,
      restoredPhotoCount: 2,
      addedEquipmentCount: 1,
      addedSettingCount: 3,
      hasChanges: true,
    });
  });

  it('leaves no change and no open file when the plan is discarded', async () => {
    const device = await createSqlDevice();
    const expected = await readDevice(device);

    await discardRestore(await planRestoreFromBytes(device, backupBytes));

    expect(await readDevice(device)).toEqual(expected);
    expect(device.backupFiles.countOpenFiles()).toBe(0);
  });
});

describe('applyRestore', () => {
  it('reproduces the records and their files on an empty phone', async () => {
    const device = await createSqlDevice();
    const { userData, files } = await readDevice(await createSampleDevice());

    await restoreFromBytes(device, backupBytes);

    const restored = await readDevice(device);
    expect(restored.userData).toEqual(userData);
    expect(restored.files).toEqual({ ...files, 'draft-source.jpg': undefined });
  });

  it('changes nothing the second time', async () => {
    const device = await createSqlDevice();
    await restoreFromBytes(device, backupBytes);
    const expected = await readDevice(device);

    expect(await restoreFromBytes(device, backupBytes)).toMatchObject({ hasChanges: false });
    expect(await readDevice(device)).toEqual(expected);
  });

  it('restores the missing file of an existing row', async () => {
    const device = await createSampleDevice();
    await device.services.files.deleteFile('boom-photo.jpg');

    expect(await restoreFromBytes(device, backupBytes)).toMatchObject({
      updatedJobCount: 0,
      restoredPhotoCount: 1,
    });
    expect(await device.services.files.readBytes('boom-photo.jpg')).toEqual(
      createSampleFile('boom-photo.jpg'),
    );
  });

  it('rewrites a partial file that is pending deletion', async () => {
    const device = await createSqlDevice();
    await device.stores.jobStore.addPendingDeletions(['boom-photo.jpg']);
    await device.services.files.writeBytes('boom-photo.jpg', Uint8Array.of(1));

    await restoreFromBytes(device, backupBytes);

    expect(await device.services.files.readBytes('boom-photo.jpg')).toEqual(
      createSampleFile('boom-photo.jpg'),
    );
  });

  it('keeps an edit made after the plan', async () => {
    const device = await createSqlDevice();
    const plan = await planRestoreFromBytes(device, backupBytes);
    await device.stores.jobStore.saveJob(
      buildJob({ id: 'ready', siteLabel: 'Edited', updatedAt: TEST_TIME + 1 }),
    );

    await applyRestore(device, plan, TASK_OPTIONS);

    expect(await device.stores.jobStore.getJob('ready')).toMatchObject({
      job: { siteLabel: 'Edited' },
      inspections: [{ result: 'Pass' }],
    });
  });
});
