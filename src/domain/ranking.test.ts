import * as fc from 'fast-check';

import { ACCESS_METHODS, getMethod, SURFACES } from './catalogue';
import { DUTIES } from './catalogue-types';
import { compareFlags } from './flags';
import { evaluateMethod, rankMethods } from './ranking';
import {
  hazardArbitrary,
  PROPERTY_OPTIONS,
  setDownArbitrary,
} from '../../test/support/arbitraries';
import { buildGroundCheck, buildInspection, buildJob } from '../../test/support/builders';

function rankJob(conditions, overrides = {}) {
  return rankMethods({
    job: buildJob(conditions),
    methods: ACCESS_METHODS,
    groundChecks: [],
    inspections: [],
    ...overrides,
  });
}

function getVerdict(methodId, conditions, overrides) {
  return rankJob(conditions, overrides).find((verdict) => verdict.methodId === methodId);
}

function matchVerdict(methodId, flag, score) {
  return expect.objectContaining({ methodId, flag, score: expect.closeTo(score, 1) });
}

describe('rankMethods for light painting outdoors on concrete', () => {
  it('ranks the podium, the low-level platform and the step ladder first at 2.8 m', () => {
    expect(rankJob({ height_m: 2.8 }).slice(0, 3)).toEqual([
      matchVerdict('podium_step', 'Go', 92),
      matchVerdict('low_level_platform', 'Go', 90.3),
      matchVerdict('step_ladder', 'Go', 89.5),
    ]);
  });

  it('returns Check and 39.0 for the boom at 2.8 m', () => {
    expect(rankJob({ height_m: 2.8 })).toContainEqual(matchVerdict('boom_lift', 'Check', 39));
  });

  it('returns NotSuitable for only the hop-up and the rough-terrain scissor at 2.8 m', () => {
    expect(rankJob({ height_m: 2.8 }).filter(({ flag }) => flag === 'NotSuitable')).toMatchObject([
      { methodId: 'hop_up' },
      { methodId: 'scissor_rough_terrain' },
    ]);
  });

  it('ranks five Check methods above seven NotSuitable ones at 9.0 m', () => {
    expect(rankJob({ height_m: 9 })).toEqual([
      matchVerdict('tower_narrow', 'Check', 91.3),
      matchVerdict('tower_wide', 'Check', 80.1),
      matchVerdict('scissor_electric', 'Check', 74.6),
      matchVerdict('scissor_rough_terrain', 'Check', 65),
      matchVerdict('boom_lift', 'Check', 47.9),
      ...Array(7).fill(expect.objectContaining({ flag: 'NotSuitable' })),
    ]);
  });

  it.each([
    ['combination_ladder', false],
    ['tower_narrow', true],
  ])('ranks %s first at 5.5 m when isLongDuration is %p', (expectedId, isLongDuration) => {
    expect(rankJob({ height_m: 5.5, isLongDuration })[0].methodId).toBe(expectedId);
  });

  it.each([[['first', 'second']], [['second', 'first']]])(
    'keeps the order %j when the exact scores are equal',
    (methodIds) => {
      // The penalties are 64/3 and 40/3 + 8. As floats, the scores differ in the last digit.
      const figures = { first: { maxHeight_m: 6 }, second: { maxHeight_m: 4.2, selfMass_kg: 378 } };
      const podium = getMethod(ACCESS_METHODS, 'podium_step');
      const methods = methodIds.map((id) => ({ ...podium, ...figures[id], id }));
      expect(rankJob({ height_m: 2.8 }, { methods })).toEqual(
        methodIds.map((id) => matchVerdict(id, 'Go', 78.7)),
      );
    },
  );
});

describe('the verdict of a method', () => {
  it('has a reason when the flag is Go', () => {
    expect(getVerdict('podium_step')).toMatchObject({
      flag: 'Go',
      reasons: ['Reaches 3.5 m, with guardrails'],
      excluded: false,
    });
  });

  it.each([
    ['exclusion', 'NotSuitable', 'podium_step', { hazards: ['slope'] }],
    ['hazard', 'Check', 'podium_step', { hazards: ['public_area'] }],
    ['height', 'NotSuitable', 'podium_step', { height_m: 3.6 }],
    ['height', 'NotSuitable', 'podium_step', { height_m: 1.4 }],
    ['height', 'Check', 'podium_step', { height_m: 3.2 }],
    ['duty', 'NotSuitable', 'podium_step', { duty: 'Heavy' }],
    ['task', 'Check', 'podium_step', { taskKind: 'HeavyFixing' }],
    ['duration', 'Check', 'step_ladder', { isLongDuration: true }],
    ['environment', 'Check', 'push_around_lift', { isIndoors: false }],
    ['tower', 'Check', 'tower_narrow', { height_m: 6 }],
    ['ground', 'Check', 'podium_step', { surfaceId: 'turf' }],
  ])('applies the %s rule as %s to %s with %j', (rule, flag, methodId, conditions) => {
    expect(getVerdict(methodId, conditions)).toMatchObject({
      flag,
      findings: [{ rule }],
      excluded: rule === 'exclusion',
    });
  });

  it('lists every reason, worst first', () => {
    const conditions = { duty: 'Medium', taskKind: 'HeavyFixing', hazards: ['public_area'] };
    expect(getVerdict('step_ladder', conditions).reasons).toEqual([
      'Light duty only',
      'Public area: fence off the ground below',
      'Not meant for heavy fixing',
    ]);
  });

  it.each([
    ['Check', []],
    ['Check', [550]],
    ['Go', [0, 700]],
    ['NotSuitable', [700, 0]],
  ])('is %s for the boom after the pads %j', (expected, padSizes_mm) => {
    const groundChecks = padSizes_mm.map((chosenPad_mm) =>
      buildGroundCheck({ methodId: 'boom_lift', chosenPad_mm }),
    );
    expect(getVerdict('boom_lift', { height_m: 15 }, { groundChecks }).flag).toBe(expected);
  });

  it.each([{ surfaceId: 'turf' }, { hazards: ['soft_ground'] }])(
    'recomputes a stored Go ground check after the change %j',
    (conditions) => {
      const groundChecks = [
        buildGroundCheck({ methodId: 'step_ladder', chosenPad_mm: 0, result: 'Go' }),
      ];
      expect(getVerdict('step_ladder', conditions, { groundChecks }).flag).toBe('NotSuitable');
    },
  );

  it.each([
    ['NotSuitable', ['Pass', 'Fail']],
    ['Go', ['Fail', 'Pass']],
  ])('is %s after the inspections %j', (expected, results) => {
    const inspections = results.map((result) => buildInspection({ result }));
    expect(getVerdict('podium_step', {}, { inspections }).flag).toBe(expected);
  });

  it('is NotSuitable for a tower that failed at another height', () => {
    const inspections = [
      buildInspection({ methodId: 'tower_narrow', height_m: 8, result: 'Fail' }),
    ];
    expect(getVerdict('tower_narrow', { height_m: 4 }, { inspections }).flag).toBe('NotSuitable');
  });

  it('ignores the records of other methods', () => {
    const records = {
      groundChecks: [buildGroundCheck({ methodId: 'low_level_platform', chosenPad_mm: 2000 })],
      inspections: [buildInspection({ methodId: 'low_level_platform', result: 'Fail' })],
    };
    expect(getVerdict('podium_step', {}, records).flag).toBe('Go');
  });
});

describe('flag monotonicity', () => {
  /** `changes` must be in ascending order of severity. */
  function expectNoImprovement({ method, job, chosenPad_mm }, changes) {
    const groundChecks =
      chosenPad_mm === null ? [] : [buildGroundCheck({ methodId: method.id, chosenPad_mm })];
    const flags = changes.map(
      (change) =>
        evaluateMethod(method, { job: { ...job, ...change }, groundChecks, inspections: [] }).flag,
    );
    expect(flags).toEqual([...flags].sort(compareFlags));
  }

  it('holds for a further hazard', () => {
    const property = fc.property(setDownArbitrary, hazardArbitrary, (setDown, hazard) => {
      const { hazards } = setDown.job;
      expectNoImprovement(setDown, [{ hazards }, { hazards: [...new Set([...hazards, hazard])] }]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['a heavier duty', DUTIES.map((duty) => ({ duty }))],
    ['a weaker surface', SURFACES.map(({ id }) => ({ surfaceId: id }))],
    ['a longer duration', [{ isLongDuration: false }, { isLongDuration: true }]],
    ['an unlocked door', [{ isDoorLocked: true }, { isDoorLocked: false }]],
  ])('holds for %s', (_name, changes) => {
    const property = fc.property(setDownArbitrary, (setDown) =>
      expectNoImprovement(setDown, changes),
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
