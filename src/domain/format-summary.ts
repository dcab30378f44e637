import type { AccessMethod } from './catalogue-types';
import { formatMass, joinParts } from './format';
import { TYPICAL_FIGURES_NOTICE } from './labels';
import type { InspectionAnswer, Inspector } from './record-types';

export function formatLimits({ maxLoad_kg, maxWindSpeed_mps }: AccessMethod): string {
  const windLimit =
    maxWindSpeed_mps === 0 ? 'indoors only, no wind' : `wind ${maxWindSpeed_mps} m/s`;
  return joinParts([formatMass(maxLoad_kg), maxWindSpeed_mps !== null && windLimit]);
}

export function formatFigureSource({ ownEquipment }: AccessMethod): string {
  return ownEquipment
    ? joinParts(['Your equipment', ownEquipment.name, ownEquipment.equipmentId])
    : TYPICAL_FIGURES_NOTICE;
}

export function formatHazards(hazardNames: string[]): string {
  return hazardNames.join(', ') || 'None flagged';
}

export function formatInspector({ name, position, company }: Inspector): string {
  return [name, position, company].filter(Boolean).join(', ');
}

export function formatFailedAnswer({ text, note }: InspectionAnswer): string {
  return `Failed: “${text}”. ${note}`.trim();
}
