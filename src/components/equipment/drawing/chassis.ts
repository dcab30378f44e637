import { buildSolid, buildWheel } from './common-parts';
import type { DrawingPart, Point } from './drawing-types';
import { createLine, createPolygon, divideRange, interpolatePoint, translatePoint } from './shapes';

interface ChassisDimensions {
  length_m: number;
  top_m: number;
  wheelRadius_m: number;
  /** Distance from the centre of the base to each axle. */
  axleOffset_m: number;
  hasTreadedTyres: boolean;
}

const ARCH_TO_WHEEL_RATIO = 1.2;
const CLEARANCE_TO_WHEEL_RATIO = 0.65;
const TYRE_LUG = { count: 12, startFraction: 0.74 };

function buildTyreLugs(x_m: number, radius_m: number): DrawingPart {
  const centre: Point = [x_m, radius_m];
  return {
    details: divideRange(0, 2 * Math.PI, TYRE_LUG.count).map(([angle_rad]) => {
      const rim = translatePoint(
        centre,
        radius_m * Math.cos(angle_rad),
        radius_m * Math.sin(angle_rad),
      );
      return createLine(interpolatePoint(centre, rim, TYRE_LUG.startFraction), rim);
    }),
  };
}

/** Returns the upper half of an octagon around the wheel at `x_m`, from left to right. */
function listArchPoints(x_m: number, wheelRadius_m: number): Point[] {
  const apothem_m = wheelRadius_m * ARCH_TO_WHEEL_RATIO;
  const halfSide_m = apothem_m * Math.tan(Math.PI / 8);
  return [
    [x_m - apothem_m, wheelRadius_m + halfSide_m],
    [x_m - halfSide_m, wheelRadius_m + apothem_m],
    [x_m + halfSide_m, wheelRadius_m + apothem_m],
    [x_m + apothem_m, wheelRadius_m + halfSide_m],
  ];
}

/** The body of a powered lift, centred on the origin and cut away around two wheels. */
export function buildChassis(dimensions: ChassisDimensions): DrawingPart[] {
  const { length_m, top_m, wheelRadius_m, axleOffset_m, hasTreadedTyres } = dimensions;
  const end_m = length_m / 2;
  const apothem_m = wheelRadius_m * ARCH_TO_WHEEL_RATIO;
  const bumper_m = wheelRadius_m + apothem_m * Math.tan(Math.PI / 8);
  const clearance_m = wheelRadius_m * CLEARANCE_TO_WHEEL_RATIO;
  const body = createPolygon(
    [-end_m, bumper_m],
    ...listArchPoints(-axleOffset_m, wheelRadius_m),
    [apothem_m - axleOffset_m, clearance_m],
    [axleOffset_m - apothem_m, clearance_m],
    ...listArchPoints(axleOffset_m, wheelRadius_m),
    [end_m, bumper_m],
    [end_m, top_m],
    [-end_m, top_m],
  );
  const axles_m = [-axleOffset_m, axleOffset_m];
  return [
    buildSolid(body),
    ...axles_m.map((x_m) => buildWheel(x_m, wheelRadius_m)),
    ...(hasTreadedTyres ? axles_m.map((x_m) => buildTyreLugs(x_m, wheelRadius_m)) : []),
  ];
}
