import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceStores } from '@/lib/device/database';

import { createFakeSqliteConnection } from '../../../test/fakes/fake-sqlite-connection';
import { buildJob, buildRecord } from '../../../test/support/builders';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function mockNextConnection(bytes?: Uint8Array) {
  const fake = await createFakeSqliteConnection(bytes);
  jest.mocked(openDatabaseAsync).mockResolvedValueOnce(fake.connection);
  return fake;
}

it("stores a job through Drizzle's Expo driver", async () => {
  await mockNextConnection();
  const { jobStore } = await openDeviceStores();

  await jobStore.createJob({ job: buildJob() });

  expect(await jobStore.getJob('job-1')).toEqual(buildRecord());
});

it('finalizes every statement, including one that fails', async () => {
  const { countOpenStatements } = await mockNextConnection();
  const { jobStore } = await openDeviceStores();

  await jobStore.createJob({ job: buildJob() });
  await expect(jobStore.createJob({ job: buildJob() })).rejects.toThrow('UNIQUE');

  expect(countOpenStatements()).toBe(0);
});

it('closes a connection that fails to open, so that a retry gets a new one', async () => {
  const { connection } = await mockNextConnection(new Uint8Array(4096).fill(1));
  await mockNextConnection();

  await expect(openDeviceStores()).rejects.toThrow('file is not a database');

  expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  await expect(openDeviceStores()).resolves.toBeDefined();
});
