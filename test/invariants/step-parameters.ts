import * as fc from 'fast-check';

import { DUTIES, METHOD_IDS, type MethodId } from '@/domain/catalogue-types';
import type { JobInput } from '@/domain/record-types';

import { hazardArbitrary, surfaceArbitrary } from '../support/arbitraries';

export type ArbitraryValue<T> = T extends fc.Arbitrary<infer Value> ? Value : never;

/** Yields a value of `rare` once in `period` samples, else one of `common`. */
export function mixArbitraries<Common, Rare>(
  common: fc.Arbitrary<Common>,
  rare: fc.Arbitrary<Rare>,
  period: number,
) {
  return fc.oneof({ arbitrary: common, weight: period - 1 }, { arbitrary: rare, weight: 1 });
}

const surfaceIdArbitrary = surfaceArbitrary.map(({ id }) => id);

export const parametersArbitrary = fc.record({
  /** Index among the candidate jobs, newest first. */
  jobIndex: mixArbitraries(fc.constant(0), fc.nat(5), 4),
  /** Addresses any job and method, including those that the action must refuse. */
  isUnguided: mixArbitraries(fc.constant(false), fc.constant(true), 6),
  otherMethodId: mixArbitraries(
    fc.constantFrom<MethodId>('podium_step', 'tower_narrow', 'scissor_rough_terrain'),
    fc.constantFrom(...METHOD_IDS),
    4,
  ),
  changes: fc.oneof<fc.Arbitrary<Partial<JobInput>>[]>(
    fc.record({ siteLabel: fc.constantFrom('Gutter', 'Shop sign') }),
    fc.record({ height_m: fc.constantFrom(2, 2.8, 3.2, 3.5, 9) }),
    fc.record({ duty: fc.constantFrom(...DUTIES), isIndoors: fc.boolean() }),
    fc.record({ surfaceId: surfaceIdArbitrary }),
    fc.record({ hazards: fc.array(hazardArbitrary, { maxLength: 2 }), isDoorLocked: fc.boolean() }),
  ),
  otherSurfaceId: mixArbitraries(fc.constant(null), surfaceIdArbitrary, 4),
  pad_mm: mixArbitraries(fc.constant(900), fc.constantFrom(0, 100, 250), 2),
  figures: fc.constantFrom('reset', 'typical', 'short', 'heavy'),
  elapsedHours: fc.constantFrom(1, 11, 12, 7 * 24, -1, -30),
});
