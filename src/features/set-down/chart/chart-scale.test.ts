import { BASELINE_Y, CHART_HEIGHT, convertHeightToY, convertYToHeight } from './chart-scale';

const WORKING_HEIGHTS_M = Array.from({ length: 296 }, (_, index) => (index + 5) / 10);

it('draws four times the height twice as far above the baseline', () => {
  expect(BASELINE_Y - convertHeightToY(20)).toBeCloseTo(2 * (BASELINE_Y - convertHeightToY(5)));
});

it('draws a height above 30 m at the 30 m line, inside the chart', () => {
  expect(convertHeightToY(60)).toBe(convertHeightToY(30));
  expect(convertHeightToY(30)).toBeGreaterThan(0);
});

it('converts every working height to y and back exactly', () => {
  expect(WORKING_HEIGHTS_M.map(convertHeightToY).map(convertYToHeight)).toEqual(WORKING_HEIGHTS_M);
});

it.each([
  [2.84, 2.8],
  [2.86, 2.9],
])('rounds the y of %d m to %d m', (height_m, expected) => {
  expect(convertYToHeight(convertHeightToY(height_m))).toBe(expected);
});

it.each([
  [-500, 30],
  [BASELINE_Y, 0.5],
  [CHART_HEIGHT + 500, 0.5],
])('clamps y %d to %d m', (y, expected) => {
  expect(convertYToHeight(y)).toBe(expected);
});
