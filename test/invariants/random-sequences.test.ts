import * as fc from 'fast-check';

import { RuleError } from '@/domain/rule-error';

import {
  assertFilesHaveRows,
  assertJobsQualify,
  assertRowsHaveFiles,
  assertTaggedJobsUnchanged,
  findRecord,
  listVoidedInspectionIds,
  takeSnapshot,
  type Snapshot,
} from './sequence-invariants';
import { createStepArbitrary, runStep, STEP_NAMES, type Step } from './sequence-steps';
import { expectStateToMatchStores } from './state-assertions';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { startAppStore } from '../support/app-store-driver';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import { buildJobInput } from '../support/builders';
import { runWithFault } from '../support/fault-injection';
import { createSqlDevice } from '../support/sql-device';

const MAX_STEP_COUNT = 120;

/** The lowest accepted mean count of each event per sequence: a vacuous run fails. */
const MIN_EVENT_RATES = {
  ...Object.fromEntries(STEP_NAMES.map((name) => [name, 0.2])),
  Ready: 2,
  Tagged: 1,
  Superseded: 0.25,
  DoNotUse: 0.1,
  JobTagged: 0.5,
  error: 1,
  kill: 1,
};

/** The statuses and re-inspection outcomes that a step produced. */
function listTransitions(before: Snapshot, after: Snapshot) {
  return after.records.flatMap(({ job, tag }) => {
    const previous = findRecord(before, job.id);
    const outcome = tag?.reinspectionOutcome?.result;
    return [
      ...(job.status !== previous?.job.status ? [job.status] : []),
      ...(outcome && outcome !== previous?.tag?.reinspectionOutcome?.result ? [outcome] : []),
    ];
  });
}

/** Asserts every invariant after every step. Resolves with the names of the events that occurred. */
async function runSequence(device: FakeDevice, steps: Step[]) {
  const events: string[] = [];
  const lostFileNames = new Set<string>();
  const voidedInspectionIds = new Set<string>();
  let app = await startAppStore(device);
  let snapshot = await takeSnapshot(device);

  for (const step of steps) {
    if (snapshot.records.length === 0) {
      await app.actions.createJob(buildJobInput());
      snapshot = await takeSnapshot(device);
    }
    const before = snapshot;

    const { error, failedOperation } = await runWithFault(device, step.fault, () =>
      runStep(app, step, before.records, lostFileNames),
    );
    const faultKind = failedOperation === null ? null : step.fault?.kind;
    if (faultKind) events.push(faultKind);
    else if (error === null) events.push(step.name);
    else if (error instanceof RuleError) events.push(error.code);
    else throw error;

    const isRestart = step.name === 'restart' || faultKind === 'kill';
    if (isRestart) {
      app = await startAppStore(device);
      await app.actions.recoverPhotoDraft();
    }

    snapshot = await takeSnapshot(device);
    listVoidedInspectionIds(before, snapshot).forEach((id) => voidedInspectionIds.add(id));
    assertJobsQualify(before, snapshot, voidedInspectionIds);
    assertTaggedJobsUnchanged(before, snapshot, lostFileNames);
    assertRowsHaveFiles(snapshot, lostFileNames);
    if (isRestart) assertFilesHaveRows(snapshot);
    await expectStateToMatchStores(app);
    events.push(...listTransitions(before, snapshot));
  }
  return events;
}

it.each([
  { storeName: 'memory', createSqlDevice: createFakeDevice, faultLevel: 'call', numRuns: 100 },
  { storeName: 'SQL', createSqlDevice: createSqlDevice, faultLevel: 'statement', numRuns: 15 },
] as const)(
  'keeps every invariant over $numRuns random sequences on the $storeName stores',
  async ({ createSqlDevice, faultLevel, numRuns }) => {
    const events: string[] = [];
    const stepsArbitrary = fc.array(createStepArbitrary(faultLevel), {
      maxLength: MAX_STEP_COUNT,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        events.push(...(await runSequence(await createSqlDevice(), steps)));
      }),
      { ...PROPERTY_OPTIONS, numRuns, unbiased: true, includeErrorInReport: true },
    );

    const rareEvents = Object.entries(MIN_EVENT_RATES)
      .map(([name, minRate]) => ({
        name,
        minRate,
        rate: events.filter((event) => event === name).length / numRuns,
      }))
      .filter(({ rate, minRate }) => rate < minRate);
    expect(rareEvents).toEqual([]);
  },
);
