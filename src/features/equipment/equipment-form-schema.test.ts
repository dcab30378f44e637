import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';

import { createEquipmentSchema, getEquipmentValues } from './equipment-form-schema';
import { buildOwnEquipment } from '../../../test/support/builders';

const SCISSOR_VALUES = {
  ...getEquipmentValues(null),
  maxHeight_m: '10',
  maxOutdoorHeight_m: '8',
  selfMass_kg: '3200',
  maxLoad_kg: '200',
  baseWidth_m: '0.8',
  baseLength_m: '2.4',
};

function parseForm(methodId, values) {
  return createEquipmentSchema(getMethod(ACCESS_METHODS, methodId)).safeParse(values);
}

function parseScissorForm(overrides) {
  return parseForm('scissor_electric', { ...SCISSOR_VALUES, ...overrides });
}

it.each([
  ['selfMass_kg', '3,200', { selfMass_kg: 3200 }],
  ['selfMass_kg', '3 200 kg', { selfMass_kg: 3200 }],
  ['maxLoad_kg', '227,5', { maxLoad_kg: 227.5 }],
  ['maxHeight_m', '9,92 m', { maxHeight_m: 9.92 }],
  ['maxOutdoorHeight_m', ' 7,5 ', { maxOutdoorHeight_m: 7.5 }],
  ['baseWidth_m', '1,5', { footprint_m: { w: 1.5, d: 2.4 } }],
  ['baseLength_m', '1,5', { footprint_m: { w: 0.8, d: 1.5 } }],
  ['maxWheelLoad_kg', '1,500', { maxWheelLoad_kg: 1500 }],
  ['maxWheelLoad_kg', ' ', { maxWheelLoad_kg: null }],
])('parses %s %j as %j', (name, text, expected) => {
  expect(parseScissorForm({ [name]: text }).data).toMatchObject(expected);
});

it.each([
  ['selfMass_kg', '3.2', 'Too low. Enter 400 to 25,000 kg.'],
  ['maxLoad_kg', '1,5', 'Too low'],
  ['maxHeight_m', '1000', 'Too high'],
  ['baseWidth_m', '810', 'Too high'],
  ['maxOutdoorHeight_m', '', 'Enter a figure'],
  ['maxOutdoorHeight_m', '0', 'Too low'],
  ['maxOutdoorHeight_m', '10.1', 'to 10 m'],
  ['maxWheelLoad_kg', '1,5', 'Too low. Enter 850 to 3,400 kg.'],
  ['maxWheelLoad_kg', '3401', 'Too high'],
])('refuses %s %j with "%s"', (name, text, expectedMessage) => {
  expect(parseScissorForm({ [name]: text }).error?.issues).toMatchObject([
    { path: [name], message: expect.stringContaining(expectedMessage) },
  ]);
});

it('returns maxOutdoorHeight_m 0 when isIndoorOnly is set, whatever the hidden field holds', () => {
  const { data } = parseScissorForm({ isIndoorOnly: true, maxOutdoorHeight_m: 'abc' });
  expect(data?.maxOutdoorHeight_m).toBe(0);
});

it('needs no maxOutdoorHeight_m for a method that is not a lift', () => {
  const values = { ...SCISSOR_VALUES, selfMass_kg: '200', maxOutdoorHeight_m: '' };
  expect(parseForm('tower_narrow', values).data).toMatchObject({ maxOutdoorHeight_m: null });
});

it.each([{}, { maxOutdoorHeight_m: 0 }, { maxWheelLoad_kg: null }, { selfMass_kg: 16575.5 }])(
  'returns saved equipment with %j unchanged',
  (overrides) => {
    const equipment = buildOwnEquipment(overrides);
    expect(parseForm('boom_lift', getEquipmentValues(equipment)).data).toEqual(equipment);
  },
);

it('leaves every field empty when no equipment is saved', () => {
  expect(Object.values(getEquipmentValues(null)).filter(Boolean)).toEqual([]);
});
