import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AnswerValue } from '@/domain/record-types';
import { getTintStyle } from '@/theme/color';
import { usePalette } from '@/theme/ThemeProvider';
import { MAX_CONTROL_FONT_SCALE, RADII } from '@/theme/tokens';

import { ANSWER_STYLES } from './answer-styles';

interface AnswerButtonProps {
  value: AnswerValue;
  isSelected: boolean;
  onPress: () => void;
}

export function AnswerButton({ value, isSelected, onPress }: AnswerButtonProps): ReactNode {
  const palette = usePalette();
  const { label, tone, icon } = ANSWER_STYLES[value];
  const colors = isSelected
    ? { ...getTintStyle(palette, tone), borderColor: palette[tone] }
    : { backgroundColor: palette.raised, borderColor: palette.border };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ flex: 1, borderWidth: 1, borderRadius: RADII.control, ...colors }}
      className="min-h-12 flex-row items-center justify-center gap-0.5"
    >
      {isSelected && <Icon icon={icon} size={18} tone={tone} />}
      <Text
        variant="strong"
        tone={isSelected ? tone : 'body'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
