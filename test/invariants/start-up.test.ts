import { expectStateToMatchStores } from './state-assertions';
import { startAppStore } from '../support/app-store-driver';
import { readDevice } from '../support/backup-driver';
import {
  buildGroundCheck,
  buildInspection,
  buildJob,
  buildPhoto,
  buildRecord,
  buildTag,
} from '../support/builders';
import { runWithFault } from '../support/fault-injection';
import { createSampleDevice, createSqlDevice } from '../support/sql-device';

function buildPopulatedRecord(jobId: string) {
  return buildRecord({
    job: buildJob({ id: jobId, chosenMethodId: 'podium_step', status: 'Tagged' }),
    groundChecks: [buildGroundCheck({ id: `${jobId}-ground-check`, jobId })],
    inspections: [buildInspection({ id: `${jobId}-inspection`, jobId })],
    photos: [buildPhoto({ id: `${jobId}-photo`, jobId })],
    tag: buildTag({ id: `${jobId}-tag`, jobId }),
  });
}

async function traceStartUp(jobCount: number) {
  const device = await createSqlDevice();
  const { sqlite, stores } = device;
  const records = Array.from({ length: jobCount }, (_, index) =>
    buildPopulatedRecord(`job-${index}`),
  );
  await stores.bulkStore.saveRecords({
    records,
    equipmentRecords: [],
    settings: {},
    writtenFileNames: [],
  });
  await stores.settingsStore.saveActiveJobId('job-7');

  const step = jest.spyOn(Object.getPrototypeOf(sqlite.prepare('select 1')), 'step');
  const prepare = jest.spyOn(sqlite, 'prepare');
  const { actions } = await startAppStore(device);
  await actions.recoverPhotoDraft();
  const rowCount = step.mock.results.filter(({ value }) => value === true).length;
  const statements = prepare.mock.calls.map(([source]) => source);
  jest.restoreAllMocks();

  const planSteps = statements
    .filter((source) => /^select/i.test(source))
    .flatMap((source) => sqlite.exec(`explain query plan ${source}`)[0]?.values ?? [])
    .map((row) => String(row[3]));
  return { rowCount, planSteps };
}

it('reads the same number of rows with 500 jobs as with 50', async () => {
  const { rowCount } = await traceStartUp(50);

  expect(rowCount).toBeGreaterThan(0);
  expect((await traceStartUp(500)).rowCount).toBe(rowCount);
});

it('scans no table that grows with the job count', async () => {
  const { planSteps } = await traceStartUp(50);

  expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH jobs/));
  expect(planSteps).not.toContainEqual(
    expect.stringMatching(/^SCAN (job|ground_checks|inspection|photos|tags)/),
  );
});

it.each([
  ['error', 'call'],
  ['kill', 'call'],
  ['error', 'statement'],
  ['kill', 'statement'],
] as const)('loses nothing when start-up is retried: %s at each %s', async (kind, level) => {
  expect.hasAssertions();
  const referenceDevice = await createSampleDevice();
  await startAppStore(referenceDevice);
  const expectedContent = JSON.stringify(await readDevice(referenceDevice));

  for (let index = 0; ; index++) {
    const device = await createSampleDevice();
    const { failedOperation } = await runWithFault(device, { kind, level, index }, () =>
      startAppStore(device),
    );
    if (failedOperation === null) break;

    await expectStateToMatchStores(await startAppStore(device));
    expect(JSON.stringify(await readDevice(device))).toBe(expectedContent);
  }
});
