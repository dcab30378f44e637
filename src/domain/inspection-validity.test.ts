import { ACCESS_METHODS, getMethod } from './catalogue';
import { calculateValidUntil, getInspectionState } from './inspection-validity';
import {
  buildInspection,
  buildInspectionDraft,
  buildJob,
  buildRecord,
} from '../../test/support/builders';
import { HOUR_MS, TEST_TIME } from '../../test/support/time-constants';

const SHIFT_MS = 12 * 60 * 60 * 1000;
const podium = getMethod(ACCESS_METHODS, 'podium_step');

describe('calculateValidUntil', () => {
  it.each([
    ['tower', '2027-01-09T09:42Z', '2027-01-16T09:42Z'],
    ['tower', '2027-03-24T09:00Z', '2027-03-31T09:00+01:00'],
    ['tower', '2027-10-27T09:00+01:00', '2027-11-03T09:00Z'],
    ['ladder', '2027-01-09T09:42Z', '2027-01-09T21:42Z'],
    ['step', '2027-01-09T18:00Z', '2027-01-10T06:00Z'],
    ['podium', '2027-03-27T20:00Z', '2027-03-28T09:00+01:00'],
    ['mewp', '2027-10-30T20:00+01:00', '2027-10-31T07:00Z'],
  ])('keeps a %s inspection of %s valid until %s', (equipmentClass, startedAt, expected) => {
    expect(calculateValidUntil(equipmentClass, Date.parse(startedAt))).toBe(Date.parse(expected));
  });
});

describe('getInspectionState', () => {
  it.each([
    ['Missing', []],
    ['Passed', ['Fail', 'Pass']],
    ['Failed', ['Pass', 'Fail']],
  ])('returns %s after the results %j', (expected, results) => {
    const record = buildRecord({
      inspections: results.map((result) => buildInspection({ result })),
    });
    expect(getInspectionState(record, podium, TEST_TIME)).toBe(expected);
  });

  it('returns Missing when only another method of the same class has passed', () => {
    const record = buildRecord({
      inspections: [buildInspection({ methodId: 'low_level_platform' })],
    });
    expect(getInspectionState(record, podium, TEST_TIME)).toBe('Missing');
  });

  it.each([
    ['Passed', 'Pass', SHIFT_MS - 1],
    ['Expired', 'Pass', SHIFT_MS],
    ['Passed', 'Pass', -HOUR_MS],
    ['Expired', 'Pass', -HOUR_MS - 1],
    ['Failed', 'Fail', SHIFT_MS],
  ])('returns %s for a %s after %p ms', (expected, result, elapsed_ms) => {
    const record = buildRecord({ inspections: [buildInspection({ result })] });
    expect(getInspectionState(record, podium, TEST_TIME + elapsed_ms)).toBe(expected);
  });

  it.each([
    ['Passed', 'tower_narrow', 'Pass', 6],
    ['HeightChanged', 'tower_narrow', 'Pass', 6.1],
    ['HeightChanged', 'tower_narrow', 'Pass', 5.9],
    ['Failed', 'tower_narrow', 'Fail', 4],
    ['Passed', 'scissor_electric', 'Pass', 8],
  ])(
    'returns %s for a %s %s at 6 m when height_m is %p',
    (expected, methodId, result, height_m) => {
      const record = buildRecord({
        job: buildJob({ height_m }),
        inspections: [buildInspection({ methodId, result, height_m: 6 })],
      });
      expect(getInspectionState(record, getMethod(ACCESS_METHODS, methodId), TEST_TIME)).toBe(
        expected,
      );
    },
  );

  it.each([
    ['Passed', 'Pass', 'revision-2'],
    ['FiguresChanged', 'Pass', 'revision-1'],
    ['FiguresChanged', 'Pass', null],
    ['Failed', 'Fail', 'revision-1'],
  ])(
    'returns %s under revision-2 for a %s of figuresRevisionId %p',
    (expected, result, figuresRevisionId) => {
      const record = buildRecord({ inspections: [buildInspection({ result, figuresRevisionId })] });
      expect(
        getInspectionState(record, { ...podium, figuresRevisionId: 'revision-2' }, TEST_TIME),
      ).toBe(expected);
    },
  );

  it.each([
    ['FailNotSubmitted', 'Fail'],
    ['Passed', 'Pass'],
  ])('returns %s after a Pass when a draft has a %s answer', (expected, value) => {
    const record = buildRecord({
      inspections: [buildInspection()],
      inspectionDrafts: [buildInspectionDraft({ values: { podium_gate: value } })],
    });
    expect(getInspectionState(record, podium, TEST_TIME)).toBe(expected);
  });
});
