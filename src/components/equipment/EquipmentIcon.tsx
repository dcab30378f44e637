import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { MethodId } from '@/domain/catalogue-types';

import { EQUIPMENT_ICON_PATHS } from './icon-paths';

interface EquipmentIconProps {
  methodId: MethodId;
  size: number;
  color: string;
}

/** Decorative: the caller supplies the method's name as text. */
export function EquipmentIcon({ methodId, size, color }: EquipmentIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={EQUIPMENT_ICON_PATHS[methodId]}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
