import {
  measureLine,
  type PhotoSize,
  type PhotoPoint,
  type ReferenceLine,
} from '@/domain/photo-scale';

import { clampToPhoto } from './overlay-geometry';

// Coordinates are in pixels of the photo.

export interface LineDrag {
  /** The line and the touch when the drag began. */
  line: ReferenceLine;
  origin: PhotoPoint;
  movedEnd: keyof ReferenceLine;
}

/** Takes the nearer end if it is within `handleRadius`, and otherwise begins a new line. */
export function startLineDrag(
  line: ReferenceLine,
  origin: PhotoPoint,
  handleRadius: number,
): LineDrag {
  const startDistance = measureLine({ start: line.start, end: origin });
  const endDistance = measureLine({ start: line.end, end: origin });
  if (Math.min(startDistance, endDistance) > handleRadius) {
    return { line: { start: origin, end: origin }, origin, movedEnd: 'end' };
  }
  return { line, origin, movedEnd: startDistance < endDistance ? 'start' : 'end' };
}

/** Moves the end by as much as the touch has moved, so that the finger need not cover it. */
export function moveLineEnd(
  { line, origin, movedEnd }: LineDrag,
  touch: PhotoPoint,
  photo: PhotoSize,
): ReferenceLine {
  const { x, y } = line[movedEnd];
  return {
    ...line,
    [movedEnd]: clampToPhoto({ x: x + touch.x - origin.x, y: y + touch.y - origin.y }, photo),
  };
}
