import type { AccessMethod } from '@/domain/catalogue-types';
import { formatDecimal, formatNumber } from '@/domain/format';
import { calculateStandoff, calculateTowerRatio } from '@/domain/geometry';
import type { JobConditions } from '@/domain/record-types';
import type { GroundBearing } from '@/domain/verdict-types';

export interface MethodFigure {
  label: string;
  /** null where the figure does not apply to the method. */
  value: string | null;
  unit: string;
  /** Shown in place of a null `value`, where "Does not apply" would mislead. */
  placeholder?: string;
}

function getBaseToHeightFigure(method: AccessMethod, job: JobConditions): MethodFigure {
  const label = 'Base to height';
  const tower = calculateTowerRatio(method, job);
  if (tower) {
    return { label, value: `1 : ${formatDecimal(tower.ratio, 1)}`, unit: '' };
  }
  const { standoffRatio } = method;
  return {
    label,
    value: standoffRatio === null ? null : `1 : ${formatNumber(1 / standoffRatio)}`,
    unit: '',
  };
}

export function listMethodFigures(
  method: AccessMethod,
  job: JobConditions,
  bearing: GroundBearing,
): MethodFigure[] {
  const { pitch_deg, maxWindSpeed_mps, footprint_m } = method;
  const standoff_m = calculateStandoff(method, job.height_m);
  return [
    { label: 'Pitch', value: pitch_deg === null ? null : `${pitch_deg}°`, unit: '' },
    {
      label: 'Standoff',
      value: standoff_m === null ? null : formatDecimal(standoff_m, 1),
      unit: 'm',
    },
    getBaseToHeightFigure(method, job),
    { label: 'Laden mass', value: formatNumber(bearing.ladenMass_kg), unit: 'kg' },
    { label: 'Legs', value: String(method.legCount), unit: '' },
    { label: 'Load per leg', value: formatDecimal(bearing.legLoad_kN, 2), unit: 'kN' },
    { label: 'Rated load', value: formatNumber(method.maxLoad_kg), unit: 'kg' },
    {
      label: 'Wind limit',
      value: maxWindSpeed_mps === null ? null : formatNumber(maxWindSpeed_mps),
      unit: 'm/s',
      placeholder: 'None stated',
    },
    { label: 'Base width', value: formatNumber(footprint_m.w), unit: 'm' },
  ];
}
