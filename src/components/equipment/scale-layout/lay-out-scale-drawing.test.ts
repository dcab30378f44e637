import * as fc from 'fast-check';

import { buildEquipmentDrawing } from '@/components/equipment/drawing/build-equipment-drawing';
import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import type { AccessMethod } from '@/domain/catalogue-types';

import { measureLabelWidth, type Label } from './labels';
import { layOutScaleDrawing } from './lay-out-scale-drawing';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const HOP_UP = getMethod(ACCESS_METHODS, 'hop_up');

const scaleArbitrary = fc.integer({ min: 4, max: 20 }).map((tenths) => tenths / 10);
const inputArbitrary = fc.record({
  method: fc
    .tuple(fc.constantFrom(...ACCESS_METHODS), scaleArbitrary, scaleArbitrary)
    .map(([method, heightScale, lengthScale]) => ({
      ...method,
      maxHeight_m: method.maxHeight_m * heightScale,
      footprint_m: { ...method.footprint_m, d: method.footprint_m.d * lengthScale },
    })),
  jobHeight_m: fc.integer({ min: 5, max: 300 }).map((tenths) => tenths / 10),
  width: fc.integer({ min: 288, max: 600 }),
  height: fc.integer({ min: 220, max: 260 }),
});

function createLayout(method: AccessMethod, jobHeight_m: number, width = 288, height = 220) {
  const drawing = buildEquipmentDrawing(method, jobHeight_m);
  return layOutScaleDrawing({ method, drawing, jobHeight_m, width, height });
}

function listLabelTexts(method: AccessMethod, jobHeight_m: number) {
  return createLayout(method, jobHeight_m).labels.map(({ text }) => text);
}

function hasOverlap(first: Label, second: Label) {
  return (
    first.x < second.x + measureLabelWidth(second) &&
    second.x < first.x + measureLabelWidth(first) &&
    first.y - first.fontSize < second.y &&
    second.y - second.fontSize < first.y
  );
}

describe('layOutScaleDrawing', () => {
  it('keeps every label inside the canvas', () => {
    fc.assert(
      fc.property(inputArbitrary, ({ method, jobHeight_m, width, height }) =>
        createLayout(method, jobHeight_m, width, height).labels.every(
          (label) =>
            label.x >= 0 &&
            label.x + measureLabelWidth(label) <= width &&
            label.y >= label.fontSize &&
            label.y <= height,
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps labels from overlapping each other', () => {
    fc.assert(
      fc.property(inputArbitrary, ({ method, jobHeight_m, width, height }) => {
        const { labels } = createLayout(method, jobHeight_m, width, height);
        return labels.every(
          (label, index) => !labels.slice(index + 1).some((other) => hasOverlap(label, other)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('labels a ladder with its standoff and pitch, and no platform', () => {
    expect(listLabelTexts(getMethod(ACCESS_METHODS, 'leaning_ladder'), 4)).toEqual([
      '1.8 m',
      '4.0 m',
      'WORKING',
      '1.0 m',
      'STANDOFF',
      '75°',
    ]);
  });

  it('does not round up an own maxHeight_m', () => {
    expect(listLabelTexts({ ...HOP_UP, maxHeight_m: 2.49 }, 2.5)).toContain('2.49 m');
  });

  it('marks jobHeight_m when it exceeds maxHeight_m', () => {
    expect(listLabelTexts(HOP_UP, 9)).toContain('Job 9.0 m');
  });

  it('keeps the same scale however far jobHeight_m exceeds maxHeight_m', () => {
    expect(createLayout(HOP_UP, 30).projection.pxPerMetre).toBe(
      createLayout(HOP_UP, 2.6).projection.pxPerMetre,
    );
  });
});
