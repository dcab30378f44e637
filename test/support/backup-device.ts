import { openSqlStores } from '@/db/open-sql-stores';
import type { Stores } from '@/db/store-types';
import type { AppServices, FileService } from '@/lib/services';
import type { BackupDependencies, TaskOptions } from '@/state/backup/backup-task';
import { createBackup } from '@/state/backup/create-backup';
import { readUserData } from '@/state/backup/read-user-data';
import { applyRestore, planRestore } from '@/state/backup/restore-backup';

import { TEST_TIME } from './builders';
import { createSqlJsDatabase } from './sql-js';
import { createFakeBackupFiles } from '../fakes/fake-backup-files';
import { saveSampleData } from '../fixtures/sample-data';

type Device = Awaited<ReturnType<typeof createDevice>>;

export const TASK_OPTIONS: TaskOptions = { onProgress() {}, signal: { aborted: false } };

/** A phone with the SQL stores, empty or opened from `databaseBytes`. */
export async function createDevice(databaseBytes?: Uint8Array) {
  const { sqlite, database } = await createSqlJsDatabase(databaseBytes);
  const backupFiles = createFakeBackupFiles();
  const sharedUris: string[] = [];
  const fileContents = new Map<string, Uint8Array>();
  const files: Partial<FileService> = {
    getSize: async (fileName) => fileContents.get(fileName)?.length ?? 0,
    readBytes: async (fileName) => fileContents.get(fileName) ?? new Uint8Array(),
    writeBytes: async (fileName, bytes) => void fileContents.set(fileName, bytes),
    deleteFile: async (fileName) => void fileContents.delete(fileName),
  };
  const services: Partial<AppServices> = {
    backupFiles,
    files: files as FileService,
    sharing: { shareFile: async ({ uri }) => void sharedUris.push(uri) },
    getCurrentTime: () => TEST_TIME,
  };
  const stores = await openSqlStores(database);
  return {
    services: services as AppServices,
    stores,
    sqlite,
    backupFiles,
    fileContents,
    sharedUris,
  };
}

export async function createSampleDevice() {
  const device = await createDevice();
  await saveSampleData(device);
  return device;
}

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

export async function readDevice(device: Device) {
  return { ...(await readStores(device.stores)), files: Object.fromEntries(device.fileContents) };
}

export async function createBackupBytes(device: Device) {
  await createBackup(device, TASK_OPTIONS);
  return device.backupFiles.readFile(device.sharedUris.at(-1) ?? '');
}

export async function planBytes(device: Device, bytes: Uint8Array) {
  device.backupFiles.setNextPickedFile(bytes);
  const plan = await planRestore(device, TASK_OPTIONS);
  if (!plan) throw new Error('planRestore resolved with null for a picked file');
  return plan;
}

export async function restoreBytes(device: Device, bytes: Uint8Array) {
  return applyRestore(device, await planBytes(device, bytes), TASK_OPTIONS);
}

/** A signal that is aborted once it has been read `checkCount` times. */
export function createCountdownSignal(checkCount: number) {
  return {
    get aborted() {
      return checkCount-- <= 0;
    },
  };
}

/** Fails the store or service call at `callIndex`. A kill also fails every later call. */
export function injectFault(
  { services, stores }: Device,
  callIndex: number,
  kind: 'error' | 'kill',
) {
  let callCount = 0;

  function wrapMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, method]) => [
      name,
      async (...args: unknown[]) => {
        const index = callCount++;
        if (kind === 'kill' ? index >= callIndex : index === callIndex) {
          throw new Error(`Simulated ${kind} in ${name}`);
        }
        return method(...args);
      },
    ]);
    return Object.fromEntries(entries);
  }

  const dependencies: BackupDependencies = {
    services: {
      ...services,
      files: wrapMethods(services.files),
      sharing: wrapMethods(services.sharing),
      backupFiles: wrapMethods(services.backupFiles),
    },
    stores: {
      jobStore: wrapMethods(stores.jobStore),
      settingsStore: wrapMethods(stores.settingsStore),
      bulkStore: wrapMethods(stores.bulkStore),
    },
  };
  return { dependencies, hasOccurred: () => callCount > callIndex };
}
