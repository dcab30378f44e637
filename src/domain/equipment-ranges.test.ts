import { ACCESS_METHODS, getMethod } from './catalogue';
import { getEquipmentRanges, getOutdoorHeightRange, getWheelLoadRange } from './equipment-ranges';
import { calculateGroundBearing } from './ground-bearing';

const boomLift = getMethod(ACCESS_METHODS, 'boom_lift');

function listAcceptedFields(method, scaleFactor) {
  const figures = {
    ...method,
    baseWidth_m: method.footprint_m.w,
    baseLength_m: method.footprint_m.d,
  };
  return Object.entries(getEquipmentRanges(method.id))
    .filter(([field, { min, max }]) => {
      const value = figures[field] * scaleFactor;
      return value >= min && value <= max;
    })
    .map(([field]) => field);
}

describe.each(ACCESS_METHODS)('getEquipmentRanges for $id', (method) => {
  const ranges = getEquipmentRanges(method.id);

  it('includes the typical figures', () => {
    expect(listAcceptedFields(method, 1)).toEqual(Object.keys(ranges));
  });

  it.each([0.001, 1000])('excludes the typical figures scaled by %p', (scaleFactor) => {
    expect(listAcceptedFields(method, scaleFactor)).toEqual([]);
  });

  it('excludes a maxHeight_m below minHeight_m', () => {
    expect(ranges.maxHeight_m.min).toBeGreaterThanOrEqual(method.minHeight_m);
  });

  it('keeps recommendedPad_mm valid for the highest masses on the weakest surface', () => {
    const selfMass_kg = ranges.selfMass_kg.max;
    const maxLoad_kg = ranges.maxLoad_kg.max;
    const bearing = calculateGroundBearing({
      method: { ...method, selfMass_kg, maxLoad_kg, maxWheelLoad_kg: selfMass_kg + maxLoad_kg },
      allowable_tm2: 2.5,
      pad_mm: 0,
    });
    expect(bearing.recommendedPad_mm).toBeLessThanOrEqual(5000);
  });
});

describe('getOutdoorHeightRange', () => {
  it('ends at the entered maxHeight_m', () => {
    expect(getOutdoorHeightRange(boomLift, 16)).toEqual({ min: 3, max: 16 });
  });
});

describe('getWheelLoadRange', () => {
  it('spans an equal share of the laden mass to all of it', () => {
    expect(getWheelLoadRange(boomLift, 16805)).toEqual({ min: 4201, max: 16805 });
  });
});
