import type { AccessMethod } from '@/domain/catalogue-types';
import { calculatePlatformHeight } from '@/domain/geometry';

import { buildChassis } from './chassis';
import { buildControlBox, buildGuardrails, buildSolid, GUARDRAIL_HEIGHT_M } from './common-parts';
import type { Assembly, DrawingPart } from './drawing-types';
import { createLine, createRectangle, divideRange } from './shapes';

const LOWEST_PLATFORM_M = 0.5;
const CHASSIS = {
  top_m: 0.32,
  maxWheelRadius_m: 0.11,
  maxWheelToBaseRatio: 0.09,
  axleToBaseRatio: 0.37,
};
/** Ratios are offsets from the centre of the base, as fractions of its length. */
const MAST = { leftRatio: -0.4, rightRatio: -0.16, minOverlap_m: 0.15, minSectionCount: 2 };
const SECTION_LENGTH_M = LOWEST_PLATFORM_M + GUARDRAIL_HEIGHT_M - CHASSIS.top_m;
const PUSH_HANDLE = { bottom_m: 0.8, top_m: 1.1 };

/** Sections of constant length: the first is fixed to the chassis, the last to the basket. */
function buildMast(
  left_m: number,
  right_m: number,
  travel_m: number,
  maxTravel_m: number,
): DrawingPart {
  const sectionCount = Math.max(
    MAST.minSectionCount,
    1 + Math.ceil(maxTravel_m / (SECTION_LENGTH_M - MAST.minOverlap_m)),
  );
  const sections = divideRange(left_m, right_m, sectionCount).map(([start_m, end_m], index) => {
    const bottom_m = CHASSIS.top_m + (travel_m * index) / (sectionCount - 1);
    return createRectangle([start_m, bottom_m], [end_m, bottom_m + SECTION_LENGTH_M]);
  });
  return buildSolid(...sections);
}

/** A push-around lift: a basket cantilevered from a telescopic mast. */
export function buildMastLift(method: AccessMethod, height_m: number): Assembly {
  const length_m = method.footprint_m.d;
  const end_m = length_m / 2;
  const platformHeight_m = Math.max(LOWEST_PLATFORM_M, calculatePlatformHeight(height_m));
  const maxTravel_m = calculatePlatformHeight(method.maxHeight_m) - LOWEST_PLATFORM_M;
  const mastLeft_m = length_m * MAST.leftRatio;
  const mastRight_m = length_m * MAST.rightRatio;
  const pushHandle = createLine(
    [mastLeft_m, PUSH_HANDLE.bottom_m],
    [-end_m, PUSH_HANDLE.top_m],
    [mastLeft_m, PUSH_HANDLE.top_m],
  );
  return {
    platformHeight_m,
    parts: [
      ...buildChassis({
        length_m,
        top_m: CHASSIS.top_m,
        wheelRadius_m: Math.min(CHASSIS.maxWheelRadius_m, length_m * CHASSIS.maxWheelToBaseRatio),
        axleOffset_m: length_m * CHASSIS.axleToBaseRatio,
        hasTreadedTyres: false,
      }),
      buildMast(mastLeft_m, mastRight_m, platformHeight_m - LOWEST_PLATFORM_M, maxTravel_m),
      { structure: [pushHandle] },
      buildGuardrails(mastRight_m, end_m, platformHeight_m),
      buildControlBox(end_m, platformHeight_m),
    ],
  };
}
