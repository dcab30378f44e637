import { buildLadderSection, buildSolid } from './common-parts';
import type { Assembly, DrawingPart, Point } from './drawing-types';
import {
  createBar,
  createCircle,
  createLine,
  createRectangle,
  divideRange,
  interpolatePoint,
  translatePoint,
} from './shapes';

const LADDER_WIDTH_M = 0.38;
/** The part of an extension ladder's length, as fractions, where its two sections overlap. */
const OVERLAP = { start: 0.42, end: 0.6, thickness_m: 0.07 };
const FOOT = { halfLength_m: 0.06, height_m: 0.05 };
const COMBINATION_SECTION_COUNT = 3;
const HINGE_RADIUS_M = 0.075;
const STABILISER_BAR = { overhang_m: 0.3, height_m: 0.06, strutHeight_m: 0.55 };

function buildFoot([x_m]: Point): DrawingPart {
  return buildSolid(
    createRectangle([x_m - FOOT.halfLength_m, 0], [x_m + FOOT.halfLength_m, FOOT.height_m]),
  );
}

/** Returns `point` on the wall-side stile and its counterpart on the other stile. */
function listStilePoints(point: Point): Point[] {
  return [point, translatePoint(point, -LADDER_WIDTH_M, 0)];
}

/** A two-section extension ladder. */
export function buildLeaningLadder(standoff_m: number, height_m: number): Assembly {
  const foot: Point = [-standoff_m / 2, 0];
  const overlaps = listStilePoints(foot).map((stileFoot) => {
    const stileTop = translatePoint(stileFoot, standoff_m, height_m);
    return createBar(
      interpolatePoint(stileFoot, stileTop, OVERLAP.start),
      interpolatePoint(stileFoot, stileTop, OVERLAP.end),
      OVERLAP.thickness_m,
    );
  });
  return {
    platformHeight_m: null,
    parts: [
      buildLadderSection(foot, [standoff_m / 2, height_m], LADDER_WIDTH_M),
      buildSolid(...overlaps),
      ...listStilePoints(foot).map(buildFoot),
    ],
  };
}

/** Three hinged sections on a stabiliser bar, in the leaning mode that the standoff rule assumes. */
export function buildCombinationLadder(standoff_m: number, height_m: number): Assembly {
  const foot: Point = [-standoff_m / 2, 0];
  const top: Point = [standoff_m / 2, height_m];
  const hinges = divideRange(0, 1, COMBINATION_SECTION_COUNT)
    .slice(1)
    .flatMap(([fraction]) => listStilePoints(interpolatePoint(foot, top, fraction)))
    .map((centre) => createCircle(centre, HINGE_RADIUS_M));
  const barLeft_m = foot[0] - LADDER_WIDTH_M - STABILISER_BAR.overhang_m;
  const barRight_m = foot[0] + STABILISER_BAR.overhang_m;
  const strutTop = interpolatePoint(foot, top, STABILISER_BAR.strutHeight_m / height_m);
  return {
    platformHeight_m: null,
    parts: [
      buildLadderSection(foot, top, LADDER_WIDTH_M),
      buildSolid(...hinges, createRectangle([barLeft_m, 0], [barRight_m, STABILISER_BAR.height_m])),
      {
        structure: [
          createLine(
            [barLeft_m, STABILISER_BAR.height_m],
            translatePoint(strutTop, -LADDER_WIDTH_M, 0),
          ),
        ],
      },
    ],
  };
}
