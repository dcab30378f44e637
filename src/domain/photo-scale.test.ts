import { calculatePxPerMetre, isReferenceTooShort } from './photo-scale';

function buildLine(deltaX_px, deltaY_px) {
  return { start: { x: 500, y: 500 }, end: { x: 500 + deltaX_px, y: 500 + deltaY_px } };
}

describe('calculatePxPerMetre', () => {
  it.each([
    [400, 0],
    [0, -400],
    [240, 320],
  ])('returns 200 for a 2.0 m reference of (%p, %p) px', (deltaX_px, deltaY_px) => {
    expect(calculatePxPerMetre(buildLine(deltaX_px, deltaY_px), 2)).toBeCloseTo(200, 9);
  });
});

describe.each([
  { width_px: 1500, height_px: 2000 },
  { width_px: 2000, height_px: 1500 },
])('isReferenceTooShort in a $width_px × $height_px photo', (photo) => {
  it.each([
    [true, 0],
    [true, 199],
    [false, 200],
    [false, 400],
  ])('returns %p for a line of %p px', (expected, length_px) => {
    expect(isReferenceTooShort(buildLine(length_px, 0), photo)).toBe(expected);
  });
});
