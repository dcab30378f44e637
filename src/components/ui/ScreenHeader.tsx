import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { ChevronLeftIcon, CloseIcon } from './icons';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The button that leaves a pushed ('back') or modal ('close') screen. */
  exit?: 'back' | 'close';
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, exit, children }: ScreenHeaderProps): ReactNode {
  const isLarge = exit === undefined && subtitle === undefined;
  return (
    <View className="min-h-[72px] flex-row items-center gap-2.5 py-2.5">
      {exit === 'back' && <IconButton icon={ChevronLeftIcon} label="Back" onPress={navigateBack} />}
      {exit === 'close' && <IconButton icon={CloseIcon} label="Close" onPress={navigateBack} />}
      <View className="flex-1">
        <Text role="heading" variant={isLarge ? 'title' : 'section'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
