import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { getTintStyle } from '@/theme/color';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, MAX_CONTROL_FONT_SCALE, RADII, type Palette } from '@/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import type { Tone } from './Text';

/** A screen has at most one 'primary' button. */
export type ButtonVariant = 'primary' | 'secondary' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isDisabled?: boolean;
  isPending?: boolean;
}

interface ButtonColors {
  tone: Tone;
  backgroundColor: string;
  borderColor: string;
}

function getColors(variant: ButtonVariant | 'disabled', palette: Palette): ButtonColors {
  switch (variant) {
    case 'primary':
      return { tone: 'onAccent', backgroundColor: palette.accentFill, borderColor: palette.accent };
    case 'secondary':
      return { tone: 'primary', backgroundColor: palette.raised, borderColor: palette.border };
    case 'danger':
      return { tone: 'danger', ...getTintStyle(palette, 'danger') };
    case 'disabled':
      return { tone: 'faint', backgroundColor: palette.divider, borderColor: palette.divider };
  }
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled = false,
  isPending = false,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { tone, ...surfaceColors } = getColors(isDisabled ? 'disabled' : variant, palette);
  return (
    <PaperButton
      mode="outlined"
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      loading={isPending}
      icon={icon && (() => <Icon icon={icon} size={20} tone={tone} />)}
      textColor={palette[tone]}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.surface, surfaceColors]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADII.control },
  content: { minHeight: 50 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
});
