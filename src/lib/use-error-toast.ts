import { useCallback } from 'react';

import { getErrorMessage, SAVE_FAILED_MESSAGE } from './error-message';
import { useServices } from './services-context';

/** A rejection handler that tells the user what failed. */
export function useErrorToast(
  fallbackMessage: string = SAVE_FAILED_MESSAGE,
): (error: unknown) => void {
  const { toast, haptics } = useServices();
  return useCallback(
    (error: unknown): void => {
      haptics.playFeedback('error');
      toast.showToast(getErrorMessage(error, fallbackMessage));
    },
    [toast, haptics, fallbackMessage],
  );
}
