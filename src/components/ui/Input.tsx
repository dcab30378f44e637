import { clsx } from 'clsx';
import { memo, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useInputTheme } from './use-input-theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  icon?: IconComponent;
  /** A unit or a character count. */
  suffix?: string;
  isInvalid?: boolean;
}

function getBorderClassName(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-inputBorder';
}

export const Input = memo(function Input({
  label,
  icon,
  suffix,
  isInvalid = false,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const themeProps = useInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-control border bg-card px-3.5',
        getBorderClassName(isInvalid, isFocused),
      )}
    >
      {icon && <Icon icon={icon} size={20} tone="muted" />}
      <TextInput
        aria-label={label}
        className="min-h-12 min-w-0 flex-1 px-0 py-3 font-regular text-[16px] text-primary outline-none"
        {...themeProps}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix !== undefined && (
        <Text variant="mono" tone="muted">
          {suffix}
        </Text>
      )}
    </View>
  );
});
