import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTintStyle } from '@/theme/color';
import { usePalette } from '@/theme/ThemeProvider';

import { Icon, type IconComponent } from './Icon';
import { Text, type Tone } from './Text';

interface NoticeProps {
  tone: Tone;
  icon: IconComponent;
  title?: string;
  message: string;
  /** Buttons, shown below the message. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="gap-3 rounded-card border p-3" style={getTintStyle(palette, tone)}>
      <View className="flex-row gap-2.5">
        <Icon icon={icon} size={20} tone={tone} />
        <View className="flex-1 gap-0.5">
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
