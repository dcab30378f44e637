import { ACCESS_METHODS, getMethod } from './catalogue';
import { stepPad, suggestPad } from './pad-choice';

describe('suggestPad', () => {
  it.each([
    [0, 'podium_step', 30],
    [200, 'tower_wide', 30],
    [700, 'boom_lift', 30],
    [900, 'scissor_rough_terrain', 2.5],
  ])('returns %p for %s over %p t/m²', (expected, methodId, allowable_tm2) => {
    expect(suggestPad(getMethod(ACCESS_METHODS, methodId), allowable_tm2)).toBe(expected);
  });

  it('returns recommendedPad_mm when only the peak load overloads pad_mm 0', () => {
    const method = { ...getMethod(ACCESS_METHODS, 'push_around_lift'), maxWheelLoad_kg: 350 };
    expect(suggestPad(method, 30)).toBe(200);
  });
});

describe('stepPad', () => {
  it.each([
    [0, 1, 100],
    [0, -1, 0],
    [100, -1, 0],
    [600, 1, 650],
    [600, -1, 550],
    [620, 1, 650],
    [620, -1, 600],
    [5000, 1, 5000],
  ])('steps %p in direction %p to %p', (pad_mm, direction, expected) => {
    expect(stepPad(pad_mm, direction)).toBe(expected);
  });
});
