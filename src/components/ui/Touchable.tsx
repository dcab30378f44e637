import type { ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  /** Size, shape and fill of the pressable area. Paper ignores `className`. */
  style?: StyleProp<ViewStyle>;
  /** Applies to the content. An opaque fill here would hide the press feedback on iOS. */
  className?: string;
  children: ReactNode;
}

/** A pressable area with Paper's press feedback. */
export function Touchable({ className, children, ...touchableProps }: TouchableProps): ReactNode {
  return (
    <TouchableRipple borderless role="button" {...touchableProps}>
      <View className={className}>{children}</View>
    </TouchableRipple>
  );
}
