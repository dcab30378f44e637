import type { Duty, HazardType, TaskKind } from './catalogue-types';
import type { AnswerValue } from './record-types';
import type { DisplayState } from './verdict-types';

export const FLAG_LABELS: Record<DisplayState, string> = {
  Go: 'Go',
  Check: 'Check',
  NotSuitable: 'Not Suitable',
  DoNotUse: 'Do not use',
  Expired: 'Expired',
  Superseded: 'Superseded',
};

export const TASK_LABELS: Record<TaskKind, string> = {
  Inspection: 'Inspection',
  Installation: 'Installation',
  PaintingFinishing: 'Painting/Finishing',
  HeavyFixing: 'Heavy Fixing',
};

export const HAZARD_LABELS: Record<HazardType, string> = {
  soft_ground: 'Soft ground',
  overhead_lines: 'Overhead lines',
  slope: 'Slope',
  live_doorway: 'Live doorway',
  confined_space: 'Confined space',
  public_area: 'Public area',
};

export const ANSWER_LABELS: Record<AnswerValue, string> = { Pass: 'Pass', Fail: 'Fail', NA: 'N/A' };

export const DUTY_DESCRIPTIONS: Record<Duty, string> = {
  Light: 'One person with hand tools.',
  Medium: 'Both hands busy, with power tools or some materials.',
  Heavy: 'Two people, heavy materials or hard pushing and pulling.',
};

export const DISCLAIMER = 'A competent person must confirm the set-down.';

export const TYPICAL_FIGURES_NOTICE = 'Typical figures. Check the plate on your equipment.';

export function getLocationLabel(isIndoors: boolean): string {
  return isIndoors ? 'Indoors' : 'Outdoors';
}

export function getDurationLabel(isLongDuration: boolean): string {
  return isLongDuration ? 'Over 30 min' : 'Up to 30 min';
}
