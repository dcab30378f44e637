import type { EquipmentDrawing } from '@/components/equipment/drawing/drawing-types';
import type { AccessMethod } from '@/domain/catalogue-types';
import { formatExactMetres, formatMetres } from '@/domain/format';

/** Returns the text alternative of a scale drawing: every dimension that it shows. */
export function describeDrawing(
  method: AccessMethod,
  drawing: EquipmentDrawing,
  jobHeight_m: number,
): string {
  const { workingHeight_m, platformHeight_m, baseLength_m } = drawing;
  const dimensions = [`working height ${formatExactMetres(workingHeight_m)}`];
  if (platformHeight_m !== null)
    dimensions.push(`platform height ${formatExactMetres(platformHeight_m)}`);
  const baseName = method.standoffRatio === null ? 'base length' : 'standoff';
  dimensions.push(`${baseName} ${formatMetres(baseLength_m)}`);
  if (method.pitch_deg !== null) dimensions.push(`pitch ${method.pitch_deg}°`);

  const summary = `Scale drawing of ${method.name}: ${dimensions.join(', ')}.`;
  if (jobHeight_m === workingHeight_m) return summary;
  const relation = jobHeight_m > workingHeight_m ? 'above its highest' : 'below its lowest';
  return `${summary} The job, at ${formatExactMetres(jobHeight_m)}, is ${relation} working height.`;
}
