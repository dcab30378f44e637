import { clsx } from 'clsx';
import { useRef, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/theme/tokens';

import { getTextClassName, TABULAR_FIGURES, Text } from './Text';
import { useInputTheme } from './use-input-theme';

interface QuantityInputProps extends Pick<TextInputProps, 'onChangeText' | 'onBlur' | 'readOnly'> {
  /** Read by screen readers. */
  label: string;
  value: string;
}

/** A large figure that can be typed over. It goes inside a `QuantityField`. */
export function QuantityInput({ label, ...inputProps }: QuantityInputProps): ReactNode {
  const themeProps = useInputTheme();
  const inputRef = useRef<TextInput>(null);
  // Android's `selectTextOnFocus` selects again after the first keystroke, so "12" would become "2".
  const selectionProps: TextInputProps =
    Platform.OS === 'android'
      ? { onFocus: () => inputRef.current?.setSelection(0, inputProps.value.length) }
      : { selectTextOnFocus: true };

  return (
    <View
      className={clsx(
        'min-h-12 min-w-12 shrink border-inputBorder',
        !inputProps.readOnly && 'border-b',
      )}
    >
      {/* Invisible text sizes the input to its content. Every digit is as wide as a 0. */}
      <Text
        aria-hidden
        variant="display"
        numberOfLines={1}
        className="pr-1 opacity-0"
        style={TABULAR_FIGURES}
      >
        {inputProps.value.replace(/\d/g, '0')}
      </Text>
      <TextInput
        ref={inputRef}
        aria-label={label}
        className={clsx(
          getTextClassName('display', 'primary'),
          'absolute size-full p-0 outline-none',
        )}
        style={TABULAR_FIGURES}
        inputMode="decimal"
        returnKeyType="done"
        {...themeProps}
        {...selectionProps}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        {...inputProps}
      />
    </View>
  );
}

interface QuantityFieldProps {
  caption: string;
  unit: string;
  children: ReactNode;
}

export function QuantityField({ caption, unit, children }: QuantityFieldProps): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      <View className="flex-row items-end gap-1">
        {children}
        <Text variant="medium" tone="muted" className="pb-1">
          {unit}
        </Text>
      </View>
    </View>
  );
}
