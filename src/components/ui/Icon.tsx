import type { ComponentType, ReactNode } from 'react';
import type { SvgProps } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeProvider';

import type { Tone } from './Text';

export type IconComponent = ComponentType<SvgProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
}

const STROKE_WIDTH = 1.8;

export function Icon({ icon: Glyph, size = 22, tone = 'primary' }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Glyph
      aria-hidden
      width={size}
      height={size}
      color={palette[tone]}
      strokeWidth={STROKE_WIDTH}
    />
  );
}
