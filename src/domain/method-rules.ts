import { isAbove, isBelow } from './arithmetic';
import { DUTIES, type AccessMethod } from './catalogue-types';
import { formatExactMetres, formatNumber } from './format';
import { calculateTowerRatio, getHeightLimit } from './geometry';
import { hasFailedAnswer } from './inspection-validity';
import { TASK_LABELS } from './labels';
import type { Inspection, InspectionDraft, JobConditions } from './record-types';
import type { Finding } from './verdict-types';

const MIN_HEIGHT_ALLOWANCE_M = 0.5;
const NEAR_LIMIT_RATIO = 0.9;

export function checkIndoorOnly(method: AccessMethod, job: JobConditions): Finding | null {
  if (getHeightLimit(method, job.isIndoors) > 0) return null;
  return {
    rule: 'environment',
    flag: 'NotSuitable',
    reason: 'Indoors only',
    advice: 'It is not rated for any wind. Use an outdoor model.',
  };
}

export function checkHeightLimit(method: AccessMethod, job: JobConditions): Finding | null {
  const heightLimit_m = getHeightLimit(method, job.isIndoors);
  if (isBelow(job.height_m, NEAR_LIMIT_RATIO * heightLimit_m)) return null;

  const limitText = formatExactMetres(heightLimit_m);
  const isOutdoorLimit = heightLimit_m < method.maxHeight_m;
  if (isAbove(job.height_m, heightLimit_m)) {
    return {
      rule: 'height',
      flag: 'NotSuitable',
      reason: `Only reaches ${limitText}${isOutdoorLimit ? ' outdoors' : ''}`,
      advice: 'Use something taller.',
    };
  }
  return {
    rule: 'height',
    flag: 'Check',
    reason: `Close to its ${limitText} ${isOutdoorLimit ? 'outdoor limit' : 'limit'}`,
    advice: 'Make sure that you can reach the work without stretching.',
  };
}

export function checkMinimumHeight(method: AccessMethod, job: JobConditions): Finding | null {
  if (!isBelow(job.height_m, method.minHeight_m - MIN_HEIGHT_ALLOWANCE_M)) return null;
  return {
    rule: 'height',
    flag: 'NotSuitable',
    reason: `Too tall: starts at ${formatExactMetres(method.minHeight_m)}`,
    advice: 'Use something lower.',
  };
}

export function checkDuty(method: AccessMethod, job: JobConditions): Finding | null {
  if (DUTIES.indexOf(job.duty) <= DUTIES.indexOf(method.dutyMax)) return null;
  return {
    rule: 'duty',
    flag: 'NotSuitable',
    reason: method.dutyMax === 'Light' ? 'Light duty only' : `${method.dutyMax} duty at most`,
    advice: `Use something rated for ${job.duty.toLowerCase()} work.`,
  };
}

export function checkTask(method: AccessMethod, job: JobConditions): Finding | null {
  if (method.taskKinds.includes(job.taskKind)) return null;
  return {
    rule: 'task',
    flag: 'Check',
    reason: `Not meant for ${TASK_LABELS[job.taskKind].toLowerCase()}`,
    advice: 'Check that the maker allows it, or use a steadier platform.',
  };
}

export function checkDuration(method: AccessMethod, job: JobConditions): Finding | null {
  if (!job.isLongDuration || method.hasGuardrails) return null;
  return {
    rule: 'duration',
    flag: 'Check',
    reason: 'No guardrails: 30 minutes at most',
    advice: 'For longer work, use a podium, a tower or a lift.',
  };
}

export function checkEnvironment(method: AccessMethod, job: JobConditions): Finding | null {
  if (method.environment === 'indoor' && !job.isIndoors) {
    return {
      rule: 'environment',
      flag: 'Check',
      reason: 'Outdoor-rated model only',
      advice: 'Many are for indoors only. Check the wind rating on the plate.',
    };
  }
  if (method.environment === 'outdoor' && job.isIndoors) {
    return {
      rule: 'environment',
      flag: 'Check',
      reason: 'Fumes: electric model only',
      advice: 'Do not run an engine indoors.',
    };
  }
  return null;
}

export function checkTowerRatio(method: AccessMethod, job: JobConditions): Finding | null {
  const tower = calculateTowerRatio(method, job);
  if (tower === null || !isAbove(tower.ratio, tower.ratioLimit)) return null;
  return {
    rule: 'tower',
    flag: 'Check',
    reason: 'outriggers required',
    advice:
      `The platform height is over ${formatNumber(tower.ratioLimit)} times its ` +
      `${formatExactMetres(tower.smallerSide_m)} width. Fit them as the maker’s manual says.`,
  };
}

export function checkInspection(latestInspection: Inspection | null): Finding | null {
  if (latestInspection?.result !== 'Fail') return null;
  return {
    rule: 'inspection',
    flag: 'NotSuitable',
    reason: 'Failed inspection: do not use',
    advice: 'Have it put right or replaced, then inspect again.',
  };
}

/** A known defect counts from the moment that it is marked, and not only after Submit. */
export function checkInspectionDraft(draft: InspectionDraft | null): Finding | null {
  if (draft === null || !hasFailedAnswer(draft)) return null;
  return {
    rule: 'inspection',
    flag: 'NotSuitable',
    reason: 'An item failed: do not use',
    advice: 'Finish the inspection, and have it put right or replaced.',
  };
}

/** The finding of a method against which no rule found anything. */
export function describeSuitability(method: AccessMethod, job: JobConditions): Finding {
  const reach = formatExactMetres(getHeightLimit(method, job.isIndoors));
  const protection = method.hasGuardrails ? 'with guardrails' : 'for up to 30 minutes';
  return { rule: 'height', flag: 'Go', reason: `Reaches ${reach}, ${protection}`, advice: '' };
}
