import { ACCESS_METHODS, getMethod } from './catalogue';
import {
  formatFailedAnswer,
  formatFigureSource,
  formatHazards,
  formatInspector,
  formatLimits,
} from './format-summary';
import { resolveMethods } from './own-equipment';
import { buildOwnEquipment } from '../../test/support/builders';

const [METHOD] = ACCESS_METHODS;

it.each([
  ['150 kg', { maxLoad_kg: 150, maxWindSpeed_mps: null }],
  ['1,000 kg · wind 12.5 m/s', { maxLoad_kg: 1000, maxWindSpeed_mps: 12.5 }],
])('formatLimits returns %p for %j', (expected, limits) => {
  expect(formatLimits({ ...METHOD, ...limits })).toBe(expected);
});

it.each([
  ['Typical figures. Check the plate on your equipment.', undefined],
  ['Your equipment', { name: '', equipmentId: '' }],
  ['Your equipment · Hired boom · BL-204', { name: 'Hired boom', equipmentId: 'BL-204' }],
])('formatFigureSource returns %p for ownEquipment %j', (expected, ownEquipment) => {
  expect(formatFigureSource({ ...METHOD, ownEquipment })).toBe(expected);
});

it.each([
  ['None flagged', []],
  ['Slope, Public area', ['Slope', 'Public area']],
])('formatHazards returns %p for %j', (expected, hazardNames) => {
  expect(formatHazards(hazardNames)).toBe(expected);
});

it.each([
  ['', { name: '', position: '', company: '' }],
  ['Sam, Acme', { name: 'Sam', position: '', company: 'Acme' }],
  ['Sam, Foreman, Acme', { name: 'Sam', position: 'Foreman', company: 'Acme' }],
])('formatInspector returns %p for %j', (expected, inspector) => {
  expect(formatInspector(inspector)).toBe(expected);
});

it.each([
  ['Failed: “The gate shuts”.', ''],
  ['Failed: “The gate shuts”. Latch sheared', 'Latch sheared'],
])('formatFailedAnswer returns %p for the note %p', (expected, note) => {
  const answer = { itemId: 'podium_gate', text: 'The gate shuts', value: 'Fail', note } as const;
  expect(formatFailedAnswer(answer)).toBe(expected);
});

it('prints no wind limit for an indoors-only lift', () => {
  const equipment = buildOwnEquipment({ maxOutdoorHeight_m: 0 });
  const methods = resolveMethods([{ methodId: 'boom_lift', revisionId: 'revision-1', equipment }]);
  expect(formatLimits(getMethod(methods, 'boom_lift'))).toBe('230 kg · indoors only, no wind');
});
