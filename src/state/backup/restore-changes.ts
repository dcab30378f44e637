import type { BackupFileEntry } from '@/db/backup-database';
import { listPhotoFileNames, listRecordFileNames } from '@/db/file-references';
import {
  createMergeContext,
  mergeRecordPair,
  pairRecords,
  selectMissingSettings,
  type UserData,
} from '@/domain/backup-merge';
import type { JobRecord, Timestamp } from '@/domain/record-types';

import {
  processItems,
  scaleProgress,
  type BackupDependencies,
  type TaskOptions,
} from './backup-task';
import type { VerifiedBackup } from './read-backup';
import { readUserData } from './read-user-data';

export interface RestoreSummary {
  backupCreatedAt: Timestamp;
  backupJobCount: number;
  addedJobCount: number;
  updatedJobCount: number;
  /** The updated jobs that go from Ready to Draft. */
  demotedJobCount: number;
  /** New photos, and existing ones whose file is missing from the phone. */
  restoredPhotoCount: number;
  addedEquipmentCount: number;
  addedSettingCount: number;
  hasChanges: boolean;
}

export interface RestoreChanges {
  /** The phone's data that the changes were calculated from. */
  localData: UserData;
  /** Only what is new or changed. */
  changedData: UserData;
  filesToWrite: BackupFileEntry[];
  summary: RestoreSummary;
}

/** The backup's files that `records` refer to and the phone lacks. */
async function listFilesToWrite(
  { services, stores }: BackupDependencies,
  fileEntries: BackupFileEntry[],
  records: JobRecord[],
  options: TaskOptions,
): Promise<BackupFileEntry[]> {
  const referencedFileNames = new Set(records.flatMap(listRecordFileNames));
  // A file that is pending deletion may be the partial write of an interrupted restore.
  const pendingFileNames = new Set(await stores.jobStore.listPendingDeletions());
  const filesToWrite: BackupFileEntry[] = [];
  await processItems(fileEntries, 'Comparing', options, async (entry) => {
    const { fileName } = entry;
    if (!referencedFileNames.has(fileName)) return;
    if (pendingFileNames.has(fileName) || (await services.files.getSize(fileName)) === 0) {
      filesToWrite.push(entry);
    }
  });
  return filesToWrite;
}

/** A photo counts when either of its files is written, unless the backup has only its thumbnail. */
function countRestoredPhotos(
  records: JobRecord[],
  fileEntries: BackupFileEntry[],
  filesToWrite: BackupFileEntry[],
): number {
  const backupNames = new Set(fileEntries.map((entry) => entry.fileName));
  const writtenNames = new Set(filesToWrite.map((entry) => entry.fileName));
  return records
    .flatMap((record) => record.photos)
    .filter((photo) => backupNames.has(photo.fileName))
    .filter((photo) => listPhotoFileNames(photo).some((name) => writtenNames.has(name))).length;
}

/** Compares `backup` with the phone's data. Writes nothing. */
export async function calculateRestoreChanges(
  dependencies: BackupDependencies,
  backup: VerifiedBackup,
  options: TaskOptions,
): Promise<RestoreChanges> {
  const localData = await readUserData(dependencies.stores, scaleProgress(options, 0, 0.4));
  const context = createMergeContext(
    localData,
    backup.data,
    dependencies.services.getCurrentTime(),
  );

  const changes: { local: JobRecord | null; merged: JobRecord }[] = [];
  const finalRecords: JobRecord[] = [];
  const pairs = pairRecords(localData, backup.data);
  await processItems(pairs, 'Comparing', scaleProgress(options, 0.4, 0.7), (pair) => {
    const merged = mergeRecordPair(pair, context);
    if (merged) changes.push({ local: pair.local, merged });
    const finalRecord = merged ?? pair.local;
    if (finalRecord) finalRecords.push(finalRecord);
  });

  const records = changes.map(({ merged }) => merged);
  const equipmentRecords = context.addedEquipment;
  const settings = selectMissingSettings(localData.settings, backup.data.settings);
  const filesToWrite = await listFilesToWrite(
    dependencies,
    backup.fileEntries,
    finalRecords,
    scaleProgress(options, 0.7, 1),
  );

  const demotions = changes.filter(
    ({ local, merged }) => local?.job.status === 'Ready' && merged.job.status === 'Draft',
  );
  const settingKeys = Object.keys(settings);

  return {
    localData,
    changedData: { records, equipmentRecords, settings },
    filesToWrite,
    summary: {
      backupCreatedAt: backup.createdAt,
      backupJobCount: backup.data.records.length,
      addedJobCount: changes.filter(({ local }) => local === null).length,
      updatedJobCount: changes.filter(({ local }) => local !== null).length,
      demotedJobCount: demotions.length,
      restoredPhotoCount: countRestoredPhotos(finalRecords, backup.fileEntries, filesToWrite),
      addedEquipmentCount: equipmentRecords.filter(({ equipment }) => equipment !== null).length,
      addedSettingCount: settingKeys.length,
      hasChanges: [records, equipmentRecords, settingKeys, filesToWrite].some(
        (items) => items.length > 0,
      ),
    },
  };
}
