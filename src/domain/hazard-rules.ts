import type { AccessMethod, HazardType } from './catalogue-types';
import { HAZARD_LABELS } from './labels';
import type { JobConditions } from './record-types';
import type { Finding } from './verdict-types';

const POWER_LINE_WARNING = 'Within 10 m of power lines, stop and call the network operator.';

const EXCLUSION_ADVICE: Record<HazardType, string> = {
  soft_ground: 'Its wheels could sink and tip it over.',
  overhead_lines: 'It could touch the lines, or come close enough to flash over.',
  slope: 'It cannot be levelled, so it needs flat ground.',
  live_doorway: 'Lock the door, or use something that a door cannot knock over.',
  confined_space: 'It needs more room. Use something smaller.',
  public_area: 'It cannot be kept clear of passers-by.',
};

/** `soft_ground` has no precaution: it lowers `allowable_tm2` instead. */
const PRECAUTIONS: Record<Exclude<HazardType, 'soft_ground'>, string> = {
  overhead_lines: 'keep yourself, tools and materials well clear',
  slope: 'level it within the maker’s limit',
  live_doorway: 'lock the door or have someone guard it',
  confined_space: 'check the clearance, the air and your way out',
  public_area: 'fence off the ground below',
};

/** A locked door is no hazard. */
function listActiveHazards(job: JobConditions): HazardType[] {
  return job.hazards.filter((hazard) => !(hazard === 'live_doorway' && job.isDoorLocked));
}

export function formatExclusion(hazard: HazardType): string {
  return `excluded: ${HAZARD_LABELS[hazard].toLowerCase()}`;
}

function checkExclusion(method: AccessMethod, hazard: HazardType): Finding | null {
  if (!method.excludedBy.includes(hazard)) return null;
  if (hazard === 'slope' && method.hasAdjusters) return null;
  return {
    rule: 'exclusion',
    flag: 'NotSuitable',
    reason: formatExclusion(hazard),
    advice: EXCLUSION_ADVICE[hazard],
  };
}

function checkToleratedHazard(hazard: HazardType): Finding | null {
  if (hazard === 'soft_ground') return null;
  return {
    rule: 'hazard',
    flag: 'Check',
    reason: `${HAZARD_LABELS[hazard]}: ${PRECAUTIONS[hazard]}`,
    advice: '',
  };
}

export function checkHazards(method: AccessMethod, job: JobConditions): (Finding | null)[] {
  return listActiveHazards(job).map(
    (hazard) => checkExclusion(method, hazard) ?? checkToleratedHazard(hazard),
  );
}

/** Warnings that apply whichever method is used. */
export function listSiteWarnings(job: JobConditions): string[] {
  return job.hazards.includes('overhead_lines') ? [POWER_LINE_WARNING] : [];
}

export function listHazardNames(job: JobConditions): string[] {
  const activeHazards = listActiveHazards(job);
  return job.hazards.map((hazard) =>
    activeHazards.includes(hazard) ? HAZARD_LABELS[hazard] : `${HAZARD_LABELS[hazard]} (locked)`,
  );
}
