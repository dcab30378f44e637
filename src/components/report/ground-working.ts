import {
  formatDecimal,
  formatMass,
  formatNumber,
  formatPressure,
  formatTonnes,
  formatUtilisation,
} from '@/domain/format';
import { GO_UTILISATION_PCT, GRAVITY_MPS2 } from '@/domain/ground-bearing';
import { HAZARD_LABELS } from '@/domain/labels';
import type { SetDownSummary } from '@/domain/record-types';

export type WorkingRow = [quantity: string, working: string, result: string];

function formatArea(area_m2: number): string {
  return `${formatDecimal(area_m2, 4)} m²`;
}

/** Three decimals, so that a reader who repeats the division gets the printed result. */
function formatDividend(load_t: number): string {
  return `${formatDecimal(load_t, 3)} t`;
}

function listPeakRows({ method, ground: { bearing } }: SetDownSummary): WorkingRow[] {
  const { peakLoad_t, peakUtilisation_pct } = bearing;
  if (peakLoad_t === null || peakUtilisation_pct === null) return [];
  const source = method.maxWheelLoad_kg
    ? 'From the machine’s plate'
    : `${formatMass(bearing.ladenMass_kg)} × ${method.peakLoadRatio}, an estimate`;
  return [
    ['Worst wheel', source, formatTonnes(peakLoad_t)],
    [
      'Worst wheel utilisation',
      `${formatDividend(peakLoad_t)} ÷ ${formatArea(bearing.contactArea_m2)} ÷ ${formatPressure(bearing.allowable_tm2)}`,
      formatUtilisation(peakUtilisation_pct),
    ],
  ];
}

/** The bearing calculation, one step a row, from the summary's own figures. */
export function listGroundWorking(summary: SetDownSummary): WorkingRow[] {
  const { method, surfaceName } = summary;
  const { bearing } = summary.ground;
  const { pad_mm } = bearing;
  const [pressure, allowable] = [
    formatPressure(bearing.pressure_tm2),
    formatPressure(bearing.allowable_tm2),
  ];
  const isLowered = summary.hazardNames.includes(HAZARD_LABELS.soft_ground);
  const ladenMass = formatMass(bearing.ladenMass_kg);
  const area = formatArea(bearing.contactArea_m2);
  return [
    [
      'Laden mass',
      `${formatMass(method.selfMass_kg)} own mass + ${formatMass(method.maxLoad_kg)} rated load`,
      ladenMass,
    ],
    [
      'Leg load',
      `${ladenMass} × ${GRAVITY_MPS2} ÷ 1,000 ÷ ${method.legCount} legs × ${formatNumber(bearing.dynamicFactor)} dynamic factor`,
      `${formatDecimal(bearing.legLoad_kN, 2)} kN (${formatTonnes(bearing.legLoad_t)})`,
    ],
    [
      'Contact area',
      pad_mm === 0 ? 'The foot alone, with no pad' : `${pad_mm} mm × ${pad_mm} mm pad`,
      area,
    ],
    ['Contact pressure', `${formatDividend(bearing.legLoad_t)} ÷ ${area}`, pressure],
    [
      'Allowable pressure',
      isLowered ? `${surfaceName}, with the soft ground hazard` : surfaceName,
      allowable,
    ],
    [
      'Utilisation',
      `${formatDecimal(bearing.pressure_tm2, 4)} t/m² ÷ ${allowable}, rounded up`,
      formatUtilisation(bearing.utilisation_pct),
    ],
    ...listPeakRows(summary),
    [
      'Minimum pad',
      'Smallest standard size within the allowable pressure',
      `${bearing.minPad_mm} mm`,
    ],
    [
      'Recommended pad',
      `Within ${GO_UTILISATION_PCT}%, and no wheel overloaded`,
      `${bearing.recommendedPad_mm} mm`,
    ],
  ];
}
