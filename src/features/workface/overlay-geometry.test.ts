import * as fc from 'fast-check';

import { isReferenceTooShort } from '@/domain/photo-scale';

import {
  calculateDisplayScale,
  clampPose,
  formatPoseScale,
  getInitialLine,
  getInitialPose,
  isOutlineLargerThanPhoto,
  nudgePoint,
  snapPose,
} from './overlay-geometry';

const PHOTO = { width_px: 1500, height_px: 2000 };
const SCENE = { photo: PHOTO, pxPerMetre: 200, bounds: { left_m: -0.9, right_m: 0.9, top_m: 3 } };
const POSE = { x: 750, y: 1500, scale: 1 };

describe('calculateDisplayScale', () => {
  it.each([
    [0.24, 1500, 2000],
    [0.18, 2000, 1500],
    [0.24, 900, 2000],
    [2, 180, 120],
  ])('returns %p for a %p × %p photo in a 360 × 480 viewport', (expected, width_px, height_px) => {
    const viewport = { width: 360, height: 480 };
    expect(calculateDisplayScale({ width_px, height_px }, viewport)).toBeCloseTo(expected);
  });
});

describe('getInitialLine', () => {
  it.each([
    [1500, 2000],
    [2000, 900],
  ])('is long enough to use in a %p × %p photo', (width_px, height_px) => {
    const photo = { width_px, height_px };
    expect(isReferenceTooShort(getInitialLine(photo), photo)).toBe(false);
  });
});

describe('nudgePoint', () => {
  it('moves by 1% of the longer side along either axis', () => {
    expect(nudgePoint({ x: 100, y: 100 }, { x: -1, y: 1 }, PHOTO)).toEqual({ x: 80, y: 120 });
  });
});

describe('clampPose', () => {
  it.each([
    [0.5, 0.9],
    [0.9, 0.9],
    [1.1, 1.1],
    [1.11, 1.1],
  ])('limits a scale of %p to %p', (scale, expected) => {
    expect(clampPose({ ...POSE, scale }, SCENE)).toEqual({ ...POSE, scale: expected });
  });

  it('lets the top of a 27 m outline be dragged into a photo of 10 m', () => {
    const scene = { ...SCENE, bounds: { ...SCENE.bounds, top_m: 27 } };
    const baseY = 27 * 200 + 1000;
    expect(clampPose({ ...POSE, y: baseY }, scene).y).toBe(baseY);
  });

  it('keeps part of the outline on the photo for any pose and pxPerMetre', () => {
    const coordinate = fc.integer({ min: -1e6, max: 1e6 });
    fc.assert(
      fc.property(
        coordinate,
        coordinate,
        fc.integer({ min: 10, max: 25_000 }),
        (x, y, pxPerMetre) => {
          const pose = clampPose({ x, y, scale: 1 }, { ...SCENE, pxPerMetre });
          expect(Math.abs(pose.x - PHOTO.width_px / 2)).toBeLessThanOrEqual(PHOTO.width_px / 2);
          expect(pose.y).toBeGreaterThan(0);
          expect(pose.y - SCENE.bounds.top_m * pxPerMetre).toBeLessThan(PHOTO.height_px);
        },
      ),
    );
  });
});

describe('snapPose', () => {
  it('rounds the scale to the percentage that is printed', () => {
    const pose = snapPose({ ...POSE, scale: 0.9438 }, SCENE);
    expect([pose.scale, formatPoseScale(pose)]).toEqual([0.94, '94%']);
  });
});

describe('getInitialPose', () => {
  it.each([
    [900, 1600],
    [1600, 900],
  ])(
    'stands the outline at true scale on the lower end of a line from y %p to %p',
    (startY, endY) => {
      const line = { start: { x: 100, y: startY }, end: { x: 100, y: endY } };
      expect(getInitialPose(line, SCENE)).toMatchObject({ y: 1600, scale: 1 });
    },
  );
});

describe('isOutlineLargerThanPhoto', () => {
  it.each([
    [false, { top_m: 10 }, 1],
    [true, { top_m: 10.1 }, 1],
    [true, { top_m: 10 }, 1.02],
    [true, { left_m: -4, right_m: 4 }, 1],
  ])('returns %p for %j at scale %p in a photo of 7.5 × 10 m', (expected, bounds, scale) => {
    const scene = { ...SCENE, bounds: { ...SCENE.bounds, ...bounds } };
    expect(isOutlineLargerThanPhoto({ ...POSE, scale }, scene)).toBe(expected);
  });
});
