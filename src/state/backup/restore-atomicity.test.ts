import { deletePendingFiles } from '@/state/file-storage';

import type { BackupError } from './backup-error';
import type { TaskOptions } from './backup-task';
import { applyRestore } from './restore-backup';
import {
  createBackupBytes,
  createCountdownSignal,
  planRestoreFromBytes,
  readDevice,
  restoreFromBytes,
  TASK_OPTIONS,
} from '../../../test/support/backup-driver';
import { buildJob, buildPhoto } from '../../../test/support/builders';
import { runWithFault } from '../../../test/support/fault-injection';
import { createSampleDevice, createSqlDevice } from '../../../test/support/sql-device';

let backupBytes: Uint8Array;
let stateBefore: unknown;
let stateAfter: unknown;

/** Has an older copy of one of the backup's jobs, with a photo that the backup replaces. */
async function createTargetDevice() {
  const device = await createSqlDevice();
  await device.stores.jobStore.createJob({ job: buildJob({ id: 'draft', updatedAt: 1 }) });
  await device.services.files.writeBytes('old.jpg', Uint8Array.of(1));
  await device.stores.jobStore.savePhoto(
    buildPhoto({ id: 'draft-photo', jobId: 'draft', fileName: 'old.jpg', createdAt: 1 }),
  );
  return device;
}

function runBeforeCommit(action: () => unknown): TaskOptions {
  return { ...TASK_OPTIONS, onProgress: ({ phase }) => phase === 'SavingJobs' && action() };
}

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createSampleDevice());
  const device = await createTargetDevice();
  stateBefore = await readDevice(device);
  await restoreFromBytes(device, backupBytes);
  stateAfter = await readDevice(device);
});

it.each(['error', 'kill'] as const)(
  'makes all of the change or none for a fault of kind %s at each call',
  async (kind) => {
    const outcomes = new Set<string>();
    for (let index = 0; ; index++) {
      const device = await createTargetDevice();
      const plan = await planRestoreFromBytes(device, backupBytes);

      const { error, failedOperation } = await runWithFault(
        device,
        { level: 'call', kind, index },
        () => applyRestore(device, plan, TASK_OPTIONS),
      );
      if (failedOperation === null) break;
      const outcome = error === null ? 'Restored' : (error as BackupError).code;
      await deletePendingFiles(device);

      expect(await readDevice(device)).toEqual(outcome === 'Restored' ? stateAfter : stateBefore);
      outcomes.add(outcome);
    }
    expect([...outcomes]).toEqual(['RestoreFailed', 'Restored']);
  },
);

it('changes nothing when cancelled at any step', async () => {
  for (let checkCount = 0; ; checkCount++) {
    const device = await createTargetDevice();
    const plan = await planRestoreFromBytes(device, backupBytes);

    const result = await applyRestore(device, plan, {
      ...TASK_OPTIONS,
      signal: createCountdownSignal(checkCount),
    }).catch((error) => error);
    if (result.summary?.hasChanges) break;

    expect(result.code).toBe('Cancelled');
    expect(await readDevice(device)).toEqual(stateBefore);
  }
  expect.hasAssertions();
});

it('changes nothing when a file is truncated without an error', async () => {
  const device = await createTargetDevice();
  const { writeBytes } = device.services.files;
  device.services.files.writeBytes = (fileName, bytes) => writeBytes(fileName, bytes.slice(0, 9));

  await expect(restoreFromBytes(device, backupBytes)).rejects.toMatchObject({
    code: 'RestoreFailed',
  });
  expect(await readDevice(device)).toEqual(stateBefore);
});

it('changes nothing when the disk fills during the transaction', async () => {
  const device = await createTargetDevice();
  device.sqlite.run('pragma max_page_count = 1');

  await expect(restoreFromBytes(device, backupBytes)).rejects.toMatchObject({
    code: 'RestoreFailed',
  });
  expect(await readDevice(device)).toEqual(stateBefore);
});

it('rejects instead of overwriting an edit made while files were copied', async () => {
  const device = await createTargetDevice();
  const job = buildJob({ id: 'draft', siteLabel: 'Edited' });
  const options = runBeforeCommit(() => device.stores.jobStore.saveJob(job));

  await expect(
    applyRestore(device, await planRestoreFromBytes(device, backupBytes), options),
  ).rejects.toThrow();
  expect((await device.stores.jobStore.getJob('draft'))?.job).toEqual(job);
});

it('changes nothing when another action deletes the pending files', async () => {
  const device = await createTargetDevice();
  const options = runBeforeCommit(() => deletePendingFiles(device));

  await expect(
    applyRestore(device, await planRestoreFromBytes(device, backupBytes), options),
  ).rejects.toThrow();
  expect(await readDevice(device)).toEqual(stateBefore);
});
