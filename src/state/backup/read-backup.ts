import {
  countAllRows,
  getExpectedFileSize,
  getManifest,
  isBackupDatabase,
  listFileEntries,
  listTables,
  passesIntegrityCheck,
  type BackupFileEntry,
} from '@/db/backup-database';
import { hasNewerSchema } from '@/db/migrate-database';
import { openSqlStores } from '@/db/open-sql-stores';
import type { SqlDatabase } from '@/db/sql-database';
import type { UserData } from '@/domain/backup-merge';
import type { Timestamp } from '@/domain/record-types';
import type { BackupFilesService, PickedBackupFile } from '@/lib/backup-files';

import { calculateRowChecksum, readVerifiedFile } from './backup-checksums';
import { assertWithinLimit, BackupError, runWithErrorCode } from './backup-error';
import { processItems, scaleProgress, type TaskOptions } from './backup-task';
import { readUserData } from './read-user-data';
import { assertSafeFileName, validateUserData } from './validate-user-data';

export interface VerifiedBackup {
  file: PickedBackupFile;
  createdAt: Timestamp;
  data: UserData;
  fileEntries: BackupFileEntry[];
}

function verifyHeader({ database, size_bytes }: PickedBackupFile): void {
  assertWithinLimit('totalSize_bytes', size_bytes, 'TooLarge');
  if (size_bytes === 0) throw new BackupError('Damaged', 'size_bytes is 0');
  if (!isBackupDatabase(database)) throw new BackupError('Foreign', 'application_id mismatch');
  const expectedSize_bytes = getExpectedFileSize(database);
  if (size_bytes < expectedSize_bytes) {
    throw new BackupError(
      'Damaged',
      `size_bytes must be ${expectedSize_bytes}, received ${size_bytes}`,
    );
  }
  if (hasNewerSchema(database)) {
    throw new BackupError(
      'NewerVersion',
      'schema version is later than the last bundled migration',
    );
  }
}

/** Must run before the migrations change any row. Resolves with the backup's creation time. */
async function verifyRows(
  service: BackupFilesService,
  database: SqlDatabase,
  options: TaskOptions,
): Promise<Timestamp> {
  // Checking the table of files would read every photo in one blocking call. verifyFiles covers it.
  const tables = listTables(database).filter((table) => !table.hasBlobColumn);
  assertWithinLimit('rowCount', countAllRows(database), 'TooLarge');
  await processItems(tables, 'CheckingRecords', scaleProgress(options, 0, 0.3), (table) => {
    if (!passesIntegrityCheck(database, table)) {
      throw new BackupError('Damaged', `integrity_check failed for table ${table.name}`);
    }
  });

  const manifest = getManifest(database);
  if (!manifest) throw new BackupError('Damaged', 'backup_manifest is empty');
  const { createdAt } = manifest;
  const checksum = await calculateRowChecksum(
    service,
    { database, createdAt },
    scaleProgress(options, 0.3, 1),
  );
  if (checksum !== manifest.checksum) throw new BackupError('Damaged', 'row checksum mismatch');
  return createdAt;
}

async function verifyFiles(
  service: BackupFilesService,
  database: SqlDatabase,
  options: TaskOptions,
): Promise<BackupFileEntry[]> {
  const fileEntries = listFileEntries(database);
  await processItems(fileEntries, 'CheckingPhotos', options, async (entry) => {
    assertSafeFileName(entry.fileName);
    assertWithinLimit('imageSize_bytes', entry.size_bytes, 'TooLarge');
    await readVerifiedFile(service, database, entry);
  });
  return fileEntries;
}

/** Verifies every row and file of `file`, and migrates it to the current schema. */
export function readBackup(
  service: BackupFilesService,
  file: PickedBackupFile,
  options: TaskOptions,
): Promise<VerifiedBackup> {
  const { database } = file;
  return runWithErrorCode('Damaged', async () => {
    verifyHeader(file);
    const createdAt = await verifyRows(service, database, scaleProgress(options, 0, 0.15));

    // The rows are intact, so a failed migration is a fault of this phone, such as a full disk.
    const stores = await runWithErrorCode('RestoreFailed', () => openSqlStores(database));
    assertWithinLimit('jobCount', (await stores.bulkStore.listJobIds()).length, 'TooLarge');
    const data = await readUserData(stores, scaleProgress(options, 0.15, 0.25));
    await validateUserData(data, scaleProgress(options, 0.25, 0.35));

    const fileEntries = await verifyFiles(service, database, scaleProgress(options, 0.35, 1));
    return { file, createdAt, data, fileEntries };
  });
}
