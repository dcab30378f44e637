import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

import { Screen } from './Screen';

/** Most loads finish sooner. Anything shown meanwhile would only flash, and delay the result. */
const SPINNER_DELAY_MS = 200;

function useIsSlow(): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isSlow;
}

function Spinner(): ReactNode {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label="Loading" size="large" color={palette.accent} />
    </View>
  );
}

export function LoadingState(): ReactNode {
  return useIsSlow() && <Spinner />;
}

export function LoadingScreen({ header }: { header: ReactNode }): ReactNode {
  return (
    useIsSlow() && (
      <Screen header={header}>
        <Spinner />
      </Screen>
    )
  );
}
