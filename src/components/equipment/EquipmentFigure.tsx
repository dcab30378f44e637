import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { EquipmentDrawing, Projection } from './drawing/drawing-types';
import { formatPathData } from './drawing/path-data';

interface EquipmentFigureProps extends Projection {
  drawing: EquipmentDrawing;
  color: string;
  /** Stroke width of the structure, in pixels. Details are drawn thinner. */
  strokeWidth: number;
  /** Colour of an outline under the strokes, for contrast against a photo. */
  haloColor?: string;
}

const ENVELOPE_OPACITY = 0.08;
const SOLID_OPACITY = 0.26;
const DETAIL_STROKE_RATIO = 0.6;
const HALO_OPACITY = 0.8;

export function EquipmentFigure({
  drawing,
  pxPerMetre,
  originX,
  originY,
  color,
  strokeWidth,
  haloColor,
}: EquipmentFigureProps): ReactElement {
  const projection = { pxPerMetre, originX, originY };
  const { envelopes, solids, details, structure } = drawing.layers;
  const detailPath = formatPathData(details, projection);
  const structurePath = formatPathData(structure, projection);
  const detailWidth = strokeWidth * DETAIL_STROKE_RATIO;

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={formatPathData(envelopes, projection)} fill={color} fillOpacity={ENVELOPE_OPACITY} />
      <Path d={formatPathData(solids, projection)} fill={color} fillOpacity={SOLID_OPACITY} />
      {haloColor !== undefined && (
        <G fill="none" stroke={haloColor} strokeOpacity={HALO_OPACITY}>
          <Path d={detailPath} strokeWidth={detailWidth + strokeWidth} />
          <Path d={structurePath} strokeWidth={2 * strokeWidth} />
        </G>
      )}
      <Path d={detailPath} stroke={color} strokeWidth={detailWidth} />
      <Path d={structurePath} stroke={color} strokeWidth={strokeWidth} />
    </G>
  );
}
