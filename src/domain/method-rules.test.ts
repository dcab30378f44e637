import { ACCESS_METHODS, getMethod } from './catalogue';
import {
  checkDuration,
  checkDuty,
  checkEnvironment,
  checkHeightLimit,
  checkIndoorOnly,
  checkInspection,
  checkInspectionDraft,
  checkMinimumHeight,
  checkTask,
  checkTowerRatio,
  describeSuitability,
} from './method-rules';
import { buildInspection, buildInspectionDraft, buildJob } from '../../test/support/builders';

/** Returns the finding as "flag: reason", or null. */
function applyRule(rule, methodId, conditions, figures = {}) {
  const finding = rule(
    { ...getMethod(ACCESS_METHODS, methodId), ...figures },
    buildJob(conditions),
  );
  return finding && `${finding.flag}: ${finding.reason}`;
}

describe('checkHeightLimit', () => {
  it.each([
    ['step_ladder', { height_m: 3.4 }, null],
    ['step_ladder', { height_m: 3.5 }, 'Check: Close to its 3.8 m limit'],
    ['step_ladder', { height_m: 3.8 }, 'Check: Close to its 3.8 m limit'],
    ['step_ladder', { height_m: 3.9 }, 'NotSuitable: Only reaches 3.8 m'],
    ['scissor_electric', { height_m: 9 }, 'Check: Close to its 9.1 m outdoor limit'],
    ['scissor_electric', { height_m: 9.2 }, 'NotSuitable: Only reaches 9.1 m outdoors'],
    ['scissor_electric', { height_m: 9.2, isIndoors: true }, null],
    ['scissor_electric', { height_m: 11.7, isIndoors: true }, 'NotSuitable: Only reaches 11.6 m'],
  ])('evaluates %s with %j as %p', (methodId, conditions, expected) => {
    expect(applyRule(checkHeightLimit, methodId, conditions)).toBe(expected);
  });

  it.each([
    [11.6, 13, null],
    [11.7, 13, 'Check: Close to its 13.0 m limit'],
    [7.8, 7.79, 'NotSuitable: Only reaches 7.79 m'],
  ])('evaluates height_m %p against maxHeight_m %p as %p', (height_m, maxHeight_m, expected) => {
    expect(applyRule(checkHeightLimit, 'boom_lift', { height_m }, { maxHeight_m })).toBe(expected);
  });
});

describe('checkMinimumHeight', () => {
  it.each([
    [3, null],
    [2.9, 'NotSuitable: Too tall: starts at 3.5 m'],
  ])('evaluates height_m %p against minHeight_m 3.5 as %p', (height_m, expected) => {
    expect(applyRule(checkMinimumHeight, 'scissor_rough_terrain', { height_m })).toBe(expected);
  });
});

describe('checkIndoorOnly', () => {
  it.each([
    [0, false, 'NotSuitable: Indoors only'],
    [0, true, null],
    [null, false, null],
  ])(
    'evaluates maxOutdoorHeight_m %p with isIndoors %p as %p',
    (maxOutdoorHeight_m, isIndoors, expected) => {
      expect(
        applyRule(checkIndoorOnly, 'scissor_electric', { isIndoors }, { maxOutdoorHeight_m }),
      ).toBe(expected);
    },
  );
});

describe('checkDuty', () => {
  it.each([
    ['step_ladder', 'Light', null],
    ['step_ladder', 'Medium', 'NotSuitable: Light duty only'],
    ['step_ladder', 'Heavy', 'NotSuitable: Light duty only'],
    ['podium_step', 'Light', null],
    ['podium_step', 'Medium', null],
    ['podium_step', 'Heavy', 'NotSuitable: Medium duty at most'],
    ['tower_wide', 'Heavy', null],
  ])('evaluates %s with duty %s as %p', (methodId, duty, expected) => {
    expect(applyRule(checkDuty, methodId, { duty })).toBe(expected);
  });
});

describe('checkTask', () => {
  it.each([
    ['podium_step', 'Check: Not meant for heavy fixing'],
    ['low_level_platform', null],
  ])('evaluates %s with HeavyFixing as %p', (methodId, expected) => {
    expect(applyRule(checkTask, methodId, { taskKind: 'HeavyFixing' })).toBe(expected);
  });
});

describe('checkDuration', () => {
  it.each([
    ['leaning_ladder', true, 'Check: No guardrails: 30 minutes at most'],
    ['hop_up', true, 'Check: No guardrails: 30 minutes at most'],
    ['leaning_ladder', false, null],
    ['podium_step', true, null],
  ])('evaluates %s with isLongDuration %p as %p', (methodId, isLongDuration, expected) => {
    expect(applyRule(checkDuration, methodId, { isLongDuration })).toBe(expected);
  });
});

describe('checkEnvironment', () => {
  it.each([
    ['push_around_lift', false, 'Check: Outdoor-rated model only'],
    ['push_around_lift', true, null],
    ['boom_lift', true, 'Check: Fumes: electric model only'],
    ['boom_lift', false, null],
    ['scissor_electric', true, null],
    ['scissor_electric', false, null],
  ])('evaluates %s with isIndoors %p as %p', (methodId, isIndoors, expected) => {
    expect(applyRule(checkEnvironment, methodId, { isIndoors })).toBe(expected);
  });
});

describe('checkTowerRatio', () => {
  it.each([
    ['tower_narrow', { height_m: 4.5 }, null],
    ['tower_narrow', { height_m: 4.6 }, 'Check: outriggers required'],
    ['tower_narrow', { height_m: 4.9, isIndoors: true }, null],
    ['tower_narrow', { height_m: 5, isIndoors: true }, 'Check: outriggers required'],
    ['tower_wide', { height_m: 6.3 }, null],
    ['tower_wide', { height_m: 6.4 }, 'Check: outriggers required'],
    ['scissor_electric', { height_m: 9 }, null],
  ])('evaluates %s with %j as %p', (methodId, conditions, expected) => {
    expect(applyRule(checkTowerRatio, methodId, conditions)).toBe(expected);
  });
});

describe('checkInspection', () => {
  it('returns NotSuitable for a Fail', () => {
    expect(checkInspection(buildInspection({ result: 'Fail' }))).toMatchObject({
      flag: 'NotSuitable',
      reason: 'Failed inspection: do not use',
    });
  });

  it.each([
    ['a Pass', buildInspection()],
    ['no inspection', null],
  ])('returns null for %s', (_name, inspection) => {
    expect(checkInspection(inspection)).toBeNull();
  });
});

describe('checkInspectionDraft', () => {
  it('returns NotSuitable when one answer is Fail', () => {
    const draft = buildInspectionDraft({ values: { first: 'Pass', second: 'Fail' } });

    expect(checkInspectionDraft(draft)?.flag).toBe('NotSuitable');
  });

  it('returns null when no answer is Fail', () => {
    const draft = buildInspectionDraft({ values: { first: 'Pass', second: 'NA' } });

    expect(checkInspectionDraft(draft)).toBeNull();
  });
});

describe('describeSuitability', () => {
  it.each([
    ['podium_step', 'Go: Reaches 3.5 m, with guardrails'],
    ['step_ladder', 'Go: Reaches 3.8 m, for up to 30 minutes'],
    ['scissor_electric', 'Go: Reaches 9.1 m, with guardrails'],
  ])('describes %s outdoors as %p', (methodId, expected) => {
    expect(applyRule(describeSuitability, methodId, { isIndoors: false })).toBe(expected);
  });
});

describe('height limits against exact rational arithmetic', () => {
  const tower = getMethod(ACCESS_METHODS, 'tower_narrow');

  /** Tries every valid height with every figure in `range_cm`, both as BigInt centimetres. */
  function listMismatches(range_cm, getActualFlag, getExactFlag) {
    const mismatches = [];
    for (let figure_cm = range_cm.min; figure_cm <= range_cm.max; figure_cm += range_cm.step) {
      for (let height_cm = 50n; height_cm <= 3000n; height_cm += 10n) {
        const lengths_m = [Number(height_cm) / 100, Number(figure_cm) / 100];
        if (getActualFlag(...lengths_m) !== getExactFlag(height_cm, figure_cm))
          mismatches.push(lengths_m);
      }
    }
    return mismatches;
  }

  it('agrees with checkHeightLimit', () => {
    const mismatches = listMismatches(
      { min: 200n, max: 3000n, step: 20n },
      (height_m, maxHeight_m) =>
        checkHeightLimit({ ...tower, maxHeight_m }, { height_m, isIndoors: true })?.flag ?? 'Go',
      (height_cm, limit_cm) => {
        if (height_cm > limit_cm) return 'NotSuitable';
        return 10n * height_cm >= 9n * limit_cm ? 'Check' : 'Go';
      },
    );
    expect(mismatches).toEqual([]);
  });

  it.each([
    [false, 30],
    [true, 35],
  ])('agrees with checkTowerRatio when isIndoors is %p', (isIndoors, ratioLimitTenths) => {
    const mismatches = listMismatches(
      { min: 60n, max: 200n, step: 5n },
      (height_m, w) =>
        checkTowerRatio({ ...tower, footprint_m: { w, d: 3 } }, { height_m, isIndoors })?.flag ??
        'Go',
      (height_cm, width_cm) =>
        10n * (height_cm - 200n) > BigInt(ratioLimitTenths) * width_cm ? 'Check' : 'Go',
    );
    expect(mismatches).toEqual([]);
  });
});
