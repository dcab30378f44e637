import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/tokens';

import { getTextClassName, TABULAR_FIGURES, Text } from './Text';

interface QuantityInputProps extends Pick<TextInputProps, 'onChangeText' | 'onBlur' | 'readOnly'> {
  /** Read by screen readers. */
  label: string;
  value: string;
  unit: string;
}

/** A large figure that can be typed over, followed by its unit. */
export function QuantityInput({ label, unit, ...inputProps }: QuantityInputProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="flex-row items-end gap-1">
      <View
        className={clsx(
          'min-h-12 min-w-12 shrink border-inputBorder',
          !inputProps.readOnly && 'border-b',
        )}
      >
        {/* An invisible copy of the text sizes the input to its content. */}
        <Text
          aria-hidden
          variant="display"
          numberOfLines={1}
          className="pr-1 opacity-0"
          style={TABULAR_FIGURES}
        >
          {inputProps.value}
        </Text>
        <TextInput
          aria-label={label}
          className={clsx(
            getTextClassName('display', 'primary'),
            'absolute size-full p-0 outline-none',
          )}
          style={TABULAR_FIGURES}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          cursorColor={palette.accent}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          {...inputProps}
        />
      </View>
      <Text variant="medium" tone="muted" className="pb-1">
        {unit}
      </Text>
    </View>
  );
}
