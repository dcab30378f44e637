import { roundToDecimals, roundUpToMultiple } from './arithmetic';
import type { Finding } from './verdict-types';

export function formatDecimal(value: number, decimalCount: number): string {
  return roundToDecimals(value, decimalCount).toFixed(decimalCount);
}

/** Up to two decimals, with thousands separators: "17,430" or "11.5". */
export function formatNumber(value: number): string {
  return String(roundToDecimals(value, 2)).replace(/\B(?=(\d{3})+\b)/g, ',');
}

export function formatMetres(length_m: number): string {
  return `${formatDecimal(length_m, 1)} m`;
}

/** For a typed length, such as a plate's limit, which rounding could overstate: "7.79 m". */
export function formatExactMetres(length_m: number): string {
  return `${formatDecimal(length_m, 3).replace(/0{1,2}$/, '')} m`;
}

export function formatMass(mass_kg: number): string {
  return `${formatNumber(mass_kg)} kg`;
}

export function formatTonnes(load_t: number): string {
  return `${formatDecimal(load_t, 2)} t`;
}

export function formatPressure(pressure_tm2: number): string {
  return `${formatDecimal(pressure_tm2, 1)} t/m²`;
}

/** Rounds up, so that 100.04 never reads as 100. */
export function formatUtilisation(utilisation_pct: number): string {
  return `${formatNumber(roundUpToMultiple(utilisation_pct, 1))}%`;
}

export function formatPad(pad_mm: number): string {
  return pad_mm === 0 ? 'no pads' : `${pad_mm} mm pads`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatFinding({ reason, advice }: Finding): string {
  return `${reason.charAt(0).toUpperCase()}${reason.slice(1)}. ${advice}`.trim();
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
