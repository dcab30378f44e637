import { clampToRange } from './arithmetic';
import type { AccessMethod } from './catalogue-types';
import { formatMass, formatMetres } from './format';
import { applyHeightLimit, calculatePlatformHeight, calculateStandoff } from './geometry';
import type { JobConditions } from './record-types';

/** The job's height, limited so that no figure describes a set-up beyond the method's range. */
export function getSetUpHeight(method: AccessMethod, job: JobConditions): number {
  return clampToRange(job.height_m, {
    // A ladder's standoff follows the job's height however low it is.
    min: method.standoffRatio === null ? method.minHeight_m : 0,
    max: applyHeightLimit(method, job.isIndoors).maxHeight_m,
  });
}

export function listInstructions(method: AccessMethod, job: JobConditions): string[] {
  const height_m = getSetUpHeight(method, job);
  return method.instructions.map((instruction) =>
    instruction
      .replaceAll('{standoff}', formatMetres(calculateStandoff(method, height_m) ?? 0))
      .replaceAll('{platformHeight}', formatMetres(calculatePlatformHeight(height_m)))
      .replaceAll('{ratedLoad}', formatMass(method.maxLoad_kg)),
  );
}
