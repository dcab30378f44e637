import type { AccessMethod } from '@/domain/catalogue-types';
import { calculatePlatformHeight } from '@/domain/geometry';

import { buildCastorLegs, buildGuardrails, buildLadderSection } from './common-parts';
import type { Assembly, DrawingPart, Point, Shape } from './drawing-types';
import {
  createLine,
  createRectangle,
  divideRange,
  interpolatePoint,
  translatePoint,
} from './shapes';

type Bracing = 'alternating' | 'crossed';

const LOWEST_PLATFORM_M = 0.6;
const BOTTOM_RAIL_M = 0.32;
const MAX_FRAME_HEIGHT_M = 2;
const LADDER_TO_BASE_RATIO = 0.18;
/** Taller towers take longer stabilisers, clamped higher. */
const STABILISER = {
  minClampHeight_m: 1.3,
  maxClampHeight_m: 2.8,
  clampToPlatformRatio: 0.5,
  reachToClampRatio: 0.45,
  strutFraction: 0.3,
  footHalfLength_m: 0.08,
};

/** `uprightX_m` is signed: negative for the left stabiliser. */
function buildStabiliser(uprightX_m: number, platformHeight_m: number): DrawingPart {
  const clampHeight_m = Math.min(
    STABILISER.maxClampHeight_m,
    Math.max(STABILISER.minClampHeight_m, platformHeight_m * STABILISER.clampToPlatformRatio),
  );
  const reach_m = Math.sign(uprightX_m) * clampHeight_m * STABILISER.reachToClampRatio;
  const foot: Point = [uprightX_m + reach_m, 0];
  const clamp: Point = [uprightX_m, clampHeight_m];
  const strutEnd = interpolatePoint(foot, clamp, STABILISER.strutFraction);
  return {
    details: [createLine(strutEnd, [uprightX_m, strutEnd[1]])],
    structure: [
      createLine(foot, clamp),
      createLine(
        translatePoint(foot, -STABILISER.footHalfLength_m, 0),
        translatePoint(foot, STABILISER.footHalfLength_m, 0),
      ),
    ],
  };
}

function buildFrames(
  halfBase_m: number,
  platformHeight_m: number,
  bracing: Bracing,
): DrawingPart[] {
  const frameCount = Math.ceil((platformHeight_m - BOTTOM_RAIL_M) / MAX_FRAME_HEIGHT_M);
  return divideRange(BOTTOM_RAIL_M, platformHeight_m, frameCount).map(
    ([bottom_m, top_m], index) => {
      const frame = createRectangle([-halfBase_m, bottom_m], [halfBase_m, top_m]);
      const startX_m = index % 2 === 0 ? -halfBase_m : halfBase_m;
      const braces: Shape[] = [createLine([startX_m, bottom_m], [-startX_m, top_m])];
      if (bracing === 'crossed') braces.push(createLine([-startX_m, bottom_m], [startX_m, top_m]));
      return { envelopes: [frame], details: braces, structure: [frame] };
    },
  );
}

/** The ladder built into the right end frame, in thin strokes so that the frames dominate. */
function buildEndLadder(baseLength_m: number, platformHeight_m: number): DrawingPart {
  const x_m = baseLength_m / 2;
  const { details = [], structure = [] } = buildLadderSection(
    [x_m, BOTTOM_RAIL_M],
    [x_m, platformHeight_m],
    baseLength_m * LADDER_TO_BASE_RATIO,
  );
  return { details: [...details, ...structure] };
}

function buildTower(method: AccessMethod, height_m: number, bracing: Bracing): Assembly {
  const platformHeight_m = Math.max(LOWEST_PLATFORM_M, calculatePlatformHeight(height_m));
  const halfBase_m = method.footprint_m.d / 2;
  return {
    platformHeight_m,
    parts: [
      ...buildCastorLegs(-halfBase_m, halfBase_m, BOTTOM_RAIL_M),
      buildStabiliser(-halfBase_m, platformHeight_m),
      buildStabiliser(halfBase_m, platformHeight_m),
      ...buildFrames(halfBase_m, platformHeight_m, bracing),
      buildEndLadder(method.footprint_m.d, platformHeight_m),
      buildGuardrails(-halfBase_m, halfBase_m, platformHeight_m),
    ],
  };
}

export function buildNarrowTower(method: AccessMethod, height_m: number): Assembly {
  return buildTower(method, height_m, 'alternating');
}

export function buildWideTower(method: AccessMethod, height_m: number): Assembly {
  return buildTower(method, height_m, 'crossed');
}
