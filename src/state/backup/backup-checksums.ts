import {
  countRows,
  listTables,
  readFileBytes,
  readRawRows,
  type BackupFileEntry,
} from '@/db/backup-database';
import type { SqlDatabase } from '@/db/sql-database';
import type { Timestamp } from '@/domain/record-types';
import type { BackupFilesService } from '@/lib/backup-files';

import { BackupError } from './backup-error';
import { processItems, type TaskOptions } from './backup-task';

/** Part of the file format: another value would invalidate every existing backup. */
const ROWS_PER_DIGEST = 200;

export async function calculateChecksum(
  service: BackupFilesService,
  bytes: Uint8Array,
): Promise<string> {
  const digest = new Uint8Array(await service.calculateSha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A hash chain over every table's definition and values, other than blobs and the manifest. */
export async function calculateRowChecksum(
  service: BackupFilesService,
  { database, createdAt }: { database: SqlDatabase; createdAt: Timestamp },
  options: TaskOptions,
): Promise<string> {
  const chunks = listTables(database)
    .filter((table) => table.name !== 'backup_manifest')
    .flatMap((table) => {
      const chunkCount = Math.floor(countRows(database, table) / ROWS_PER_DIGEST) + 1;
      return Array.from({ length: chunkCount }, (_, chunkIndex) => ({ table, chunkIndex }));
    });

  let checksum = String(createdAt);
  let lastRowId = 0;
  await processItems(chunks, 'CheckingRecords', options, async ({ table, chunkIndex }) => {
    const afterRowId = chunkIndex === 0 ? 0 : lastRowId;
    const rows = readRawRows(database, table, { afterRowId, limit: ROWS_PER_DIGEST });
    lastRowId = rows.at(-1)?.[0] ?? afterRowId;
    const text = JSON.stringify([checksum, table.createStatement, rows]);
    checksum = await calculateChecksum(service, new TextEncoder().encode(text));
  });
  return checksum;
}

export async function readVerifiedFile(
  service: BackupFilesService,
  database: SqlDatabase,
  { fileName, checksum }: BackupFileEntry,
): Promise<Uint8Array> {
  const bytes = readFileBytes(database, fileName);
  if ((await calculateChecksum(service, bytes)) !== checksum) {
    throw new BackupError('Damaged', `checksum mismatch for fileName ${fileName}`);
  }
  return bytes;
}
