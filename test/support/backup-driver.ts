import type { Stores } from '@/db/store-types';
import type { TaskOptions } from '@/state/backup/backup-task';
import { createBackup } from '@/state/backup/create-backup';
import { readUserData } from '@/state/backup/read-user-data';
import { applyRestore, planRestore } from '@/state/backup/restore-backup';

import type { SqlDevice } from './sql-device';

export const TASK_OPTIONS: TaskOptions = { onProgress() {}, signal: { aborted: false } };

/** `userData` is what a restore transfers; the other values belong to one phone. */
export async function readStores(stores: Stores) {
  const data = await readUserData(stores, TASK_OPTIONS);
  const { lastBackupAt, ...settings } = data.settings;
  return {
    userData: { ...data, settings },
    lastBackupAt,
    activeJobId: await stores.settingsStore.getActiveJobId(),
    photoDraft: await stores.jobStore.getPhotoDraft(),
    pendingDeletions: await stores.jobStore.listPendingDeletions(),
  };
}

export async function readDevice(device: SqlDevice) {
  return { ...(await readStores(device.stores)), files: Object.fromEntries(device.fileContents) };
}

export async function createBackupBytes(device: SqlDevice) {
  await createBackup(device, TASK_OPTIONS);
  return device.backupFiles.readFile(device.sharedFiles.at(-1)?.uri ?? '');
}

export async function planRestoreFromBytes(device: SqlDevice, bytes: Uint8Array) {
  device.backupFiles.setNextPickedFile(bytes);
  const plan = await planRestore(device, TASK_OPTIONS);
  if (!plan) throw new Error('planRestore resolved with null for a picked file');
  return plan;
}

export async function restoreFromBytes(device: SqlDevice, bytes: Uint8Array) {
  return (await applyRestore(device, await planRestoreFromBytes(device, bytes), TASK_OPTIONS))
    .summary;
}

/** A signal that is aborted once it has been read `checkCount` times. */
export function createCountdownSignal(checkCount: number) {
  return {
    get aborted() {
      return checkCount-- <= 0;
    },
  };
}
