import { useRef, useState } from 'react';

import { getErrorMessage, SAVE_FAILED_MESSAGE } from './error-message';
import { useErrorToast } from './use-error-toast';

/** A local write can finish between the two taps of a double tap, so the lock outlasts it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export interface Command<Args extends unknown[] = []> {
  /** Never rejects. Ignored while `isPending`. */
  run: (...args: Args) => Promise<void>;
  /** True during a run, and for a moment after one succeeds. */
  isPending: boolean;
  /** The latest run's failure, to show inline: a toast can be hidden by a modal. */
  errorMessage: string | null;
}

/** Wraps what a button does: one run per tap or double tap, and a toast if it fails. */
export function useCommand<Args extends unknown[] = []>(
  execute: (...args: Args) => Promise<unknown>,
  failureMessage: string = SAVE_FAILED_MESSAGE,
): Command<Args> {
  const showError = useErrorToast(failureMessage);
  const isLocked = useRef(false);
  const [status, setStatus] = useState<Omit<Command, 'run'>>({
    isPending: false,
    errorMessage: null,
  });

  function releaseLock(errorMessage: string | null): void {
    isLocked.current = false;
    setStatus({ isPending: false, errorMessage });
  }

  async function run(...args: Args): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setStatus({ isPending: true, errorMessage: null });
    try {
      await execute(...args);
      setTimeout(() => releaseLock(null), DOUBLE_TAP_INTERVAL_MS);
    } catch (error) {
      showError(error);
      releaseLock(getErrorMessage(error, failureMessage));
    }
  }

  return { ...status, run };
}
