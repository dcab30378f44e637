import * as fc from 'fast-check';

import { ACCESS_METHODS, getMethod, SURFACES } from '@/domain/catalogue';
import { DUTIES, HAZARD_TYPES, TASK_KINDS, type AccessMethod } from '@/domain/catalogue-types';
import { getEquipmentRanges } from '@/domain/equipment-ranges';
import { resolveMethods } from '@/domain/own-equipment';
import type { JobConditions } from '@/domain/record-types';

/** A fixed seed makes every run check the same cases. */
export const PROPERTY_OPTIONS = { seed: 2005, numRuns: 1000 };

export const surfaceArbitrary = fc.constantFrom(...SURFACES);

export const hazardArbitrary = fc.constantFrom(...HAZARD_TYPES);

/** null: no pad has been chosen. */
const chosenPadArbitrary = fc.oneof(
  fc.constantFrom(null, 0),
  fc.integer({ min: 100, max: 1200 }),
  fc.integer({ min: 100, max: 5000 }),
);

function createOwnMethodArbitrary(typical: AccessMethod): fc.Arbitrary<AccessMethod> {
  const ranges = getEquipmentRanges(typical.id);
  return fc
    .record({
      selfMass_kg: fc.integer(ranges.selfMass_kg),
      maxLoad_kg: fc.integer(ranges.maxLoad_kg),
      wheelShare_pct:
        typical.class === 'mewp' ? fc.option(fc.integer({ min: 25, max: 100 })) : fc.constant(null),
    })
    .map(({ selfMass_kg, maxLoad_kg, wheelShare_pct }) => {
      const equipment = {
        name: 'Hired',
        equipmentId: '',
        maxHeight_m: typical.maxHeight_m,
        maxOutdoorHeight_m: typical.maxOutdoorHeight_m,
        footprint_m: typical.footprint_m,
        selfMass_kg,
        maxLoad_kg,
        maxWheelLoad_kg:
          wheelShare_pct && Math.ceil(((selfMass_kg + maxLoad_kg) * wheelShare_pct) / 100),
      };
      const record = { methodId: typical.id, revisionId: 'revision-1', equipment };
      return getMethod(resolveMethods([record]), typical.id);
    });
}

/** A method with its typical figures, or with plausible masses of the user's own. */
export const methodArbitrary = fc
  .constantFrom(...ACCESS_METHODS)
  .chain((typical) => fc.oneof(fc.constant(typical), createOwnMethodArbitrary(typical)));

/** Heights stay near the method's range and hazards are few, so that all three flags occur. */
function createConditionsArbitrary(method: AccessMethod): fc.Arbitrary<JobConditions> {
  return fc.record({
    height_m: fc
      .integer({ min: 5, max: Math.round(method.maxHeight_m * 10) + 2 })
      .map((height_dm) => height_dm / 10),
    duty: fc.oneof(fc.constant(DUTIES[0]), fc.constantFrom(...DUTIES)),
    taskKind: fc.constantFrom(...TASK_KINDS),
    surfaceId: surfaceArbitrary.map(({ id }) => id),
    hazards: fc.subarray([...HAZARD_TYPES], { maxLength: 2 }),
    isIndoors: fc.boolean(),
    isDoorLocked: fc.boolean(),
    isLongDuration: fc.boolean(),
  });
}

export const setDownArbitrary = methodArbitrary.chain((method) =>
  fc.record({
    method: fc.constant(method),
    job: createConditionsArbitrary(method),
    chosenPad_mm: chosenPadArbitrary,
  }),
);
