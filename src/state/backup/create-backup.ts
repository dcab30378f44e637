import { lightFormat } from 'date-fns/lightFormat';

import {
  countAllRows,
  getExpectedFileSize,
  initialiseBackupDatabase,
  insertFile,
  saveManifest,
} from '@/db/backup-database';
import { splitIntoBatches } from '@/db/batches';
import { listRecordFileNames } from '@/db/file-references';
import { openSqlStores } from '@/db/open-sql-stores';
import type { SqlDatabase } from '@/db/sql-database';
import type { RecordImport } from '@/db/store-types';
import type { UserData } from '@/domain/backup-merge';
import type { Timestamp } from '@/domain/record-types';

import { calculateChecksum, calculateRowChecksum } from './backup-checksums';
import { assertWithinLimit, runWithErrorCode } from './backup-error';
import {
  processItems,
  reportProgress,
  scaleProgress,
  type BackupDependencies,
  type TaskOptions,
} from './backup-task';
import { readUserData } from './read-user-data';

const EMPTY_IMPORT: RecordImport = {
  records: [],
  equipmentRecords: [],
  settings: {},
  writtenFileNames: [],
};

export interface BackupSummary {
  /** The new value of the `lastBackupAt` setting. */
  createdAt: Timestamp;
  jobCount: number;
  photoCount: number;
  /** Photos whose file is missing from the phone. Their rows are in the backup. */
  missingPhotoCount: number;
}

async function writeRows(
  database: SqlDatabase,
  data: UserData,
  options: TaskOptions,
): Promise<void> {
  initialiseBackupDatabase(database);
  const { bulkStore } = await openSqlStores(database);
  await bulkStore.saveRecords({ ...EMPTY_IMPORT, ...data, records: [] });
  await processItems(splitIntoBatches(data.records), 'SavingJobs', options, (records) =>
    bulkStore.saveRecords({ ...EMPTY_IMPORT, records }),
  );
}

/** Resolves with the names of the missing files. */
async function writeFiles(
  { files, backupFiles }: BackupDependencies['services'],
  database: SqlDatabase,
  fileNames: string[],
  options: TaskOptions,
): Promise<Set<string>> {
  const missingFileNames = new Set<string>();
  await processItems(fileNames, 'CopyingPhotos', options, async (fileName) => {
    const size_bytes = await files.getSize(fileName);
    if (size_bytes === 0) {
      missingFileNames.add(fileName);
      return;
    }
    assertWithinLimit('imageSize_bytes', size_bytes, 'TooMuchData');
    const bytes = await files.readBytes(fileName);
    insertFile(database, {
      fileName,
      bytes,
      checksum: await calculateChecksum(backupFiles, bytes),
    });
  });
  return missingFileNames;
}

async function writeBackup(
  { services, stores }: BackupDependencies,
  backup: { database: SqlDatabase; createdAt: Timestamp },
  options: TaskOptions,
): Promise<BackupSummary> {
  const { database, createdAt } = backup;
  const data = await readUserData(stores, scaleProgress(options, 0, 0.1));
  assertWithinLimit('jobCount', data.records.length, 'TooMuchData');
  await writeRows(database, data, scaleProgress(options, 0.1, 0.25));

  const fileNames = [...new Set(data.records.flatMap(listRecordFileNames))];
  const missingFileNames = await writeFiles(
    services,
    database,
    fileNames,
    scaleProgress(options, 0.25, 0.9),
  );

  const checksum = await calculateRowChecksum(
    services.backupFiles,
    backup,
    scaleProgress(options, 0.9, 1),
  );
  saveManifest(database, { createdAt, checksum });
  assertWithinLimit('rowCount', countAllRows(database), 'TooMuchData');
  assertWithinLimit('totalSize_bytes', getExpectedFileSize(database), 'TooMuchData');
  await reportProgress(options, { phase: 'CheckingRecords', fraction: 1 });

  const photos = data.records.flatMap((record) => record.photos);
  const missingPhotoCount = photos.filter(({ fileName }) => missingFileNames.has(fileName)).length;
  return {
    createdAt,
    jobCount: data.records.length,
    photoCount: photos.length - missingPhotoCount,
    missingPhotoCount,
  };
}

/** Writes a backup, opens the share sheet, then saves `lastBackupAt`. Rejects with a BackupError. */
export function createBackup(
  dependencies: BackupDependencies,
  options: TaskOptions,
): Promise<BackupSummary> {
  const { services, stores } = dependencies;
  return runWithErrorCode('BackupFailed', async () => {
    const createdAt = services.getCurrentTime();
    const fileName = `Footing-backup-${lightFormat(createdAt, 'yyyy-MM-dd-HHmm')}.footing`;
    const file = await services.backupFiles.createFile(fileName);
    let summary: BackupSummary;
    try {
      summary = await writeBackup(dependencies, { database: file.database, createdAt }, options);
      const uri = await file.close();
      await services.sharing.shareFile({ uri, fileName, mimeType: 'application/octet-stream' });
    } catch (error) {
      // The next backup deletes a file that cannot be deleted now.
      await file.discard().catch(() => undefined);
      throw error;
    }
    await stores.settingsStore.saveSettings({ lastBackupAt: createdAt });
    return summary;
  });
}
