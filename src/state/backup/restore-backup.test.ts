import { applyRestore, discardRestore, planRestore } from './restore-backup';
import { createSampleFile } from '../../../test/fixtures/sample-data';
import {
  createBackupBytes,
  createDevice,
  createSampleDevice,
  planBytes,
  readDevice,
  restoreBytes,
  TASK_OPTIONS,
} from '../../../test/support/backup-device';
import { buildInspection, buildJob, TEST_TIME } from '../../../test/support/builders';

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createSampleDevice());
});

describe('planRestore', () => {
  it('resolves with null when the picker is cancelled', async () => {
    expect(await planRestore(await createDevice(), TASK_OPTIONS)).toBeNull();
  });

  it('counts the changes', async () => {
    const device = await createDevice();
    await device.stores.jobStore.saveJob(buildJob({ id: 'ready', updatedAt: 1 }));
    await device.stores.jobStore.saveInspection({
      job: buildJob({ height_m: 2, chosenMethodId: 'hop_up', status: 'Ready' }),
      inspection: buildInspection({ methodId: 'hop_up' }),
    });

    expect((await planBytes(device, backupBytes)).summary).toEqual({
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
    const device = await createDevice();
    const expected = await readDevice(device);

    await discardRestore(await planBytes(device, backupBytes));

    expect(await readDevice(device)).toEqual(expected);
    expect(device.backupFiles.countOpenFiles()).toBe(0);
  });
});

describe('applyRestore', () => {
  it('reproduces the records and their files on an empty phone', async () => {
    const device = await createDevice();
    const { userData, files } = await readDevice(await createSampleDevice());

    await restoreBytes(device, backupBytes);

    const restored = await readDevice(device);
    expect(restored.userData).toEqual(userData);
    expect(restored.files).toEqual({ ...files, 'draft-source.jpg': undefined });
  });

  it('changes nothing the second time', async () => {
    const device = await createDevice();
    await restoreBytes(device, backupBytes);
    const expected = await readDevice(device);

    expect(await restoreBytes(device, backupBytes)).toMatchObject({ hasChanges: false });
    expect(await readDevice(device)).toEqual(expected);
  });

  it('restores the missing file of an existing row', async () => {
    const device = await createSampleDevice();
    await device.services.files.deleteFile('boom-photo.jpg');

    expect(await restoreBytes(device, backupBytes)).toMatchObject({
      updatedJobCount: 0,
      restoredPhotoCount: 1,
    });
    expect(await device.services.files.readBytes('boom-photo.jpg')).toEqual(
      createSampleFile('boom-photo.jpg'),
    );
  });

  it('rewrites a partial file that is pending deletion', async () => {
    const device = await createDevice();
    await device.stores.jobStore.addPendingDeletions(['boom-photo.jpg']);
    await device.services.files.writeBytes('boom-photo.jpg', Uint8Array.of(1));

    await restoreBytes(device, backupBytes);

    expect(await device.services.files.readBytes('boom-photo.jpg')).toEqual(
      createSampleFile('boom-photo.jpg'),
    );
  });

  it('keeps an edit made after the plan', async () => {
    const device = await createDevice();
    const plan = await planBytes(device, backupBytes);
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
