import * as fc from 'fast-check';

import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';

import { buildEquipmentDrawing } from './build-equipment-drawing';
import type { EquipmentDrawing, Point, Shape } from './drawing-types';

const TOLERANCE_M = 1e-9;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const FREE_STANDING_METHODS = ACCESS_METHODS.filter(({ standoffRatio }) => standoffRatio === null);
const GUARDED_METHODS = ACCESS_METHODS.filter(({ hasGuardrails }) => hasGuardrails);

const scaleArbitrary = fc.integer({ min: 40, max: 200 }).map((percent) => percent / 100);
const drawingArbitrary = fc
  .tuple(
    fc.constantFrom(...ACCESS_METHODS),
    scaleArbitrary,
    scaleArbitrary,
    fc.integer({ min: 0, max: 110 }),
  )
  .map(([method, heightScale, lengthScale, heightPercent]) => {
    const maxHeight_m = method.maxHeight_m * heightScale;
    const footprint_m = { ...method.footprint_m, d: method.footprint_m.d * lengthScale };
    return buildEquipmentDrawing(
      { ...method, maxHeight_m, footprint_m },
      (maxHeight_m * heightPercent) / 100,
    );
  });

function buildDrawing(methodId: MethodId, height_m: number) {
  return buildEquipmentDrawing(getMethod(ACCESS_METHODS, methodId), height_m);
}

function isClose(actual: number, expected: number) {
  return Math.abs(actual - expected) < TOLERANCE_M;
}

function listPoints(shape: Shape): readonly Point[] {
  if (shape.kind !== 'circle') return shape.points;
  const [x_m, y_m] = shape.centre;
  return [-shape.radius_m, shape.radius_m].map((offset_m) => [x_m + offset_m, y_m + offset_m]);
}

function listSegments(shapes: readonly Shape[]) {
  return shapes
    .filter(({ kind }) => kind !== 'circle')
    .map(listPoints)
    .flatMap((points) =>
      points.slice(1).map((end, index) => {
        const start = points[index]!;
        return {
          start,
          end,
          run_m: Math.abs(end[0] - start[0]),
          rise_m: Math.abs(end[1] - start[1]),
        };
      }),
    );
}

function hasHorizontalMember(shapes: readonly Shape[], y_m: number) {
  return listSegments(shapes).some(
    ({ start, end, run_m }) => isClose(start[1], y_m) && isClose(end[1], y_m) && run_m > 0.5,
  );
}

/** Returns the lengths of the sloping members that are symmetric about the centre line. */
function listDiagonalLengths({ layers }: EquipmentDrawing) {
  return listSegments([...layers.structure, ...layers.details])
    .filter(({ start, end, rise_m }) => rise_m > TOLERANCE_M && isClose(start[0], -end[0]))
    .map(({ run_m, rise_m }) => Math.hypot(run_m, rise_m).toFixed(6));
}

describe('buildEquipmentDrawing', () => {
  it.each([
    [1, 3],
    [4.4, 4.4],
    [30, 10],
  ])('clamps height_m %d to workingHeight_m %d', (height_m, expected) => {
    expect(buildDrawing('tower_narrow', height_m).workingHeight_m).toBe(expected);
  });

  it('never exceeds an own maxHeight_m that is below minHeight_m', () => {
    const method = { ...getMethod(ACCESS_METHODS, 'leaning_ladder'), maxHeight_m: 2.9 };
    expect(buildEquipmentDrawing(method, 2).workingHeight_m).toBe(2.9);
  });

  it.each(FREE_STANDING_METHODS)('spans footprint_m.d at the base of $id', (method) => {
    const { layers, platformHeight_m } = buildEquipmentDrawing(method, method.maxHeight_m);
    const basePoints = layers.structure
      .flatMap(listPoints)
      .filter(([, y_m]) => y_m < platformHeight_m! / 4);
    expect(basePoints.map(([x_m]) => x_m)).toEqual(
      expect.arrayContaining([-method.footprint_m.d / 2, method.footprint_m.d / 2]),
    );
  });

  it('keeps the platform at its lowest position when height_m − 2 is below it', () => {
    expect(buildDrawing('hop_up', 1.5).platformHeight_m).toBe(0.5);
  });

  it('keeps every point finite, above ground and inside bounds for any own figures', () => {
    fc.assert(
      fc.property(drawingArbitrary, ({ layers, bounds }) =>
        Object.values(layers)
          .flat()
          .flatMap(listPoints)
          .every(
            ([x_m, y_m]) =>
              Number.isFinite(x_m + y_m) &&
              x_m >= bounds.left_m &&
              x_m <= bounds.right_m &&
              y_m >= -TOLERANCE_M &&
              y_m <= bounds.top_m,
          ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('includes the base in bounds for any own figures', () => {
    fc.assert(
      fc.property(
        drawingArbitrary,
        ({ bounds, baseLength_m }) =>
          bounds.left_m <= -baseLength_m / 2 && bounds.right_m >= baseLength_m / 2,
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each(GUARDED_METHODS)('$id platform', (method) => {
  const { layers } = buildEquipmentDrawing(method, method.maxHeight_m - 0.2);
  const expectedPlatform_m = method.maxHeight_m - 2.2;

  it.each([
    ['deck', 0],
    ['mid rail', 0.55],
    ['top rail', 1],
  ])('has a level %s %d m above height_m − 2', (_member, offset_m) => {
    expect(hasHorizontalMember(layers.structure, expectedPlatform_m + offset_m)).toBe(true);
  });

  it('has a toe board', () => {
    expect(hasHorizontalMember(layers.solids, expectedPlatform_m + 0.15)).toBe(true);
  });
});

describe.each(['tower_narrow', 'tower_wide'] as const)('%s', (methodId) => {
  it.each([3, 10])('has a stabiliser from the ground to each upright at %d m', (height_m) => {
    const { layers, baseLength_m } = buildDrawing(methodId, height_m);
    const stabilisers = listSegments(layers.structure).filter(
      ({ start, rise_m }) => start[1] === 0 && Math.abs(start[0]) > baseLength_m / 2 && rise_m > 1,
    );
    expect(stabilisers.map(({ end }) => end[0])).toEqual([-baseLength_m / 2, baseLength_m / 2]);
  });

  it('has a castor under each upright', () => {
    const { layers, baseLength_m } = buildDrawing(methodId, 3);
    const castors = layers.structure.filter((shape) => shape.kind === 'circle');
    expect(castors.map(({ centre }) => centre[0])).toEqual([-baseLength_m / 2, baseLength_m / 2]);
  });

  it('gains braced frames as height_m increases', () => {
    const lowBraceCount = listDiagonalLengths(buildDrawing(methodId, 3)).length;
    expect(listDiagonalLengths(buildDrawing(methodId, 10)).length).toBeGreaterThan(lowBraceCount);
  });
});

describe.each(['scissor_electric', 'scissor_rough_terrain'] as const)('%s', (methodId) => {
  it('keeps its arm count and arm length as it rises', () => {
    const stowedLengths = listDiagonalLengths(buildDrawing(methodId, 3));
    expect(stowedLengths).not.toHaveLength(0);
    expect(listDiagonalLengths(buildDrawing(methodId, 12))).toEqual(stowedLengths);
  });
});

describe.each(['leaning_ladder', 'combination_ladder'] as const)('%s', (methodId) => {
  it('uses the standoff as baseLength_m', () => {
    expect(buildDrawing(methodId, 4).baseLength_m).toBe(1);
  });

  it('runs a stile from the standoff to the wall at height_m', () => {
    expect(listSegments(buildDrawing(methodId, 4).layers.structure)).toContainEqual(
      expect.objectContaining({ start: [-0.5, 0], end: [0.5, 4] }),
    );
  });
});
