import type { Range } from './arithmetic';

// All coordinates are pixels of the stored photo, so that results do not depend on the screen.

export interface PhotoPoint {
  x: number;
  y: number;
}

export interface ReferenceLine {
  start: PhotoPoint;
  end: PhotoPoint;
}

export interface PhotoSize {
  width_px: number;
  height_px: number;
}

export const OVERLAY_SCALE_RANGE: Range = { min: 0.9, max: 1.1 };

/**
 * Shortest reference line, as a fraction of the photo's longer side. A finger sets each end to
 * about 0.5% of that side, so a shorter line's error could exceed the ±10% that a pinch corrects.
 */
const MIN_REFERENCE_FRACTION = 0.1;

export function measureLine({ start, end }: ReferenceLine): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function isReferenceTooShort(line: ReferenceLine, photo: PhotoSize): boolean {
  return measureLine(line) < MIN_REFERENCE_FRACTION * Math.max(photo.width_px, photo.height_px);
}

export function calculatePxPerMetre(line: ReferenceLine, refLength_m: number): number {
  return measureLine(line) / refLength_m;
}
