import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { TouchBlocker } from './TouchBlocker';

/** Android's longest interval between the two taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Ignores touches just after it mounts or its screen gains focus. Its buttons replace the one that
 * was tapped, so they would otherwise receive the second tap of a double tap.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isTouchable, setIsTouchable] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsTouchable(false);
      };
    }, []),
  );

  return <TouchBlocker isBlocked={!isTouchable}>{children}</TouchBlocker>;
}
