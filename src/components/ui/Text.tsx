import { clsx } from 'clsx';
import { createContext, memo, use, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/theme/tokens';

const TONE_CLASSES = {
  primary: 'text-primary',
  body: 'text-body',
  muted: 'text-muted',
  faint: 'text-faint',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  card: 'text-card',
  go: 'text-go',
  check: 'text-check',
  danger: 'text-danger',
};

const VARIANT_CLASSES = {
  display: 'font-bold text-[40px] leading-[46px] tracking-[-1px]',
  title: 'font-bold text-[28px] leading-[34px] tracking-[-0.5px]',
  section: 'font-bold text-[20px] leading-[26px] tracking-[-0.2px]',
  strong: 'font-semibold text-[16px] leading-[22px]',
  medium: 'font-medium text-[16px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[22px]',
  label: 'font-semibold text-[14px] leading-[19px]',
  small: 'font-regular text-[14px] leading-[19px]',
  tag: 'font-semibold text-[13px] leading-[18px]',
  tab: 'font-medium text-[12px] leading-[17px]',
  mono: 'font-mono text-[13px] leading-[18px]',
  /** Uppercases its text, so it must not contain a unit. */
  caption: 'font-mono text-[12px] uppercase leading-[16px] tracking-[1px]',
};

export type Tone = keyof typeof TONE_CLASSES;
type Variant = keyof typeof VARIANT_CLASSES;

const LIMITED_SCALE_VARIANTS: Variant[] = ['display', 'title', 'section', 'tag'];

/** NativeWind's `tabular-nums` class has no effect on a phone. */
export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/** True in an area that cannot scroll, where every variant's font scale is limited. */
export const DockedContext = createContext(false);

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
}

export function getTextClassName(variant: Variant, tone: Tone): string {
  return clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone]);
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'primary',
  className,
  ...textProps
}: TextProps): ReactNode {
  const isScaleLimited = use(DockedContext) || LIMITED_SCALE_VARIANTS.includes(variant);
  return (
    <NativeText
      className={clsx(getTextClassName(variant, tone), className)}
      maxFontSizeMultiplier={isScaleLimited ? MAX_CONTROL_FONT_SCALE : undefined}
      {...textProps}
    />
  );
});
