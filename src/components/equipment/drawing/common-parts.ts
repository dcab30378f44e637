import type { DrawingPart, Point, Shape } from './drawing-types';
import {
  createCircle,
  createLine,
  createPolygon,
  createRectangle,
  divideRange,
  interpolatePoint,
  translatePoint,
} from './shapes';

export const GUARDRAIL_HEIGHT_M = 1;

const MID_RAIL_HEIGHT_M = 0.55;
const TOE_BOARD_HEIGHT_M = 0.15;
const CASTOR_RADIUS_M = 0.075;
const BRAKE_PEDAL_HEIGHT_M = 0.2;
const RUNG_SPACING_M = 0.28;
const HUB_TO_WHEEL_RATIO = 0.45;
const CONTROL_BOX = { length_m: 0.22, height_m: 0.2, inset_m: 0.08 };

/** Returns `shapes` both outlined and filled. */
export function buildSolid(...shapes: Shape[]): DrawingPart {
  return { structure: shapes, solids: shapes };
}

/** Top rail, mid rail and toe board above a deck, with posts that form `bayCount` bays. */
export function buildGuardrails(
  left_m: number,
  right_m: number,
  deck_m: number,
  bayCount = 1,
): DrawingPart {
  const topRail_m = deck_m + GUARDRAIL_HEIGHT_M;
  const midRail_m = deck_m + MID_RAIL_HEIGHT_M;
  const enclosure = createRectangle([left_m, deck_m], [right_m, topRail_m]);
  const toeBoard = createRectangle([left_m, deck_m], [right_m, deck_m + TOE_BOARD_HEIGHT_M]);
  const posts = divideRange(left_m, right_m, bayCount)
    .slice(1)
    .map(([x_m]) => createLine([x_m, deck_m + TOE_BOARD_HEIGHT_M], [x_m, topRail_m]));
  return {
    envelopes: [enclosure],
    solids: [toeBoard],
    details: [toeBoard, ...posts],
    structure: [enclosure, createLine([left_m, midRail_m], [right_m, midRail_m])],
  };
}

/** The control box of a powered lift, hung from the top rail at `right_m`. */
export function buildControlBox(right_m: number, deck_m: number): DrawingPart {
  const topRight: Point = [right_m - CONTROL_BOX.inset_m, deck_m + GUARDRAIL_HEIGHT_M];
  const box = createRectangle(
    translatePoint(topRight, -CONTROL_BOX.length_m, -CONTROL_BOX.height_m),
    topRight,
  );
  return { solids: [box], details: [box] };
}

/** `pedalDirection` is the sign of x in which the brake pedal points. */
function buildCastorLeg(x_m: number, top_m: number, pedalDirection: -1 | 1): DrawingPart {
  const wheel = createCircle([x_m, CASTOR_RADIUS_M], CASTOR_RADIUS_M);
  const diameter_m = 2 * CASTOR_RADIUS_M;
  return {
    solids: [wheel],
    details: [
      createLine([x_m, diameter_m], [x_m + pedalDirection * diameter_m, BRAKE_PEDAL_HEIGHT_M]),
    ],
    structure: [wheel, createLine([x_m, diameter_m], [x_m, top_m])],
  };
}

/** Two uprights on braked castors, from the ground to `top_m`. */
export function buildCastorLegs(left_m: number, right_m: number, top_m: number): DrawingPart[] {
  return [buildCastorLeg(left_m, top_m, -1), buildCastorLeg(right_m, top_m, 1)];
}

export function buildWheel(x_m: number, radius_m: number): DrawingPart {
  const centre: Point = [x_m, radius_m];
  return {
    ...buildSolid(createCircle(centre, radius_m)),
    details: [createCircle(centre, radius_m * HUB_TO_WHEEL_RATIO)],
  };
}

/**
 * One stile runs from `foot` to `top` and the other `width_m` to its left. A true side view would
 * hide the rungs, so ladders are drawn obliquely.
 */
export function buildLadderSection(foot: Point, top: Point, width_m: number): DrawingPart {
  const leftFoot = translatePoint(foot, -width_m, 0);
  const leftTop = translatePoint(top, -width_m, 0);
  const rungCount = Math.max(1, Math.round((top[1] - foot[1]) / RUNG_SPACING_M));
  return {
    envelopes: [createPolygon(leftFoot, foot, top, leftTop)],
    details: divideRange(0, 1, rungCount).map(([start, end]) => {
      const rungEnd = interpolatePoint(foot, top, (start + end) / 2);
      return createLine(translatePoint(rungEnd, -width_m, 0), rungEnd);
    }),
    structure: [createLine(foot, top), createLine(leftFoot, leftTop)],
  };
}
