import type { AccessMethod } from './catalogue-types';
import { calculateGroundBearing, PAD_RANGE_MM, PAD_STEP_MM } from './ground-bearing';
import { isPeakOverloaded } from './ground-rules';

/** The pad to offer when none is saved: 0 where the bare feet are Go, else the recommended one. */
export function suggestPad(method: AccessMethod, allowable_tm2: number): number {
  const bearing = calculateGroundBearing({ method, allowable_tm2, pad_mm: 0 });
  return bearing.result === 'Go' && !isPeakOverloaded(bearing) ? 0 : bearing.recommendedPad_mm;
}

/** The adjacent valid multiple of `PAD_STEP_MM`. */
export function stepPad(pad_mm: number, direction: 1 | -1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const stepped_mm = (round(pad_mm / PAD_STEP_MM) + direction) * PAD_STEP_MM;
  if (stepped_mm < PAD_RANGE_MM.min) return direction === 1 ? PAD_RANGE_MM.min : 0;
  return Math.min(stepped_mm, PAD_RANGE_MM.max);
}
