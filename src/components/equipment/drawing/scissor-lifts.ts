import type { AccessMethod } from '@/domain/catalogue-types';
import { calculatePlatformHeight } from '@/domain/geometry';

import { buildChassis } from './chassis';
import { buildControlBox, buildGuardrails, buildSolid } from './common-parts';
import type { Assembly, DrawingPart } from './drawing-types';
import { createLine, createRectangle, divideRange } from './shapes';

interface ScissorModel {
  chassisTop_m: number;
  lowestPlatform_m: number;
  maxWheelRadius_m: number;
  axleToBaseRatio: number;
  armToBaseRatio: number;
  deckToBaseRatio: number;
  guardrailBayCount: number;
  hasTreadedTyres: boolean;
}

const ELECTRIC: ScissorModel = {
  chassisTop_m: 0.48,
  lowestPlatform_m: 1,
  maxWheelRadius_m: 0.18,
  axleToBaseRatio: 0.36,
  armToBaseRatio: 0.88,
  deckToBaseRatio: 1,
  guardrailBayCount: 3,
  hasTreadedTyres: false,
};
const ROUGH_TERRAIN: ScissorModel = {
  chassisTop_m: 0.92,
  lowestPlatform_m: 1.5,
  maxWheelRadius_m: 0.37,
  axleToBaseRatio: 0.27,
  armToBaseRatio: 0.8,
  deckToBaseRatio: 0.94,
  guardrailBayCount: 4,
  hasTreadedTyres: true,
};

const MAX_ARM_ANGLE_RAD = (55 * Math.PI) / 180;
const MAX_WHEEL_TO_BASE_RATIO = 0.12;
const JACK = { width_m: 0.14, protrusion_m: 0.3, footHeight_m: 0.05 };

/** Arms of constant `armLength_m`: each stage narrows as it rises. */
function buildStack(
  armLength_m: number,
  stageCount: number,
  bottom_m: number,
  top_m: number,
): DrawingPart {
  const stageHeight_m = (top_m - bottom_m) / stageCount;
  const halfSpan_m = Math.sqrt(armLength_m ** 2 - stageHeight_m ** 2) / 2;
  const arms = divideRange(bottom_m, top_m, stageCount).flatMap(([stageBottom_m, stageTop_m]) => [
    createLine([-halfSpan_m, stageBottom_m], [halfSpan_m, stageTop_m]),
    createLine([halfSpan_m, stageBottom_m], [-halfSpan_m, stageTop_m]),
  ]);
  return { structure: arms };
}

/** A lowered levelling jack just inside the chassis end at `endX_m`, which is signed. */
function buildJack(endX_m: number, chassisTop_m: number): DrawingPart[] {
  const halfWidth_m = JACK.width_m / 2;
  const x_m = endX_m - Math.sign(endX_m) * JACK.width_m;
  return [
    buildSolid(
      createRectangle(
        [x_m - halfWidth_m, chassisTop_m],
        [x_m + halfWidth_m, chassisTop_m + JACK.protrusion_m],
      ),
      createRectangle([x_m - JACK.width_m, 0], [x_m + JACK.width_m, JACK.footHeight_m]),
    ),
    { structure: [createLine([x_m, JACK.footHeight_m], [x_m, chassisTop_m])] },
  ];
}

function buildScissorLift(method: AccessMethod, height_m: number, model: ScissorModel): Assembly {
  const length_m = method.footprint_m.d;
  const platformHeight_m = Math.max(model.lowestPlatform_m, calculatePlatformHeight(height_m));
  const highestPlatform_m = Math.max(
    model.lowestPlatform_m,
    calculatePlatformHeight(method.maxHeight_m),
  );
  const armLength_m = length_m * model.armToBaseRatio;
  const maxStageHeight_m = armLength_m * Math.sin(MAX_ARM_ANGLE_RAD);
  const stageCount = Math.ceil((highestPlatform_m - model.chassisTop_m) / maxStageHeight_m);
  const halfDeck_m = (length_m * model.deckToBaseRatio) / 2;
  return {
    platformHeight_m,
    parts: [
      ...buildChassis({
        length_m,
        top_m: model.chassisTop_m,
        wheelRadius_m: Math.min(model.maxWheelRadius_m, length_m * MAX_WHEEL_TO_BASE_RATIO),
        axleOffset_m: length_m * model.axleToBaseRatio,
        hasTreadedTyres: model.hasTreadedTyres,
      }),
      buildStack(armLength_m, stageCount, model.chassisTop_m, platformHeight_m),
      buildGuardrails(-halfDeck_m, halfDeck_m, platformHeight_m, model.guardrailBayCount),
      buildControlBox(halfDeck_m, platformHeight_m),
    ],
  };
}

export function buildElectricScissorLift(method: AccessMethod, height_m: number): Assembly {
  return buildScissorLift(method, height_m, ELECTRIC);
}

export function buildRoughTerrainScissorLift(method: AccessMethod, height_m: number): Assembly {
  const { platformHeight_m, parts } = buildScissorLift(method, height_m, ROUGH_TERRAIN);
  const end_m = method.footprint_m.d / 2;
  const jacks = [-end_m, end_m].flatMap((x_m) => buildJack(x_m, ROUGH_TERRAIN.chassisTop_m));
  return { platformHeight_m, parts: [...parts, ...jacks] };
}
