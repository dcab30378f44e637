import { readFileSync } from 'node:fs';

import { listRecordFileNames } from '@/db/file-references';

import { getFixturePaths, MIGRATION_NAMES } from '../fixtures/fixture-paths';
import { createSampleFile } from '../fixtures/sample-data';
import { findJobIds } from '../store-contract/list-helpers';
import { readStores, restoreFromBytes } from '../support/backup-driver';
import { createSqlDevice } from '../support/sql-device';

describe.each(MIGRATION_NAMES)('the fixtures of %s', (migrationName) => {
  const paths = getFixturePaths(migrationName);
  const expected: Awaited<ReturnType<typeof readStores>> = JSON.parse(
    readFileSync(paths.expected, 'utf8'),
  );

  it('opens the database with all of its contents', async () => {
    const { stores } = await createSqlDevice(readFileSync(paths.database));

    expect(await readStores(stores)).toEqual(expected);
  });

  it('keeps the database searchable', async () => {
    const { stores } = await createSqlDevice(readFileSync(paths.database));

    expect(await findJobIds(stores.jobStore, { searchText: 'cafe bl-204' })).toEqual(['boom']);
  });

  it('restores every record of the backup', async () => {
    const device = await createSqlDevice();
    await restoreFromBytes(device, readFileSync(paths.backup));

    expect((await readStores(device.stores)).userData).toEqual(expected.userData);
  });

  it('restores every file of the backup', async () => {
    const device = await createSqlDevice();
    await restoreFromBytes(device, readFileSync(paths.backup));

    const fileNames = expected.userData.records.flatMap(listRecordFileNames);
    const contents = await Promise.all(
      fileNames.map((name) => device.services.files.readBytes(name)),
    );
    expect(contents).toEqual(fileNames.map(createSampleFile));
  });
});
