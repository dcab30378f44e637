import { clampToRange } from '@/domain/arithmetic';
import type { AccessMethod, MethodId } from '@/domain/catalogue-types';
import { calculateStandoff } from '@/domain/geometry';

import { buildBoomLift } from './boom-lift';
import type {
  Assembly,
  DrawingBounds,
  DrawingLayers,
  DrawingPart,
  EquipmentDrawing,
  Point,
  Shape,
} from './drawing-types';
import { buildCombinationLadder, buildLeaningLadder } from './ladders';
import { buildMastLift } from './mast-lift';
import { buildLowLevelPlatform, buildPodiumStep } from './podiums';
import { buildElectricScissorLift, buildRoughTerrainScissorLift } from './scissor-lifts';
import { translatePoint } from './shapes';
import { buildHopUp, buildStepLadder } from './steps';
import { buildNarrowTower, buildWideTower } from './towers';

const ASSEMBLY_BUILDERS: Record<MethodId, (method: AccessMethod, height_m: number) => Assembly> = {
  step_ladder: buildStepLadder,
  leaning_ladder: (method, height_m) =>
    buildLeaningLadder(calculateBaseLength(method, height_m), height_m),
  combination_ladder: (method, height_m) =>
    buildCombinationLadder(calculateBaseLength(method, height_m), height_m),
  hop_up: buildHopUp,
  podium_step: buildPodiumStep,
  low_level_platform: buildLowLevelPlatform,
  tower_narrow: buildNarrowTower,
  tower_wide: buildWideTower,
  push_around_lift: buildMastLift,
  scissor_electric: buildElectricScissorLift,
  scissor_rough_terrain: buildRoughTerrainScissorLift,
  boom_lift: buildBoomLift,
};

function calculateBaseLength(method: AccessMethod, height_m: number): number {
  return calculateStandoff(method, height_m) ?? method.footprint_m.d;
}

function mergeParts(parts: readonly DrawingPart[]): DrawingLayers {
  return {
    envelopes: parts.flatMap((part) => part.envelopes ?? []),
    solids: parts.flatMap((part) => part.solids ?? []),
    details: parts.flatMap((part) => part.details ?? []),
    structure: parts.flatMap((part) => part.structure ?? []),
  };
}

function listExtremePoints(shape: Shape): readonly Point[] {
  if (shape.kind !== 'circle') return shape.points;
  const { centre, radius_m } = shape;
  return [translatePoint(centre, -radius_m, -radius_m), translatePoint(centre, radius_m, radius_m)];
}

function calculateBounds({ envelopes, solids, details, structure }: DrawingLayers): DrawingBounds {
  const points = [...envelopes, ...solids, ...details, ...structure].flatMap(listExtremePoints);
  const bounds = { left_m: 0, right_m: 0, top_m: 0 };
  for (const [x_m, y_m] of points) {
    bounds.left_m = Math.min(bounds.left_m, x_m);
    bounds.right_m = Math.max(bounds.right_m, x_m);
    bounds.top_m = Math.max(bounds.top_m, y_m);
  }
  return bounds;
}

/** Returns the true-scale side view of `method`, raised as near to `height_m` as it can go. */
export function buildEquipmentDrawing(method: AccessMethod, height_m: number): EquipmentDrawing {
  // maxHeight_m is applied last: a user's own figure can be below the catalogue's minHeight_m.
  const workingHeight_m = clampToRange(height_m, {
    min: method.minHeight_m,
    max: method.maxHeight_m,
  });
  const { parts, platformHeight_m } = ASSEMBLY_BUILDERS[method.id](method, workingHeight_m);
  const layers = mergeParts(parts);
  return {
    layers,
    bounds: calculateBounds(layers),
    baseLength_m: calculateBaseLength(method, workingHeight_m),
    workingHeight_m,
    platformHeight_m,
  };
}
