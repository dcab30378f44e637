import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

/** Most loads finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 200;

export function LoadingState(): ReactNode {
  const palette = usePalette();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isSlow) return null;
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label="Loading" size="large" color={palette.accent} />
    </View>
  );
}
