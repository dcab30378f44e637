import { z } from 'zod';

import {
  ACCESS_METHODS,
  getChecklist,
  getMethod,
  getSurface,
  isMethodId,
  SURFACES,
} from './catalogue';
import { DUTIES, EQUIPMENT_CLASSES, HAZARD_TYPES, METHOD_IDS, TASK_KINDS } from './catalogue-types';

const positiveNumber = z.number().positive();
const methodSchema = z.strictObject({
  id: z.enum(METHOD_IDS),
  name: z.string().min(1),
  shortName: z.string().min(1),
  class: z.enum(EQUIPMENT_CLASSES),
  minHeight_m: positiveNumber,
  maxHeight_m: positiveNumber,
  maxOutdoorHeight_m: positiveNumber.nullable(),
  maxLoad_kg: positiveNumber,
  selfMass_kg: positiveNumber,
  legCount: z.int().positive(),
  footprint_m: z.strictObject({ w: positiveNumber, d: positiveNumber }),
  pitch_deg: positiveNumber.nullable(),
  standoffRatio: positiveNumber.nullable(),
  baseRatioMax: positiveNumber.nullable(),
  dutyMax: z.enum(DUTIES),
  taskKinds: z.array(z.enum(TASK_KINDS)).min(1),
  excludedBy: z.array(z.enum(HAZARD_TYPES)),
  minBearing_tm2: positiveNumber,
  hasGuardrails: z.boolean(),
  hasAdjusters: z.boolean(),
  environment: z.enum(['any', 'indoor', 'outdoor']),
  peakLoadRatio: positiveNumber.max(1).nullable(),
  maxWindSpeed_mps: positiveNumber.nullable(),
  instructions: z.array(z.string().min(1)).min(5).max(8),
  outline: z.strictObject({ w_m: positiveNumber, h_m: positiveNumber, shape: z.enum(METHOD_IDS) }),
});

describe('ACCESS_METHODS', () => {
  it('lists the methods in the order of METHOD_IDS', () => {
    expect(ACCESS_METHODS.map(({ id }) => id)).toEqual(METHOD_IDS);
  });

  describe.each(ACCESS_METHODS)('$id', (method) => {
    it('matches the AccessMethod type', () => {
      expect(methodSchema.safeParse(method).error).toBeUndefined();
    });

    it('has an outdoor limit within minHeight_m..maxHeight_m', () => {
      const outdoorLimit_m = method.maxOutdoorHeight_m ?? method.maxHeight_m;
      expect(outdoorLimit_m).toBeGreaterThan(method.minHeight_m);
      expect(outdoorLimit_m).toBeLessThanOrEqual(method.maxHeight_m);
    });

    it('has an outline as long as its footprint', () => {
      expect(method.outline).toMatchObject({ w_m: method.footprint_m.d, shape: method.id });
    });
  });

  it.each([
    ['pitch_deg', ['ladder']],
    ['standoffRatio', ['ladder']],
    ['baseRatioMax', ['tower']],
    ['peakLoadRatio', ['mewp']],
    ['maxWindSpeed_mps', ['tower', 'mewp']],
  ])('sets %s for exactly the classes %j', (field, classes) => {
    expect(ACCESS_METHODS.filter((method) => method[field] !== null)).toEqual(
      ACCESS_METHODS.filter((method) => classes.includes(method.class)),
    );
  });
});

describe('SURFACES', () => {
  it('lists the eight surfaces in descending allowable_tm2', () => {
    expect(SURFACES.map(({ id, allowable_tm2 }) => [id, allowable_tm2])).toEqual([
      ['concrete_slab', 30],
      ['tarmac', 20],
      ['compacted_hardcore', 15],
      ['paving', 10],
      ['firm_clay', 7.5],
      ['turf', 5],
      ['soft_ground', 4],
      ['trench_edge', 2.5],
    ]);
  });
});

describe('getChecklist', () => {
  it.each(EQUIPMENT_CLASSES)('returns 8..15 items for %s', (equipmentClass) => {
    expect(getChecklist(equipmentClass).length).toBeGreaterThanOrEqual(8);
    expect(getChecklist(equipmentClass).length).toBeLessThanOrEqual(15);
  });

  it('returns item ids that are unique across classes', () => {
    const itemIds = EQUIPMENT_CLASSES.flatMap(getChecklist).map(({ id }) => id);
    expect(new Set(itemIds).size).toBe(itemIds.length);
  });

  it.each([
    ['tower', /trained/],
    ['tower', /manual/],
    ['tower', /stabilisers/i],
    ['tower', /The wind/],
    ['mewp', /operator is trained/],
    ['mewp', /thorough examination is in date/],
    ['mewp', /rescue plan/],
    ['mewp', /boom.*harness/],
    ['mewp', /wind/],
  ])('returns a %s item that matches %p', (equipmentClass, pattern) => {
    expect(getChecklist(equipmentClass).map(({ text }) => text)).toContainEqual(
      expect.stringMatching(pattern),
    );
  });
});

describe('isMethodId', () => {
  it.each([
    ['boom_lift', true],
    ['crane', false],
    [['boom_lift'], false],
    [undefined, false],
  ])('classifies %p as %p', (value, expected) => {
    expect(isMethodId(value)).toBe(expected);
  });
});

describe('getMethod', () => {
  it('throws for an unknown methodId', () => {
    expect(() => getMethod(ACCESS_METHODS, 'crane')).toThrow(RangeError);
  });
});

describe('getSurface', () => {
  it('throws for an unknown surfaceId', () => {
    expect(() => getSurface('ice')).toThrow(RangeError);
  });
});
