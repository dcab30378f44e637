import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';
import { RADII } from '@/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: 'primary' | 'secondary' | 'completed';
  isPending?: boolean;
}

const TONES = { primary: 'onAccent', secondary: 'primary', completed: 'accent' } as const;

/** An icon above a label. Grows with its siblings to fill a row. */
export function TileButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'secondary',
  isPending = false,
}: TileButtonProps): ReactNode {
  const palette = usePalette();
  const isPrimary = variant === 'primary';
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      onPress={() => onPress()}
      style={{
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: isPrimary ? palette.accent : palette.border,
        backgroundColor: isPrimary ? palette.accentFill : palette.raised,
      }}
      className="items-center gap-0.5 p-1.5"
    >
      <View className="size-[22px] items-center justify-center">
        {isPending ? <ActivityIndicator color={palette[tone]} /> : <Icon icon={icon} tone={tone} />}
      </View>
      <Text variant="tag" tone={tone} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
