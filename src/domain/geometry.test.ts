import { ACCESS_METHODS, getMethod } from './catalogue';
import { formatMetres } from './format';
import {
  calculatePlatformHeight,
  calculateStandoff,
  calculateTowerRatio,
  getHeightLimit,
  isReachableFromGround,
} from './geometry';

const podium = getMethod(ACCESS_METHODS, 'podium_step');

describe('calculatePlatformHeight', () => {
  it.each([
    [9, 7],
    [2, 0],
    [0.5, 0],
  ])('converts height_m %p to %p', (height_m, expected) => {
    expect(calculatePlatformHeight(height_m)).toBe(expected);
  });
});

describe('isReachableFromGround', () => {
  it.each([
    [2, true],
    [2.1, false],
  ])('classifies height_m %p as %p', (height_m, expected) => {
    expect(isReachableFromGround(height_m)).toBe(expected);
  });
});

describe('getHeightLimit', () => {
  it.each([
    ['scissor_electric', false, 9.1],
    ['scissor_electric', true, 11.6],
    ['boom_lift', false, 28],
  ])('limits %s with isIndoors %p to %p m', (methodId, isIndoors, expected) => {
    expect(getHeightLimit(getMethod(ACCESS_METHODS, methodId), isIndoors)).toBe(expected);
  });
});

describe('calculateStandoff', () => {
  it.each([
    [4, '1.0 m'],
    [6.1, '1.5 m'],
    [4.6, '1.2 m'],
  ])('gives a leaning ladder at height_m %p a standoff of %s', (height_m, expected) => {
    const ladder = getMethod(ACCESS_METHODS, 'leaning_ladder');
    expect(formatMetres(calculateStandoff(ladder, height_m))).toBe(expected);
  });

  it('returns null when standoffRatio is null', () => {
    expect(calculateStandoff(podium, 3)).toBeNull();
  });
});

describe('calculateTowerRatio', () => {
  const tower = getMethod(ACCESS_METHODS, 'tower_wide');

  it.each([
    { w: 1.25, d: 2.5 },
    { w: 2.5, d: 1.25 },
  ])('divides the platform height by the smaller side of %j', (footprint_m) => {
    const { ratio } = calculateTowerRatio(
      { ...tower, footprint_m },
      { height_m: 7, isIndoors: false },
    );
    expect(ratio).toBe(4);
  });

  it.each([
    [3, false],
    [3.5, true],
  ])('returns ratioLimit %p when isIndoors is %p', (expected, isIndoors) => {
    expect(calculateTowerRatio(tower, { height_m: 7, isIndoors }).ratioLimit).toBe(expected);
  });

  it('returns null when baseRatioMax is null', () => {
    expect(calculateTowerRatio(podium, { height_m: 3, isIndoors: false })).toBeNull();
  });
});
