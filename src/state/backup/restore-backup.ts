import type { BackupFileEntry } from '@/db/backup-database';
import type { Stores } from '@/db/store-types';
import type { PickedBackupFile } from '@/lib/backup-files';
import { deletePendingFiles } from '@/state/file-storage';

import { readVerifiedFile } from './backup-checksums';
import { runWithErrorCode } from './backup-error';
import {
  processItems,
  reportProgress,
  scaleProgress,
  type BackupDependencies,
  type TaskOptions,
} from './backup-task';
import { readBackup, type VerifiedBackup } from './read-backup';
import {
  calculateRestoreChanges,
  type RestoreChanges,
  type RestoreSummary,
} from './restore-changes';

/** Holds an open file: pass it once to `applyRestore` or to `discardRestore`. */
export interface RestorePlan {
  summary: RestoreSummary;
  backup: VerifiedBackup;
}

/** Never rejects: the next pick deletes a file that cannot be deleted now. */
async function discardFile(file: PickedBackupFile): Promise<void> {
  await file.discard().catch(() => undefined);
}

/**
 * Opens the document picker, verifies the file and compares it with the phone. Writes nothing.
 * Resolves with null when the picker is cancelled, and rejects with a BackupError.
 */
export function planRestore(
  dependencies: BackupDependencies,
  options: TaskOptions,
): Promise<RestorePlan | null> {
  const { backupFiles } = dependencies.services;
  return runWithErrorCode('RestoreFailed', async () => {
    const file = await backupFiles.pickFile();
    if (!file) return null;
    try {
      const backup = await readBackup(backupFiles, file, scaleProgress(options, 0, 0.85));
      const { summary } = await calculateRestoreChanges(
        dependencies,
        backup,
        scaleProgress(options, 0.85, 1),
      );
      return { summary, backup };
    } catch (error) {
      await discardFile(file);
      throw error;
    }
  });
}

export function discardRestore(plan: RestorePlan): Promise<void> {
  return discardFile(plan.backup.file);
}

async function restoreFile(
  { services }: BackupDependencies,
  backup: VerifiedBackup,
  entry: BackupFileEntry,
): Promise<void> {
  const bytes = await readVerifiedFile(services.backupFiles, backup.file.database, entry);
  await services.files.writeBytes(entry.fileName, bytes);
  const size_bytes = await services.files.getSize(entry.fileName);
  if (size_bytes !== bytes.length) {
    throw new Error(`Wrote ${size_bytes} of ${bytes.length} bytes to "${entry.fileName}"`);
  }
}

/** Copying files can take minutes. A write made meanwhile must be neither lost nor merged wrongly. */
async function assertNoConcurrentWrite(stores: Stores, changes: RestoreChanges): Promise<void> {
  const jobIds = new Set(changes.changedData.records.map(({ job }) => job.id));
  const { records, equipmentRecords, settings } = changes.localData;
  const expected = [records.filter(({ job }) => jobIds.has(job.id)), equipmentRecords, settings];
  const actual = [
    await stores.bulkStore.getJobs([...jobIds]),
    await stores.jobStore.listEquipment(),
    await stores.settingsStore.getSettings(),
  ];
  if (JSON.stringify(actual) !== JSON.stringify(expected)) {
    throw new Error('Local data changed during the restore');
  }

  const pendingFileNames = new Set(await stores.jobStore.listPendingDeletions());
  if (changes.filesToWrite.some(({ fileName }) => !pendingFileNames.has(fileName))) {
    throw new Error('A restored file was deleted before its row was stored');
  }
}

async function writeChanges(
  dependencies: BackupDependencies,
  backup: VerifiedBackup,
  options: TaskOptions,
): Promise<RestoreChanges> {
  const { stores } = dependencies;
  // Calculated again, since the phone's data may have changed while the plan was on screen.
  const changes = await calculateRestoreChanges(
    dependencies,
    backup,
    scaleProgress(options, 0, 0.1),
  );
  const writtenFileNames = changes.filesToWrite.map((entry) => entry.fileName);

  // Until saveRecords commits, the new files are pending deletion, so start-up undoes a kill.
  await stores.jobStore.addPendingDeletions(writtenFileNames);
  await processItems(
    changes.filesToWrite,
    'CopyingPhotos',
    scaleProgress(options, 0.1, 0.9),
    (entry) => restoreFile(dependencies, backup, entry),
  );

  await reportProgress(options, { phase: 'SavingJobs', fraction: 0.9 });
  await assertNoConcurrentWrite(stores, changes);
  await stores.bulkStore.saveRecords({ ...changes.changedData, writtenFileNames });
  return changes;
}

/** Makes the whole change, or rejects with a BackupError and makes none of it. */
export function applyRestore(
  dependencies: BackupDependencies,
  plan: RestorePlan,
  options: TaskOptions,
): Promise<RestoreChanges> {
  return runWithErrorCode('RestoreFailed', async () => {
    try {
      return await writeChanges(dependencies, plan.backup, options);
    } finally {
      // Discarded first: on a full disk, this frees the space that the next write needs.
      await discardRestore(plan);
      await deletePendingFiles(dependencies);
    }
  });
}
