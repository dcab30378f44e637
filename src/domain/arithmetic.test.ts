import {
  clampToRange,
  compareQuantities,
  isAbove,
  isBelow,
  roundToDecimals,
  roundUpToMultiple,
} from './arithmetic';

describe('compareQuantities', () => {
  it.each([
    [0.9 * 13, 11.7, 0],
    [0.1 + 0.2, 0.3, 0],
    [0.1 + 0.2 - 0.3, 0, 0],
    [80.000001, 80, 1],
    [99.999999, 100, -1],
  ])('compares %p with %p as %p', (left, right, expected) => {
    expect(compareQuantities(left, right)).toBe(expected);
  });
});

describe('isAbove', () => {
  it.each([
    [0.9 * 13, false],
    [11.71, true],
    [11.69, false],
  ])('compares %p with a limit of 11.7 as %p', (value, expected) => {
    expect(isAbove(value, 11.7)).toBe(expected);
  });
});

describe('isBelow', () => {
  it.each([
    [11.7, false],
    [11.69, true],
    [11.71, false],
  ])('compares %p with a limit of 0.9 × 13 as %p', (value, expected) => {
    expect(isBelow(value, 0.9 * 13)).toBe(expected);
  });
});

describe('roundUpToMultiple', () => {
  it.each([
    [300, 300],
    [(0.1 + 0.2) * 1000, 300],
    [300.001, 350],
    [349, 350],
    [0, 0],
  ])('rounds %p to %p with a step of 50', (value, expected) => {
    expect(roundUpToMultiple(value, 50)).toBe(expected);
  });
});

describe('roundToDecimals', () => {
  it.each([
    [1.15, 1, 1.2],
    [1.005, 2, 1.01],
    [1.525, 1, 1.5],
    [1.149, 1, 1.1],
    [9.95, 1, 10],
  ])('rounds %p at %p decimals to %p', (value, decimalCount, expected) => {
    expect(roundToDecimals(value, decimalCount)).toBe(expected);
  });
});

describe('clampToRange', () => {
  it.each([
    [0, 1],
    [2, 2],
    [4, 3],
  ])('clamps %p to %p within 1..3', (value, expected) => {
    expect(clampToRange(value, { min: 1, max: 3 })).toBe(expected);
  });
});
