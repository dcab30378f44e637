import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/theme/tokens';

import type { CardTextVariant, CardTheme } from './card-theme';

interface CardTextProps {
  theme: CardTheme;
  variant: CardTextVariant;
  color?: string;
  children: ReactNode;
}

export function CardText({ theme, variant, color, children }: CardTextProps): ReactNode {
  return (
    <Text
      allowFontScaling={!theme.isExport}
      maxFontSizeMultiplier={
        variant === 'state' || variant === 'caption' ? MAX_CONTROL_FONT_SCALE : undefined
      }
      style={[theme.styles[variant], color !== undefined && { color }]}
    >
      {children}
    </Text>
  );
}
