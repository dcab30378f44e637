import { FILE_FLOWS, READ_ONLY_ACTION_NAMES, SAVING_FLOWS, type SavingFlow } from './saving-flows';
import { expectStateToMatchStores } from './state-assertions';
import { startAppStore } from '../support/app-store-driver';
import { runWithFault } from '../support/fault-injection';
import { createSampleDevice, createSqlDevice, type SqlDevice } from '../support/sql-device';

let sampleDevice: SqlDevice;
let sampleDatabaseBytes: Uint8Array;

beforeAll(async () => {
  sampleDevice = await createSampleDevice();
  await startAppStore(sampleDevice);
  sampleDatabaseBytes = sampleDevice.sqlite.export();
});

function listTableNames({ sqlite }: SqlDevice) {
  return sqlite.exec("select name from sqlite_master where type = 'table'")[0]!.values.flat();
}

/** Every row and file, read without the code under test. */
function dumpStorage(device: SqlDevice) {
  const rows = listTableNames(device).flatMap((tableName) =>
    (device.sqlite.exec(`select * from ${tableName}`)[0]?.values ?? []).map(
      (values) => `${tableName} ${JSON.stringify(values)}`,
    ),
  );
  const files = [...device.fileContents].map(([name, bytes]) => `${name} ${bytes.length} bytes`);
  return { rows: rows.sort(), files: files.sort() };
}

async function restartAndDump(device: SqlDevice) {
  await startAppStore(device);
  const storage = dumpStorage(device);
  device.sqlite.close();
  return storage;
}

async function prepareFlow(flow: SavingFlow) {
  const device = await createSqlDevice(sampleDatabaseBytes);
  sampleDevice.fileContents.forEach((bytes, fileName) => device.fileContents.set(fileName, bytes));
  const app = await startAppStore(device);
  return { app, device, runAction: await flow.prepareCall(app) };
}

/** Every write then needs a page past `max_page_count`, so SQLite raises its own SQLITE_FULL. */
function fillDatabase(device: SqlDevice) {
  const tableNames = listTableNames(device);
  device.sqlite.run('create table padding (bytes blob)');
  for (const tableName of tableNames) {
    for (const event of ['insert', 'update', 'delete']) {
      device.sqlite.run(`create trigger pad_${event}_${tableName} after ${event} on ${tableName}
        begin insert into padding values (zeroblob(1000000)); end`);
    }
  }
  device.sqlite.run('pragma max_page_count = 1');
}

it('has a flow for every action that writes', async () => {
  const { actions } = await startAppStore();
  const testedNames = SAVING_FLOWS.map(({ actionName }) => actionName);

  expect(new Set([...testedNames, ...READ_ONLY_ACTION_NAMES])).toEqual(
    new Set(Object.keys(actions)),
  );
});

describe.each(SAVING_FLOWS)('$title', (flow) => {
  let storageBefore: ReturnType<typeof dumpStorage>;
  let storageAfter: ReturnType<typeof dumpStorage>;

  beforeAll(async () => {
    const { device, runAction } = await prepareFlow(flow);
    storageBefore = dumpStorage(device);
    await runAction();
    storageAfter = await restartAndDump(device);
  });

  it('completes its change without a restart when nothing fails', async () => {
    const { app, device, runAction } = await prepareFlow(flow);

    await runAction();

    expect(storageAfter).not.toEqual(storageBefore);
    expect(dumpStorage(device)).toEqual(storageAfter);
    await expectStateToMatchStores(app);
  });

  it.each([
    ['error', 'call'],
    ['kill', 'call'],
    ['error', 'statement'],
    ['kill', 'statement'],
  ] as const)(
    'stores all if it resolves and nothing if it rejects: %s at each %s',
    async (kind, level) => {
      expect.hasAssertions();
      for (let index = 0; ; index++) {
        const { app, device, runAction } = await prepareFlow(flow);

        const { error, failedOperation } = await runWithFault(
          device,
          { kind, level, index },
          runAction,
        );
        if (failedOperation === null) break;

        if (kind === 'error') await expectStateToMatchStores(app);
        expect({ failedOperation, ...(await restartAndDump(device)) }).toEqual({
          failedOperation,
          ...(error === null ? storageAfter : storageBefore),
        });
      }
    },
  );

  it('rejects and stores nothing when the database is full', async () => {
    const { app, device, runAction } = await prepareFlow(flow);
    fillDatabase(device);

    await expect(runAction()).rejects.toThrow();

    await expectStateToMatchStores(app);
    expect(await restartAndDump(device)).toEqual(storageBefore);
  });
});

describe.each(FILE_FLOWS)('$title', (flow) => {
  it.each([
    { condition: 'a copy is empty', byteCount: 0, error: null },
    { condition: 'the disk fills during a copy', byteCount: 3, error: new Error('ENOSPC') },
  ])('rejects and stores nothing when $condition', async ({ byteCount, error }) => {
    const { device, runAction } = await prepareFlow(flow);
    const storageBefore = dumpStorage(device);
    const { files } = device.services;
    files.writeBytes = async (fileName) => {
      device.fileContents.set(fileName, new Uint8Array(byteCount));
      if (error) throw error;
    };
    files.importFile = (_sourceUri, fileName) => files.writeBytes(fileName, new Uint8Array());

    await expect(runAction()).rejects.toThrow();

    expect(dumpStorage(device)).toEqual(storageBefore);
    expect(device.libraryUris).toEqual([]);
  });
});
