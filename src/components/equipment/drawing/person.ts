import type { Point, Shape } from './drawing-types';
import { createPolygon } from './shapes';

export const PERSON_HEIGHT_M = 1.8;
export const PERSON_WIDTH_M = 0.6;

// Right half of a standing figure, from the crown to the inseam.
// prettier-ignore
const HALF_OUTLINE: readonly Point[] = [
  // Hard hat
  [0.02, PERSON_HEIGHT_M], [0.07, 1.78], [0.1, 1.745], [0.11, 1.7], [0.14, 1.69], [0.14, 1.67],
  // Head and neck
  [0.09, 1.67], [0.088, 1.61], [0.07, 1.565], [0.05, 1.54], [0.055, 1.5],
  // Shoulder and arm
  [0.18, 1.47], [0.225, 1.44], [0.25, 1.38], [0.285, 1.12], [PERSON_WIDTH_M / 2, 0.85],
  [0.285, 0.79], [0.25, 0.785], [0.228, 0.84], [0.2, 1.1], [0.175, 1.28],
  // Torso, leg and boot
  [0.16, 1.06], [0.18, 0.88], [0.17, 0.5], [0.16, 0.1], [0.215, 0.04], [0.215, 0], [0.06, 0],
  [0.05, 0.48], [0.01, 0.82],
];

/** Silhouette of a worker standing at the origin. */
export const PERSON_SHAPE: Shape = createPolygon(
  ...HALF_OUTLINE.map(([x_m, y_m]): Point => [-x_m, y_m]),
  ...[...HALF_OUTLINE].reverse(),
);
