import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

export function LoadingState(): ReactNode {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label="Loading" size="large" color={palette.accent} />
    </View>
  );
}
