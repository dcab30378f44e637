import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import { calculateGroundBearing } from '@/domain/ground-bearing';

import { listMethodFigures } from './method-figures';
import { buildJob } from '../../../test/support/builders';

function getFigureTexts(methodId, height_m) {
  const method = getMethod(ACCESS_METHODS, methodId);
  const bearing = calculateGroundBearing({ method, allowable_tm2: 30, pad_mm: 0 });
  const figures = listMethodFigures(method, buildJob({ height_m }), bearing);
  return Object.fromEntries(
    figures.map(({ label, value, unit }) => [label, value && `${value} ${unit}`.trim()]),
  );
}

it.each([
  ['leaning_ladder', 4, { Pitch: '75°', Standoff: '1.0 m', 'Base to height': '1 : 4' }],
  ['leaning_ladder', 6.1, { Standoff: '1.5 m' }],
  ['leaning_ladder', 4, { 'Laden mass': '168 kg', Legs: '2', 'Load per leg': '1.24 kN' }],
  ['tower_narrow', 7.1, { 'Base to height': '1 : 6.0', 'Base width': '0.85 m' }],
  ['boom_lift', 20, { 'Laden mass': '17,430 kg', Legs: '4', 'Load per leg': '64.12 kN' }],
  ['boom_lift', 20, { 'Rated load': '230 kg', 'Wind limit': '12.5 m/s' }],
])('gives %s at %d m %j', (methodId, height_m, expected) => {
  expect(getFigureTexts(methodId, height_m)).toMatchObject(expected);
});

it.each([
  ['leaning_ladder', ['Wind limit']],
  ['podium_step', ['Pitch', 'Standoff', 'Base to height', 'Wind limit']],
  ['tower_wide', ['Pitch', 'Standoff']],
  ['scissor_electric', ['Pitch', 'Standoff', 'Base to height']],
])('gives %s no value for %j', (methodId, expectedLabels) => {
  const texts = getFigureTexts(methodId, 3.5);
  expect(Object.keys(texts).filter((label) => texts[label] === null)).toEqual(expectedLabels);
});
