import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { Timestamp } from '@/domain/record-types';

import { useServices } from './services-context';

const REFRESH_INTERVAL_MS = 15_000;

/** The time, kept current while the screen is visible, so that a tag expires on screen. */
export function useCurrentTime(): Timestamp {
  const { getCurrentTime } = useServices();
  const [now, setNow] = useState(getCurrentTime);

  useFocusEffect(
    useCallback(() => {
      function refreshTime(): void {
        setNow(getCurrentTime());
      }
      refreshTime();
      const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', refreshTime);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, [getCurrentTime]),
  );

  return now;
}
