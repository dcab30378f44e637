import { ACCESS_METHODS, getMethod } from './catalogue';
import { calculateScore } from './score';
import { buildJob } from '../../test/support/builders';

/** The defaults incur no penalty: the wide tower at its 10 m outdoor limit. */
function calculateTowerScore({
  height_m = 10,
  isIndoors = false,
  utilisation_pct = 0,
  isAwaitingPads = false,
  rules = [],
}) {
  return calculateScore({
    method: getMethod(ACCESS_METHODS, 'tower_wide'),
    job: buildJob({ height_m, isIndoors }),
    ground: { bearing: { utilisation_pct }, isAwaitingPads },
    findings: rules.map((rule) => ({ rule })),
  });
}

describe('calculateScore', () => {
  it.each([
    [100, { height_m: 10 }],
    [80, { height_m: 5 }],
    [80, { height_m: 20 }],
    [70, { height_m: 3.5, isIndoors: true }],
    [100, { utilisation_pct: 50 }],
    [85, { utilisation_pct: 80 }],
    [50, { utilisation_pct: 150 }],
    [0, { utilisation_pct: 6016.5 }],
    [75, { utilisation_pct: 6016.5, isAwaitingPads: true }],
    [70, { rules: ['task'] }],
    [60, { rules: ['duration'] }],
    [100, { rules: ['exclusion', 'hazard', 'duty', 'environment', 'tower', 'inspection'] }],
    [5, { height_m: 5, utilisation_pct: 60, rules: ['task', 'duration'] }],
  ])('returns %p for %j', (expected, conditions) => {
    expect(calculateTowerScore(conditions)).toBeCloseTo(expected, 9);
  });
});
