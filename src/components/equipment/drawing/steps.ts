import type { AccessMethod } from '@/domain/catalogue-types';
import { calculatePlatformHeight } from '@/domain/geometry';

import { buildSolid } from './common-parts';
import type { Assembly, DrawingPart, Point, Shape } from './drawing-types';
import {
  createLine,
  createPolygon,
  createRectangle,
  divideRange,
  interpolatePoint,
  translatePoint,
} from './shapes';

const STEP_LADDER = {
  lowestPlatform_m: 0.8,
  handrailHeight_m: 0.6,
  treadSpacing_m: 0.225,
  treadThickness_m: 0.04,
  widthToBaseRatio: 0.22,
  stayToPlatformRatio: 0.5,
};
const HOP_UP = {
  lowestPlatform_m: 0.3,
  deckThickness_m: 0.06,
  deckToBaseRatio: 0.94,
  legTopToBaseRatio: 0.72,
  strutTopToBaseRatio: 0.25,
};

/** A platform step ladder: treads on the left, back legs on the right, a handrail above. */
export function buildStepLadder(method: AccessMethod, height_m: number): Assembly {
  const platformHeight_m = Math.max(
    STEP_LADDER.lowestPlatform_m,
    calculatePlatformHeight(height_m),
  );
  const top_m = platformHeight_m + STEP_LADDER.handrailHeight_m;
  const halfBase_m = method.footprint_m.d / 2;
  const width_m = method.footprint_m.d * STEP_LADDER.widthToBaseRatio;
  const apex: Point = [width_m, top_m];
  const frontFoot: Point = [width_m - halfBase_m, 0];
  const backFoot: Point = [halfBase_m, 0];
  const frontFrame: Point[] = [frontFoot, apex, [0, top_m], [-halfBase_m, 0]];

  const platformFraction = platformHeight_m / top_m;
  const stayFraction = platformFraction * STEP_LADDER.stayToPlatformRatio;
  const treadCount = Math.round(platformHeight_m / STEP_LADDER.treadSpacing_m);

  /** Returns a tread at `fraction` of the height, from the left stile to the leg of `endFoot`. */
  function createTread(fraction: number, endFoot: Point): Shape {
    const stilePoint = interpolatePoint(frontFoot, apex, fraction);
    return createRectangle(
      translatePoint(stilePoint, -width_m, -STEP_LADDER.treadThickness_m),
      interpolatePoint(endFoot, apex, fraction),
    );
  }

  const treads = divideRange(0, platformFraction, treadCount)
    .slice(1)
    .map(([fraction]) => createTread(fraction, frontFoot));
  const stay = createLine(
    interpolatePoint(frontFoot, apex, stayFraction),
    interpolatePoint(backFoot, apex, stayFraction),
  );
  return {
    platformHeight_m,
    parts: [
      buildSolid(createTread(platformFraction, backFoot)),
      {
        envelopes: [createPolygon(...frontFrame)],
        solids: treads,
        details: [...treads, stay],
        structure: [createLine(...frontFrame), createLine(backFoot, apex)],
      },
    ],
  };
}

/** `footX_m` is signed: negative for the left leg. */
function buildHopUpLeg(footX_m: number, underside_m: number): DrawingPart {
  const foot: Point = [footX_m, 0];
  const top: Point = [footX_m * HOP_UP.legTopToBaseRatio, underside_m];
  const midpoint = interpolatePoint(foot, top, 0.5);
  return {
    structure: [createLine(foot, top)],
    details: [
      createLine([0, midpoint[1]], midpoint, [footX_m * HOP_UP.strutTopToBaseRatio, underside_m]),
    ],
  };
}

/** A hop-up does not adjust: its one platform height follows from `maxHeight_m`. */
export function buildHopUp(method: AccessMethod): Assembly {
  const platformHeight_m = Math.max(
    HOP_UP.lowestPlatform_m,
    calculatePlatformHeight(method.maxHeight_m),
  );
  const underside_m = platformHeight_m - HOP_UP.deckThickness_m;
  const halfBase_m = method.footprint_m.d / 2;
  const halfDeck_m = halfBase_m * HOP_UP.deckToBaseRatio;
  return {
    platformHeight_m,
    parts: [
      buildSolid(createRectangle([-halfDeck_m, underside_m], [halfDeck_m, platformHeight_m])),
      buildHopUpLeg(-halfBase_m, underside_m),
      buildHopUpLeg(halfBase_m, underside_m),
    ],
  };
}
