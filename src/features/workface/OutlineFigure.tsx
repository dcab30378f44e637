import type { ComponentProps, ReactNode } from 'react';

import { EquipmentFigure } from '@/components/equipment/EquipmentFigure';
import { PALETTES } from '@/theme/tokens';

export const OUTLINE_STROKE_WIDTH = 2.2;

/** The equipment in colours that show on any photo. */
export function OutlineFigure(
  props: Omit<ComponentProps<typeof EquipmentFigure>, 'color'>,
): ReactNode {
  return <EquipmentFigure {...props} color={PALETTES.dark.accent} haloColor={PALETTES.dark.page} />;
}
