import { clampToRange, roundToDecimals, type Range } from './arithmetic';
import { isValidPad, PAD_RANGE_MM } from './ground-bearing';
import { formatRange, parseQuantity, parseQuantityInRange, type ParseResult } from './number-input';

export const HEIGHT_RANGE_M: Range = { min: 0.5, max: 30 };
const HEIGHT_STEP_M = 0.1;
const REFERENCE_RANGE_M: Range = { min: 0.1, max: 20 };

export function parseHeightInput(text: string): ParseResult<number> {
  const parsed = parseQuantityInRange(text, 'm', HEIGHT_RANGE_M);
  if (!parsed.ok || parsed.value === roundToDecimals(parsed.value, 1)) return parsed;
  return { ok: false, message: `Use steps of ${HEIGHT_STEP_M} m, with one decimal place.` };
}

export function stepHeight(height_m: number, direction: 1 | -1): number {
  return clampToRange(roundToDecimals(height_m + direction * HEIGHT_STEP_M, 1), HEIGHT_RANGE_M);
}

export function parsePadInput(text: string): ParseResult<number> {
  const parsed = parseQuantity(text, 'mm');
  if (!parsed.ok) return parsed;
  if (!isValidPad(parsed.value)) {
    return { ok: false, message: `Enter ${formatRange(PAD_RANGE_MM, 'mm')}, or 0 for no pad.` };
  }
  return Number.isInteger(parsed.value) ? parsed : { ok: false, message: 'Use whole millimetres.' };
}

export function parseReferenceLengthInput(text: string): ParseResult<number> {
  return parseQuantityInRange(text, 'm', REFERENCE_RANGE_M);
}
