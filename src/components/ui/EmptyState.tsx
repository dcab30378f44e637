import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function IconIllustration({ icon }: { icon: IconComponent }): ReactNode {
  return (
    <View className="size-20 items-center justify-center rounded-full border border-accent/40 bg-accentFill/10">
      <Icon icon={icon} size={36} tone="accent" />
    </View>
  );
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-[360px] grow items-center justify-center gap-2 self-center py-6">
      {illustration}
      <Text role="heading" variant="section" className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      <View className="mt-3 w-full gap-2">{children}</View>
    </View>
  );
}
