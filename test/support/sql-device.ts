import { migrateDatabase } from '@/db/migrate-database';
import { openSqlStores } from '@/db/open-sql-stores';

import { createSqlJsDatabase } from './sql-js';
import { createFakeDevice } from '../fakes/fake-device';
import { saveSampleData } from '../fixtures/sample-data';

export type SqlDevice = Awaited<ReturnType<typeof createSqlDevice>>;

/** A fake device with the SQL stores, empty or opened from `databaseBytes`. */
export async function createSqlDevice(databaseBytes?: Uint8Array) {
  const { sqlite, database } = await createSqlJsDatabase(databaseBytes);
  const device = createFakeDevice(await openSqlStores(database));

  device.services.openStores = async () => {
    // Discards the open transaction of a killed process. The savepoint opens one if there is none.
    sqlite.run('savepoint restart; rollback');
    await migrateDatabase(database);
    return device.stores;
  };
  return Object.assign(device, { sqlite });
}

export async function createSampleDevice() {
  const device = await createSqlDevice();
  await saveSampleData(device);
  return device;
}
