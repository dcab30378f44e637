import type { EquipmentDrawing, Projection } from '@/components/equipment/drawing/drawing-types';
import { formatPathData } from '@/components/equipment/drawing/path-data';
import {
  PERSON_HEIGHT_M,
  PERSON_SHAPE,
  PERSON_WIDTH_M,
} from '@/components/equipment/drawing/person';
import type { AccessMethod } from '@/domain/catalogue-types';
import { formatMetres } from '@/domain/format';

import { layOutBaseDimension, layOutPitchArc } from './base-annotations';
import { layOutHeightAxis, listLevels, measureAxisWidth } from './height-axis';
import { createCaption, measureLabelWidth, type Label } from './labels';

interface ScaleLayoutInput {
  method: AccessMethod;
  drawing: EquipmentDrawing;
  jobHeight_m: number;
  width: number;
  height: number;
}

/** Paths are SVG path data in pixels, and empty where the element does not apply. */
interface ScaleLayout {
  projection: Projection;
  strokeWidth: number;
  groundPath: string;
  wallPath: string;
  personPath: string;
  dimensionPath: string;
  extensionPath: string;
  jobPath: string;
  labels: Label[];
}

const MARGIN = { side: 8, top: 18, topWithJobMarker: 40, bottom: 36 };
/** Space between the person, the equipment and the height axis. */
const COLUMN_GAP = { min: 8, max: 28 };
/** Leaves room for the person's label above the lowest equipment. */
const MIN_SCENE_HEIGHT_M = 2.2;
const WALL_WIDTH = 12;
const PERSON_LABEL = createCaption(formatMetres(PERSON_HEIGHT_M));
const PERSON_LABEL_WIDTH = measureLabelWidth(PERSON_LABEL);
const PERSON_LABEL_GAP = 6;
/** Strokes follow the scale, so that a tall machine's members do not merge. */
const STROKE = { min: 1, max: 1.8, tubeDiameter_m: 0.06 };

/** Returns the largest scale at which the person and the equipment fit `availableWidth`. */
function calculateWidthScale(availableWidth: number, equipmentWidth_m: number): number {
  return Math.min(
    availableWidth / (equipmentWidth_m + PERSON_WIDTH_M),
    (availableWidth - PERSON_LABEL_WIDTH) / equipmentWidth_m,
  );
}

/** Fits three columns (person, equipment, height axis) to the canvas, centred, at one scale. */
export function layOutScaleDrawing({
  method,
  drawing,
  jobHeight_m,
  width,
  height,
}: ScaleLayoutInput): ScaleLayout {
  const { bounds, baseLength_m, workingHeight_m } = drawing;
  const isLeaning = method.standoffRatio !== null;
  const levels = listLevels(drawing, jobHeight_m);
  const wallWidth = isLeaning ? WALL_WIDTH : 0;
  const axisWidth = measureAxisWidth(levels);
  const marginTop = jobHeight_m > workingHeight_m ? MARGIN.topWithJobMarker : MARGIN.top;

  const equipmentWidth_m = bounds.right_m - bounds.left_m;
  const sceneHeight_m = Math.max(bounds.top_m, workingHeight_m, MIN_SCENE_HEIGHT_M);
  const availableWidth = width - 2 * (MARGIN.side + COLUMN_GAP.min) - wallWidth - axisWidth;
  const availableHeight = height - marginTop - MARGIN.bottom;
  // The lower bound covers a canvas that has not been measured yet.
  const pxPerMetre = Math.max(
    0,
    Math.min(
      availableHeight / sceneHeight_m,
      calculateWidthScale(availableWidth, equipmentWidth_m),
    ),
  );

  const personWidth = Math.max(PERSON_LABEL_WIDTH, PERSON_WIDTH_M * pxPerMetre);
  const equipmentWidth = equipmentWidth_m * pxPerMetre;
  const sceneHeight = sceneHeight_m * pxPerMetre;
  // Spare width is shared equally by the two gaps and the two side margins.
  const gap = Math.min(
    COLUMN_GAP.max,
    COLUMN_GAP.min + (availableWidth - personWidth - equipmentWidth) / 4,
  );
  const sceneLeft = (width - personWidth - equipmentWidth - wallWidth - axisWidth - 2 * gap) / 2;
  const personX = sceneLeft + personWidth / 2;
  const equipmentLeft = sceneLeft + personWidth + gap;
  const groundY = marginTop + (availableHeight + sceneHeight) / 2;
  const projection = {
    pxPerMetre,
    originX: equipmentLeft - bounds.left_m * pxPerMetre,
    originY: groundY,
  };
  const wallX = projection.originX + (baseLength_m * pxPerMetre) / 2;

  const axis = layOutHeightAxis(
    levels,
    drawing,
    projection,
    equipmentLeft + equipmentWidth + wallWidth + gap,
  );
  const annotations = [
    layOutBaseDimension(baseLength_m, isLeaning ? 'STANDOFF' : 'LONG', projection),
  ];
  if (method.pitch_deg !== null)
    annotations.push(layOutPitchArc(method.pitch_deg, baseLength_m, projection));

  return {
    projection,
    strokeWidth: Math.min(STROKE.max, Math.max(STROKE.min, STROKE.tubeDiameter_m * pxPerMetre)),
    groundPath: `M${MARGIN.side} ${groundY}H${width - MARGIN.side}`,
    wallPath: isLeaning ? `M${wallX} ${groundY}h${WALL_WIDTH}V${MARGIN.top / 2}H${wallX}Z` : '',
    personPath: formatPathData([PERSON_SHAPE], { ...projection, originX: personX }),
    dimensionPath: axis.dimensionPath + annotations.map(({ path }) => path).join(''),
    extensionPath: axis.extensionPath,
    jobPath: axis.jobPath,
    labels: [
      {
        ...PERSON_LABEL,
        x: personX - PERSON_LABEL_WIDTH / 2,
        y: groundY - PERSON_HEIGHT_M * pxPerMetre - PERSON_LABEL_GAP,
      },
      ...axis.labels,
      ...annotations.flatMap(({ labels }) => labels),
    ],
  };
}
