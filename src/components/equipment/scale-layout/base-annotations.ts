import type { Projection } from '@/components/equipment/drawing/drawing-types';
import { formatMetres } from '@/domain/format';

import { createCaption, createValue, measureLabelWidth, type Annotation } from './labels';

const BASE_DIMENSION = { lineOffset: 10, tickHalfLength: 4, baselineOffset: 28, wordGap: 6 };
const PITCH = { arcToStandoffRatio: 0.42, labelGap: 3 };

/** Lays out the dimension line under the base, with its value and `captionText` centred below. */
export function layOutBaseDimension(
  baseLength_m: number,
  captionText: string,
  { pxPerMetre, originX, originY }: Projection,
): Annotation {
  const { lineOffset, tickHalfLength, baselineOffset, wordGap } = BASE_DIMENSION;
  const length = baseLength_m * pxPerMetre;
  const leftX = originX - length / 2;
  const lineY = originY + lineOffset;
  const ticks = [leftX, leftX + length].map(
    (x) => `M${x} ${lineY - tickHalfLength}v${2 * tickHalfLength}`,
  );

  const value = createValue(formatMetres(baseLength_m));
  const caption = createCaption(captionText);
  const captionOffset = measureLabelWidth(value) + wordGap;
  const x = originX - (captionOffset + measureLabelWidth(caption)) / 2;
  const y = originY + baselineOffset;
  return {
    path: `M${leftX} ${lineY}h${length}${ticks.join('')}`,
    labels: [
      { ...value, x, y },
      { ...caption, x: x + captionOffset, y },
    ],
  };
}

/** Lays out the arc between the ground and a ladder, labelled between the ladder and its wall. */
export function layOutPitchArc(
  pitch_deg: number,
  standoff_m: number,
  { pxPerMetre, originX, originY }: Projection,
): Annotation {
  const standoff = standoff_m * pxPerMetre;
  const footX = originX - standoff / 2;
  const radius = standoff * PITCH.arcToStandoffRatio;
  const pitch_rad = (pitch_deg * Math.PI) / 180;
  const endX = footX + radius * Math.cos(pitch_rad);
  const endY = originY - radius * Math.sin(pitch_rad);
  const label = createCaption(`${pitch_deg}°`, 'accent');
  return {
    path: `M${footX + radius} ${originY}A${radius} ${radius} 0 0 0 ${endX} ${endY}`,
    labels: [
      {
        ...label,
        x: footX + standoff - PITCH.labelGap - measureLabelWidth(label),
        y: endY - PITCH.labelGap,
      },
    ],
  };
}
