import type { AccessMethod } from './catalogue-types';

/** Height of a standing person's hands above the platform. */
const STANDING_REACH_M = 2;
const INDOOR_RATIO_ALLOWANCE = 0.5;

export function calculatePlatformHeight(height_m: number): number {
  return Math.max(0, height_m - STANDING_REACH_M);
}

export function isReachableFromGround(height_m: number): boolean {
  return height_m <= STANDING_REACH_M;
}

export function getHeightLimit(method: AccessMethod, isIndoors: boolean): number {
  return isIndoors ? method.maxHeight_m : (method.maxOutdoorHeight_m ?? method.maxHeight_m);
}

/** `method` with `maxHeight_m` lowered to the limit in force, so that nothing is drawn above it. */
export function applyHeightLimit(method: AccessMethod, isIndoors: boolean): AccessMethod {
  const heightLimit_m = getHeightLimit(method, isIndoors);
  // An indoors-only lift has no outdoor height to draw.
  return heightLimit_m === 0 ? method : { ...method, maxHeight_m: heightLimit_m };
}

/** Distance from the wall to a leaning ladder's feet; null for free-standing equipment. */
export function calculateStandoff(method: AccessMethod, height_m: number): number | null {
  return method.standoffRatio === null ? null : height_m * method.standoffRatio;
}

/** Platform height ÷ smaller base side, with its limit; null unless the method is a tower. */
export function calculateTowerRatio(
  method: AccessMethod,
  job: { height_m: number; isIndoors: boolean },
): { ratio: number; ratioLimit: number; smallerSide_m: number } | null {
  if (method.baseRatioMax === null) return null;
  const smallerSide_m = Math.min(method.footprint_m.w, method.footprint_m.d);
  return {
    ratio: calculatePlatformHeight(job.height_m) / smallerSide_m,
    smallerSide_m,
    ratioLimit: method.baseRatioMax + (job.isIndoors ? INDOOR_RATIO_ALLOWANCE : 0),
  };
}
