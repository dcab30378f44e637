import { ACCESS_METHODS } from './catalogue';
import { demoteIfUnqualified, evaluateStatus, listReadinessBlockers } from './job-status';
import { resolveMethods } from './own-equipment';
import {
  buildGroundCheck,
  buildInspection,
  buildJob,
  buildRecord,
} from '../../test/support/builders';
import { TEST_TIME } from '../../test/support/time-constants';

const SHIFT_MS = 12 * 60 * 60 * 1000;
const context = { methods: ACCESS_METHODS, now: TEST_TIME };

/** The defaults qualify for Ready. Inspections are at 2.8 m. */
function buildChosenRecord({
  methodId = 'podium_step',
  results = ['Pass'],
  padSizes_mm = [],
  ...jobFields
} = {}) {
  return buildRecord({
    job: buildJob({ chosenMethodId: methodId, ...jobFields }),
    inspections: results.map((result) => buildInspection({ methodId, result })),
    groundChecks: padSizes_mm.map((chosenPad_mm) => buildGroundCheck({ methodId, chosenPad_mm })),
  });
}

describe('listReadinessBlockers', () => {
  it.each([
    [[], 'a Go method with a Pass', {}],
    [[], 'a Check method with a Pass', { hazards: ['public_area'] }],
    [[], 'a Pass after a Fail', { results: ['Fail', 'Pass'] }],
    [[], 'pad_mm 0 at 95% with no ground check', { surfaceId: 'firm_clay' }],
    [[], 'a boom on a Check pad', { methodId: 'boom_lift', padSizes_mm: [550] }],
    [['NoMethod'], 'no chosen method', { chosenMethodId: null }],
    [['MethodNotSuitable'], 'a height above the limit', { height_m: 3.6 }],
    [['MethodNotSuitable'], 'an excluded method', { hazards: ['slope'] }],
    [
      ['MethodNotSuitable'],
      'ground below minBearing_tm2',
      { surfaceId: 'trench_edge', padSizes_mm: [600] },
    ],
    [['PadsNeeded'], 'a method that awaits pads', { methodId: 'boom_lift' }],
    [
      ['PadsNeeded'],
      'an overloaded latest pad',
      { methodId: 'boom_lift', padSizes_mm: [700, 450] },
    ],
    [
      ['PadsNeeded'],
      'a pad chosen for a stronger surface',
      { methodId: 'boom_lift', padSizes_mm: [700], surfaceId: 'paving' },
    ],
    [['InspectionMissing'], 'no inspection', { results: [] }],
    [['InspectionMissing'], 'a Pass of another method', { chosenMethodId: 'step_ladder' }],
    [['InspectionFailed'], 'a Fail after a Pass', { results: ['Pass', 'Fail'] }],
    [
      ['InspectionHeightChanged'],
      'a tower Pass at another height',
      { methodId: 'tower_narrow', height_m: 4 },
    ],
    [
      ['PadsNeeded', 'InspectionMissing'],
      'a boom with no records',
      { methodId: 'boom_lift', results: [] },
    ],
  ])('returns %j for %s', (expected, _name, options) => {
    expect(listReadinessBlockers(buildChosenRecord(options), context)).toEqual(expected);
  });

  it('returns InspectionExpired 12 hours after the first answer', () => {
    expect(
      listReadinessBlockers(buildChosenRecord(), { ...context, now: TEST_TIME + SHIFT_MS }),
    ).toEqual(['InspectionExpired']);
  });

  it.each([
    [['InspectionFiguresChanged'], 'podium_step'],
    [[], 'boom_lift'],
  ])('returns %j for the podium after the figures of %s change', (expected, methodId) => {
    const methods = resolveMethods([{ methodId, revisionId: 'revision-1', equipment: null }]);
    expect(listReadinessBlockers(buildChosenRecord(), { ...context, methods })).toEqual(expected);
  });
});

describe('evaluateStatus', () => {
  it.each([
    ['Draft', 'Pass', 'Ready'],
    ['Draft', 'Fail', 'Draft'],
    ['Ready', 'Pass', 'Ready'],
    ['Ready', 'Fail', 'Draft'],
    ['Tagged', 'Pass', 'Tagged'],
    ['Tagged', 'Fail', 'Tagged'],
  ])('evaluates a %s job with a %s as %s', (status, result, expected) => {
    expect(evaluateStatus(buildChosenRecord({ status, results: [result] }), context).status).toBe(
      expected,
    );
  });
});

describe('demoteIfUnqualified', () => {
  it.each([
    ['Draft', 'Pass', 'Draft'],
    ['Ready', 'Pass', 'Ready'],
    ['Ready', 'Fail', 'Draft'],
    ['Tagged', 'Fail', 'Tagged'],
  ])('evaluates a %s job with a %s as %s', (status, result, expected) => {
    expect(
      demoteIfUnqualified(buildChosenRecord({ status, results: [result] }), context).status,
    ).toBe(expected);
  });
});
