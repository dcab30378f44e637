import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { getChoiceStyle } from '@/theme/color';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET } from '@/theme/tokens';

import { Icon } from './Icon';
import { CheckIcon } from './icons';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

const LINE_HEIGHT = 20;
/** On a press, Paper would animate an elevation of 0 to 0, with a render on every frame. */
const THEME_OVERRIDE = { animation: { scale: 0 } };

function renderCheckIcon(): ReactNode {
  return <Icon icon={CheckIcon} size={18} tone="accent" />;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const palette = usePalette();
  return (
    <PaperChip
      mode="outlined"
      theme={THEME_OVERRIDE}
      accessibilityLabel={label}
      selected={isSelected}
      icon={isSelected ? renderCheckIcon : undefined}
      onPress={() => onPress()}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.surface, getChoiceStyle(palette, isSelected)]}
      textStyle={[
        styles.label,
        isSelected
          ? { color: palette.accent, marginLeft: 4 }
          : { color: palette.body, marginLeft: 13 },
      ]}
    >
      {label}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: MIN_TOUCH_TARGET },
  label: {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 14,
    lineHeight: LINE_HEIGHT,
    marginRight: 13,
    marginVertical: (MIN_TOUCH_TARGET - LINE_HEIGHT) / 2,
  },
});
