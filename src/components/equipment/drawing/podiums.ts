import type { AccessMethod } from '@/domain/catalogue-types';
import { calculatePlatformHeight } from '@/domain/geometry';

import { buildCastorLegs, buildGuardrails, buildSolid } from './common-parts';
import type { Assembly, DrawingPart, Point } from './drawing-types';
import {
  createCircle,
  createLine,
  createPolygon,
  createRectangle,
  divideRange,
  interpolatePoint,
  translatePoint,
} from './shapes';

const BOTTOM_RAIL_M = 0.26;
const PODIUM = { lowestPlatform_m: 0.5, cageToBaseRatio: 0.48 };
const HANDRAIL_HEIGHT_M = 0.55;
const TREAD = { spacing_m: 0.2, thickness_m: 0.04, depthToRunRatio: 0.3 };
const LOW_PLATFORM = {
  lowestPlatform_m: 0.5,
  frameHeight_m: 0.5,
  hingeRadius_m: 0.04,
};

/** A flight of treads from `foot` to `landing`, with a handrail that meets the mid rail. */
function buildStairs(foot: Point, landing: Point): DrawingPart {
  const riserCount = Math.round(landing[1] / TREAD.spacing_m);
  const treadDepth_m = (landing[0] - foot[0]) * TREAD.depthToRunRatio;
  const treads = divideRange(0, 1, riserCount)
    .slice(1)
    .map(([fraction]) => {
      const [x_m, y_m] = interpolatePoint(foot, landing, fraction);
      return createRectangle(
        [x_m, y_m - TREAD.thickness_m],
        [Math.min(x_m + treadDepth_m, landing[0]), y_m],
      );
    });
  const firstTread = interpolatePoint(foot, landing, 1 / riserCount);
  const handrail = createLine(
    firstTread,
    translatePoint(firstTread, 0, HANDRAIL_HEIGHT_M),
    translatePoint(landing, 0, HANDRAIL_HEIGHT_M),
  );
  return {
    envelopes: [createPolygon(foot, [landing[0], 0], landing)],
    solids: treads,
    details: [...treads, handrail],
    structure: [createLine(foot, landing)],
  };
}

/** A one-person cage on castors, entered by its own steps. */
export function buildPodiumStep(method: AccessMethod, height_m: number): Assembly {
  const platformHeight_m = Math.max(PODIUM.lowestPlatform_m, calculatePlatformHeight(height_m));
  const right_m = method.footprint_m.d / 2;
  const cageLeft_m = right_m - method.footprint_m.d * PODIUM.cageToBaseRatio;
  const frameBottomLeft: Point = [cageLeft_m, BOTTOM_RAIL_M];
  const frameTopRight: Point = [right_m, platformHeight_m];
  return {
    platformHeight_m,
    parts: [
      buildStairs([-right_m, 0], [cageLeft_m, platformHeight_m]),
      ...buildCastorLegs(cageLeft_m, right_m, platformHeight_m),
      {
        envelopes: [createRectangle(frameBottomLeft, frameTopRight)],
        details: [createLine([right_m, BOTTOM_RAIL_M], frameBottomLeft, frameTopRight)],
      },
      buildGuardrails(cageLeft_m, right_m, platformHeight_m),
    ],
  };
}

/** A full-length deck on a base frame that folds about a central hinge. */
export function buildLowLevelPlatform(method: AccessMethod, height_m: number): Assembly {
  const { lowestPlatform_m, frameHeight_m, hingeRadius_m } = LOW_PLATFORM;
  const platformHeight_m = Math.max(lowestPlatform_m, calculatePlatformHeight(height_m));
  const halfBase_m = method.footprint_m.d / 2;
  const topRail_m = Math.min(platformHeight_m, BOTTOM_RAIL_M + frameHeight_m);
  const lowerHinge: Point = [0, BOTTOM_RAIL_M];
  const upperHinge: Point = [0, topRail_m];
  return {
    platformHeight_m,
    parts: [
      ...buildCastorLegs(-halfBase_m, halfBase_m, platformHeight_m),
      {
        envelopes: [createRectangle([-halfBase_m, BOTTOM_RAIL_M], [halfBase_m, platformHeight_m])],
        details: [
          createLine(lowerHinge, upperHinge),
          createLine([-halfBase_m, topRail_m], [halfBase_m, platformHeight_m]),
          createLine([-halfBase_m, topRail_m], lowerHinge, [halfBase_m, topRail_m]),
        ],
        structure: [createRectangle([-halfBase_m, BOTTOM_RAIL_M], [halfBase_m, topRail_m])],
      },
      buildSolid(createCircle(lowerHinge, hingeRadius_m), createCircle(upperHinge, hingeRadius_m)),
      buildGuardrails(-halfBase_m, halfBase_m, platformHeight_m),
    ],
  };
}
