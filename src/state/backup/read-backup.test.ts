import { saveManifest } from '@/db/backup-database';

import { calculateRowChecksum } from './backup-checksums';
import { getBackupErrorMessage, type BackupErrorCode } from './backup-error';
import { BACKUP_LIMITS } from './backup-limits';
import { createFakeBackupFiles } from '../../../test/fakes/fake-backup-files';
import {
  createBackupBytes,
  readDevice,
  restoreFromBytes,
  TASK_OPTIONS,
} from '../../../test/support/backup-driver';
import { createSampleDevice, createSqlDevice } from '../../../test/support/sql-device';
import { createSqlJsDatabase } from '../../../test/support/sql-js';

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createSampleDevice());
});

afterEach(() => jest.restoreAllMocks());

async function editBackup(statement: string, { hasValidChecksum = true } = {}) {
  const { sqlite, database } = await createSqlJsDatabase(backupBytes);
  sqlite.run(statement);
  if (hasValidChecksum) {
    const checksum = await calculateRowChecksum(
      createFakeBackupFiles(),
      { database, createdAt: 1 },
      TASK_OPTIONS,
    );
    saveManifest(database, { createdAt: 1, checksum });
  }
  return sqlite.export();
}

function flipBit(byteIndex: number) {
  return backupBytes.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
}

async function expectRefusal(bytes: Uint8Array, code: BackupErrorCode) {
  const device = await createSqlDevice();
  const expected = await readDevice(device);

  await expect(restoreFromBytes(device, bytes)).rejects.toMatchObject({ code });

  expect(await readDevice(device)).toEqual(expected);
  expect(device.backupFiles.countOpenFiles()).toBe(0);
  expect(getBackupErrorMessage(code)).toContain('Nothing was changed');
}

it('accepts a valid edit with a valid checksum', async () => {
  const bytes = await editBackup("update jobs set site_label = 'Edited'");

  expect(await restoreFromBytes(await createSqlDevice(), bytes)).toMatchObject({
    addedJobCount: 5,
  });
});

describe('Damaged', () => {
  it.each([0, 100, 4096, 50_000, -4096, -1])('refuses a file truncated at %i', async (end) => {
    await expectRefusal(backupBytes.slice(0, end), 'Damaged');
  });

  it.each([
    ['a photo', 'content of boom-photo.jpg'],
    ['a JSON value', 'Supervisor'],
    ['a text column', 'Mill Lane'],
    ['a column name', 'further_action'],
  ])('refuses one flipped bit in %s', async (_location, text) => {
    // The first occurrence can be a stale copy in the unused space of a page that was split.
    await expectRefusal(flipBit(Buffer.from(backupBytes).lastIndexOf(text)), 'Damaged');
  });

  it.each([
    ['inspections_job_index', 'ready'],
    ['sqlite_autoindex_backup_files_1', 'boom-card.png'],
  ])('refuses one flipped bit in the index %s', async (indexName, key) => {
    const { sqlite } = await createSqlJsDatabase(backupBytes);
    const [result] = sqlite.exec(
      'select (rootpage - 1) * page_size from sqlite_master, pragma_page_size where name = ?',
      [indexName],
    );
    const pageOffset = Number(result?.values[0]?.[0]);

    await expectRefusal(flipBit(Buffer.from(backupBytes).indexOf(key, pageOffset)), 'Damaged');
  });

  it.each([
    "delete from inspections where result = 'Fail'",
    "delete from backup_files where file_name = 'boom-photo.jpg'",
    'delete from backup_manifest',
    'update backup_manifest set created_at = 1',
  ])('refuses a stale checksum after: %s', async (statement) => {
    await expectRefusal(await editBackup(statement, { hasValidChecksum: false }), 'Damaged');
  });

  it.each([
    "update jobs set surface_id = 'ice'",
    "update jobs set chosen_method_id = 'crane'",
    "update jobs set hazards = '['",
    "update jobs set height_m = 'tall'",
    'update jobs set created_at = 9e15',
    'update ground_checks set chosen_pad_mm = 42',
    "update inspections set answers = '[{}]'",
    "update photos set method_id = 'crane'",
    "update tags set set_down_snapshot = json_remove(set_down_snapshot, '$.ground.bearing')",
    'delete from tags',
    "update equipment set figures = '{}'",
    `update settings set value = '"Sepia"' where key = 'appearance'`,
  ])('refuses an invalid row after: %s', async (statement) => {
    await expectRefusal(await editBackup(statement), 'Damaged');
  });
});

describe('Foreign', () => {
  it('refuses a file that is not a SQLite database', async () => {
    await expectRefusal(Buffer.alloc(9000, '%PDF-1.7'), 'Foreign');
  });

  it('refuses the SQLite database of another app', async () => {
    const { sqlite } = await createSqlJsDatabase();
    sqlite.run('create table jobs (id text)');

    await expectRefusal(sqlite.export(), 'Foreign');
  });
});

it('refuses a backup with a later migration as NewerVersion', async () => {
  await expectRefusal(
    await editBackup('update __drizzle_migrations set created_at = created_at + 1'),
    'NewerVersion',
  );
});

it.each([
  "update photos set file_name = '../photo.jpg'",
  "update photos set thumbnail_file_name = 'images\\photo.jpg'",
  "update photos set file_name = 'images%2Fphoto.jpg'",
  "update tags set image_file_name = '..'",
  "update tags set image_file_name = ''",
  "update backup_files set file_name = '/' || file_name",
])('refuses as UnsafeFileName after: %s', async (statement) => {
  await expectRefusal(await editBackup(statement), 'UnsafeFileName');
});

it.each(['jobCount', 'rowCount', 'imageSize_bytes', 'totalSize_bytes'] as const)(
  'refuses a backup past the %s limit as TooLarge',
  async (limitName) => {
    jest.replaceProperty(BACKUP_LIMITS, limitName, 4);

    await expectRefusal(backupBytes, 'TooLarge');
  },
);
