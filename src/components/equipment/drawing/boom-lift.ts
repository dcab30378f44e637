import type { AccessMethod } from '@/domain/catalogue-types';
import { calculatePlatformHeight } from '@/domain/geometry';

import { buildChassis } from './chassis';
import { buildControlBox, buildGuardrails, buildSolid } from './common-parts';
import type { Assembly, DrawingPart, Point } from './drawing-types';
import {
  createBar,
  createCircle,
  createLine,
  createPolygon,
  createRectangle,
  divideRange,
  interpolatePoint,
  translatePoint,
} from './shapes';

/** Dimensions of a machine with a base of `length_m`, which are scaled to the method's base. */
const REFERENCE = {
  length_m: 4.2,
  chassisTop_m: 1.3,
  wheelRadius_m: 0.54,
  axleOffset_m: 1.42,
  boomThickness_m: 0.56,
  pivotRadius_m: 0.32,
  pivot: [-1.7, 2.85],
  cylinderFoot: [0.3, 2.1],
  slewRing: [
    [-0.6, 1.3],
    [0.6, 1.5],
  ],
  turret: [
    [-2.3, 1.5],
    [1.2, 1.5],
    [0.9, 2.1],
    [-1, 2.1],
    [-1.5, 2.65],
    [-2.3, 2.65],
    [-2.6, 2.3],
    [-2.6, 1.8],
  ],
} as const;
const MAX_VERTICAL_SCALE = 1.1;
const LOWEST_PLATFORM_M = 0.4;
const BASKET_LENGTH_M = 1.1;
/** The jib runs from the boom tip to the nearest bottom corner of the basket. */
const JIB = { length_m: 0.7, drop_m: 0.6, bracketHeight_m: 0.4 };
const BOOM = {
  slidingSectionCount: 3,
  baseSectionRatio: 0.82,
  taperPerSection: 0.17,
  maxExtensionRatio: 3.5,
  minLengthToBaseRatio: 1.2,
  /** The boom luffs until its outreach is this fraction of its retracted length, then telescopes. */
  minOutreachRatio: 0.85,
};

function buildBoom(
  pivot: Point,
  tip: Point,
  baseSectionFraction: number,
  thickness_m: number,
): DrawingPart {
  const slidingSections = divideRange(baseSectionFraction, 1, BOOM.slidingSectionCount);
  const sections = [[0, baseSectionFraction] as const, ...slidingSections].map(
    ([start, end], index) =>
      createBar(
        interpolatePoint(pivot, tip, start),
        interpolatePoint(pivot, tip, end),
        thickness_m * (1 - index * BOOM.taperPerSection),
      ),
  );
  return buildSolid(...sections);
}

function buildBasket(tip: Point, platformHeight_m: number): DrawingPart[] {
  const left_m = tip[0] + JIB.length_m;
  const right_m = left_m + BASKET_LENGTH_M;
  return [
    buildSolid(
      createPolygon(
        tip,
        [left_m, platformHeight_m],
        [left_m, platformHeight_m + JIB.bracketHeight_m],
      ),
    ),
    buildGuardrails(left_m, right_m, platformHeight_m),
    buildControlBox(right_m, platformHeight_m),
  ];
}

/** A self-propelled telescopic boom with a level basket. */
export function buildBoomLift(method: AccessMethod, height_m: number): Assembly {
  const length_m = method.footprint_m.d;
  const horizontalScale = length_m / REFERENCE.length_m;
  const verticalScale = Math.min(horizontalScale, MAX_VERTICAL_SCALE);

  function scalePoint([x_m, y_m]: Point): Point {
    return [x_m * horizontalScale, y_m * verticalScale];
  }

  const platformHeight_m = Math.max(LOWEST_PLATFORM_M, calculatePlatformHeight(height_m));
  const pivot = scalePoint(REFERENCE.pivot);
  const rise_m = platformHeight_m + JIB.drop_m - pivot[1];
  const maxRise_m = calculatePlatformHeight(method.maxHeight_m) + JIB.drop_m - pivot[1];
  const retractedLength_m = Math.max(
    maxRise_m / BOOM.maxExtensionRatio,
    length_m * BOOM.minLengthToBaseRatio,
  );
  const minOutreach_m = retractedLength_m * BOOM.minOutreachRatio;
  const outreach_m = Math.sqrt(Math.max(retractedLength_m ** 2 - rise_m ** 2, minOutreach_m ** 2));
  const tip = translatePoint(pivot, outreach_m, rise_m);
  const baseSectionFraction =
    (retractedLength_m * BOOM.baseSectionRatio) / Math.hypot(outreach_m, rise_m);
  const liftCylinder = createLine(
    scalePoint(REFERENCE.cylinderFoot),
    interpolatePoint(pivot, tip, baseSectionFraction / 2),
  );

  return {
    platformHeight_m,
    parts: [
      ...buildChassis({
        length_m,
        top_m: REFERENCE.chassisTop_m * verticalScale,
        wheelRadius_m: REFERENCE.wheelRadius_m * verticalScale,
        axleOffset_m: REFERENCE.axleOffset_m * horizontalScale,
        hasTreadedTyres: false,
      }),
      buildSolid(
        createRectangle(scalePoint(REFERENCE.slewRing[0]), scalePoint(REFERENCE.slewRing[1])),
        createPolygon(...REFERENCE.turret.map(scalePoint)),
        createCircle(pivot, REFERENCE.pivotRadius_m * verticalScale),
      ),
      { structure: [liftCylinder] },
      buildBoom(pivot, tip, baseSectionFraction, REFERENCE.boomThickness_m * verticalScale),
      ...buildBasket(tip, platformHeight_m),
    ],
  };
}
