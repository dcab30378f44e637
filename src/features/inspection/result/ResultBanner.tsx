import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FLAG_STYLES } from '@/components/flag-styles';
import { Text } from '@/components/ui/Text';
import type { DisplayState } from '@/domain/verdict-types';
import { BANNER_COLORS } from '@/theme/tokens';

interface ResultBannerProps {
  state: DisplayState;
  title: string;
  message: string;
}

export function ResultBanner({ state, title, message }: ResultBannerProps): ReactNode {
  const { fill, text: color } = BANNER_COLORS[state];
  const { icon: StateIcon } = FLAG_STYLES[state];
  return (
    <View className="items-center gap-1 rounded-card px-4 py-5" style={{ backgroundColor: fill }}>
      <StateIcon aria-hidden width={48} height={48} color={color} strokeWidth={2} />
      <Text role="heading" variant="display" className="text-center" style={{ color }}>
        {title}
      </Text>
      <Text variant="medium" className="text-center" style={{ color }}>
        {message}
      </Text>
    </View>
  );
}
