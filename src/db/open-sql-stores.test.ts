import { openSqlStores } from './open-sql-stores';
import { buildJob } from '../../test/support/builders';
import { createSqlJsDatabase } from '../../test/support/sql-js';

async function createPopulatedDatabase() {
  const { sqlite, database } = await createSqlJsDatabase();
  const stores = await openSqlStores(database);
  await stores.jobStore.createJob({ job: buildJob() });
  return { sqlite, database, stores };
}

it('keeps the active job across a restart', async () => {
  const { sqlite } = await createPopulatedDatabase();

  const { database } = await createSqlJsDatabase(sqlite.export());
  const { settingsStore } = await openSqlStores(database);

  expect(await settingsStore.getActiveJobId()).toBe('job-1');
});

it('rejects a database with a newer schema and leaves it unchanged', async () => {
  const { sqlite, database } = await createPopulatedDatabase();
  sqlite.run('update __drizzle_migrations set created_at = created_at + 1');
  const expected = sqlite.export();

  await expect(openSqlStores(database)).rejects.toThrow('Schema version must be at most');
  expect(Buffer.compare(sqlite.export(), expected)).toBe(0);
});

it('rolls back a migration that fails', async () => {
  const { sqlite, database } = await createSqlJsDatabase();
  sqlite.run('create table tags (id text)');

  await expect(openSqlStores(database)).rejects.toThrow('CREATE TABLE `tags`');
  expect(sqlite.exec("select name from sqlite_master where name = 'jobs'")).toEqual([]);
});

it('accepts writes again after one fails on a full disk', async () => {
  const { sqlite, stores } = await createPopulatedDatabase();
  const largeJob = buildJob({ id: 'large', siteAddress: 'x'.repeat(50_000) });
  sqlite.run('pragma max_page_count = 1');

  await expect(stores.jobStore.createJob({ job: largeJob })).rejects.toThrow();
  await stores.jobStore.saveJob(buildJob({ id: 'job-2' }));

  expect(await stores.bulkStore.listJobIds()).toEqual(['job-1', 'job-2']);
});
