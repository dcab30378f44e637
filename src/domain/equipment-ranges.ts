import type { Range } from './arithmetic';
import type { AccessMethod, MethodId } from './catalogue-types';

export interface EquipmentRanges {
  maxHeight_m: Range;
  selfMass_kg: Range;
  maxLoad_kg: Range;
  baseWidth_m: Range;
  baseLength_m: Range;
}

type Limits = [min: number, max: number];

/** Wide enough for the models on hire, narrow enough to catch a figure in the wrong unit. */
// prettier-ignore
const PLAUSIBLE_LIMITS: Record<MethodId, [height_m: Limits, mass_kg: Limits, load_kg: Limits, width_m: Limits, length_m: Limits]> = {
  step_ladder:           [[2, 6],    [2, 50],       [90, 200],   [0.3, 1.5], [0.4, 3]],
  leaning_ladder:        [[3, 15],   [3, 80],       [90, 200],   [0.3, 1.5], [0.4, 4]],
  combination_ladder:    [[2.5, 12], [4, 60],       [90, 200],   [0.3, 1.5], [0.4, 4]],
  hop_up:                [[2.1, 3],  [2, 30],       [90, 300],   [0.3, 1],   [0.3, 2]],
  podium_step:           [[2.3, 5],  [10, 120],     [100, 300],  [0.5, 2],   [0.5, 2.5]],
  low_level_platform:    [[2.5, 5],  [15, 150],     [100, 500],  [0.5, 2],   [0.8, 3.5]],
  tower_narrow:          [[3, 14.5], [40, 600],     [100, 1000], [0.6, 1.2], [1, 3.2]],
  tower_wide:            [[3, 14.5], [50, 800],     [100, 1000], [1, 2],     [1.4, 3.2]],
  push_around_lift:      [[2.8, 15], [80, 1200],    [100, 350],  [0.5, 2.5], [0.8, 3]],
  scissor_electric:      [[4, 35],   [400, 25000],  [100, 1500], [0.6, 3],   [1, 8]],
  scissor_rough_terrain: [[6, 38],   [1000, 40000], [200, 1500], [1, 3.5],   [2, 8]],
  boom_lift:             [[8, 60],   [700, 35000],  [100, 700],  [0.7, 6],   [1.5, 15]],
};

function createRange([min, max]: Limits): Range {
  return { min, max };
}

export function getEquipmentRanges(methodId: MethodId): EquipmentRanges {
  const [height_m, mass_kg, load_kg, width_m, length_m] = PLAUSIBLE_LIMITS[methodId];
  return {
    maxHeight_m: createRange(height_m),
    selfMass_kg: createRange(mass_kg),
    maxLoad_kg: createRange(load_kg),
    baseWidth_m: createRange(width_m),
    baseLength_m: createRange(length_m),
  };
}

export function getOutdoorHeightRange(method: AccessMethod, maxHeight_m: number): Range {
  return { min: method.minHeight_m, max: maxHeight_m };
}

/** The worst wheel carries at least an equal share of the laden mass, and at most all of it. */
export function getWheelLoadRange(method: AccessMethod, ladenMass_kg: number): Range {
  return { min: Math.floor(ladenMass_kg / method.legCount), max: Math.ceil(ladenMass_kg) };
}
