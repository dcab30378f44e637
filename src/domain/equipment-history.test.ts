import { findUnresolvedFailure } from './equipment-history';
import { buildInspection, buildRecord, buildTag } from '../../test/support/builders';
import { TEST_TIME } from '../../test/support/time-constants';

const PODIUM = { methodId: 'podium_step', equipmentId: 'POD-1' } as const;

function buildInspectedRecord(overrides) {
  return buildRecord({ inspections: [buildInspection({ ...PODIUM, ...overrides })] });
}

it.each(['POD-1', 'pod1', ' Pod 1 '])(
  'finds the Fail of POD-1 for equipmentId %j',
  (equipmentId) => {
    const records = [buildInspectedRecord({ result: 'Fail' })];
    expect(findUnresolvedFailure(records, { ...PODIUM, equipmentId })).toMatchObject({
      recordedAt: TEST_TIME,
      failedAnswers: [{ value: 'Fail' }],
    });
  },
);

it('returns null when a later inspection on any job passed', () => {
  const records = [
    buildInspectedRecord({ result: 'Fail' }),
    buildInspectedRecord({ startedAt: TEST_TIME + 1 }),
  ];
  expect(findUnresolvedFailure(records, PODIUM)).toBeNull();
});

it.each([{ equipmentId: 'POD-10' }, { methodId: 'hop_up' }])(
  'ignores a Fail with %j',
  (overrides) => {
    expect(
      findUnresolvedFailure([buildInspectedRecord({ ...overrides, result: 'Fail' })], PODIUM),
    ).toBeNull();
  },
);

it('does not match two empty IDs', () => {
  const records = [buildInspectedRecord({ equipmentId: '', result: 'Fail' })];
  expect(findUnresolvedFailure(records, { ...PODIUM, equipmentId: '' })).toBeNull();
});

it('finds a failed re-inspection whose own job was deleted', () => {
  const record = buildInspectedRecord({});
  const tag = buildTag({
    setDownSnapshot: { ...buildTag().setDownSnapshot, inspection: record.inspections[0] },
    reinspectionOutcome: {
      result: 'DoNotUse',
      recordedAt: TEST_TIME + 1,
      failedAnswers: buildInspection({ result: 'Fail' }).answers.slice(0, 1),
    },
  });
  expect(findUnresolvedFailure([{ ...record, tag }], PODIUM)?.recordedAt).toBe(TEST_TIME + 1);
});
