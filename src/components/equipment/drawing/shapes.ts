import type { Point, Shape } from './drawing-types';

export function createLine(...points: Point[]): Shape {
  return { kind: 'polyline', points };
}

/** `points` run anticlockwise: overlapping fills of opposite winding would cancel out. */
export function createPolygon(...points: Point[]): Shape {
  return { kind: 'polygon', points };
}

export function createCircle(centre: Point, radius_m: number): Shape {
  return { kind: 'circle', centre, radius_m };
}

export function createRectangle([left_m, bottom_m]: Point, [right_m, top_m]: Point): Shape {
  return createPolygon([left_m, bottom_m], [right_m, bottom_m], [right_m, top_m], [left_m, top_m]);
}

/** Returns a rectangle of `thickness_m` whose centre line runs from `start` to `end`. */
export function createBar(start: Point, end: Point, thickness_m: number): Shape {
  const angle_rad = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const normalX_m = (-Math.sin(angle_rad) * thickness_m) / 2;
  const normalY_m = (Math.cos(angle_rad) * thickness_m) / 2;
  return createPolygon(
    translatePoint(start, -normalX_m, -normalY_m),
    translatePoint(end, -normalX_m, -normalY_m),
    translatePoint(end, normalX_m, normalY_m),
    translatePoint(start, normalX_m, normalY_m),
  );
}

export function translatePoint([x_m, y_m]: Point, deltaX_m: number, deltaY_m: number): Point {
  return [x_m + deltaX_m, y_m + deltaY_m];
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return translatePoint(start, (end[0] - start[0]) * fraction, (end[1] - start[1]) * fraction);
}

/** Divides `start`..`end` into `count` equal, adjoining intervals. */
export function divideRange(start: number, end: number, count: number): [number, number][] {
  const step = (end - start) / count;
  return Array.from({ length: count }, (_, index) => [
    start + step * index,
    start + step * (index + 1),
  ]);
}
