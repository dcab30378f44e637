import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTintStyle } from '@/theme/color';
import { usePalette } from '@/theme/ThemeProvider';

import { Icon, type IconComponent } from './Icon';
import { Text, type Tone } from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function Pill({ label, tone, icon }: PillProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      className="flex-row items-center gap-1 rounded-full border px-2 py-1"
      style={getTintStyle(palette, tone)}
    >
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
