import type { DrawingBounds } from '@/components/equipment/drawing/drawing-types';
import { clampToRange, roundToDecimals } from '@/domain/arithmetic';
import {
  OVERLAY_SCALE_RANGE,
  type PhotoSize,
  type PhotoPoint,
  type ReferenceLine,
} from '@/domain/photo-scale';

// Coordinates are in pixels of the photo.

/** `x` and `y` locate the centre of the outline's base. */
export interface OutlinePose extends PhotoPoint {
  scale: number;
}

/** The outline's extent and the photo that it is laid over. */
export interface OverlayScene {
  photo: PhotoSize;
  bounds: DrawingBounds;
  pxPerMetre: number;
}

/** One press of an arrow button, as a fraction of the photo's longer side. */
const NUDGE_FRACTION = 0.01;
/** The part of the outline that always stays on the photo, as a fraction of the photo's height. */
const MIN_VISIBLE_FRACTION = 0.1;

/** Screen dp per photo pixel, for the whole photo letterboxed in `viewport`. */
export function calculateDisplayScale(
  photo: PhotoSize,
  viewport: { width: number; height: number },
): number {
  return Math.min(viewport.width / photo.width_px, viewport.height / photo.height_px);
}

export function getInitialLine({ width_px, height_px }: PhotoSize): ReferenceLine {
  return {
    start: { x: width_px / 2, y: height_px * 0.45 },
    end: { x: width_px / 2, y: height_px * 0.8 },
  };
}

export function clampToPhoto(point: PhotoPoint, photo: PhotoSize): PhotoPoint {
  return {
    x: clampToRange(point.x, { min: 0, max: photo.width_px }),
    y: clampToRange(point.y, { min: 0, max: photo.height_px }),
  };
}

export function nudgePoint(point: PhotoPoint, direction: PhotoPoint, photo: PhotoSize): PhotoPoint {
  const distance = NUDGE_FRACTION * Math.max(photo.width_px, photo.height_px);
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** Keeps part of the outline on the photo. Its base may go below it, to show a tall outline's top. */
export function clampPose(
  pose: OutlinePose,
  { photo, bounds, pxPerMetre }: OverlayScene,
): OutlinePose {
  'worklet';
  const scale = clampToRange(pose.scale, OVERLAY_SCALE_RANGE);
  const outlineHeight = bounds.top_m * pxPerMetre * scale;
  const minVisibleHeight = Math.min(outlineHeight, MIN_VISIBLE_FRACTION * photo.height_px);
  return {
    x: clampToRange(pose.x, { min: 0, max: photo.width_px }),
    y: clampToRange(pose.y, {
      min: minVisibleHeight,
      max: photo.height_px + outlineHeight - minVisibleHeight,
    }),
    scale,
  };
}

/** Rounds the scale to a whole percentage, so that the printed figure is the drawn one. */
export function snapPose(pose: OutlinePose, scene: OverlayScene): OutlinePose {
  return clampPose({ ...pose, scale: roundToDecimals(pose.scale, 2) }, scene);
}

/** Stands the outline level with the lower end of the reference line, which is usually the ground. */
export function getInitialPose(line: ReferenceLine, scene: OverlayScene): OutlinePose {
  return clampPose(
    { x: scene.photo.width_px * 0.6, y: Math.max(line.start.y, line.end.y), scale: 1 },
    scene,
  );
}

export function isOutlineLargerThanPhoto(
  pose: OutlinePose,
  { photo, bounds, pxPerMetre }: OverlayScene,
): boolean {
  const scaledPxPerMetre = pxPerMetre * pose.scale;
  return (
    bounds.top_m * scaledPxPerMetre > photo.height_px ||
    (bounds.right_m - bounds.left_m) * scaledPxPerMetre > photo.width_px
  );
}

export function formatPoseScale({ scale }: OutlinePose): string {
  return `${Math.round(scale * 100)}%`;
}
