import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppStore } from './use-app-store';

export interface Query<T> {
  /** undefined until the first result. Keeps the previous result during a reload. */
  data: T | undefined;
  /** The latest load's rejection, or null. */
  error: unknown;
  reload: () => void;
}

function useLatestResult<T>(load: () => Promise<T>): Query<T> {
  const [result, setResult] = useState<Omit<Query<T>, 'reload'>>({ data: undefined, error: null });
  const latestRequestId = useRef(0);

  const reload = useCallback((): void => {
    const requestId = ++latestRequestId.current;
    void load()
      .then(
        (data) => ({ data, error: null }),
        (error: unknown) => ({ data: undefined, error }),
      )
      .then((nextResult) => {
        if (requestId === latestRequestId.current) setResult(nextResult);
      });
  }, [load]);

  return { ...result, reload };
}

/** Runs `load` on mount, for the initial value of an editor. `load` must be memoised. */
export function useInitialQuery<T>(load: () => Promise<T>): Query<T> {
  const query = useLatestResult(load);
  const { reload } = query;
  useEffect(reload, [reload]);
  return query;
}

/**
 * Runs `load` when the screen gains focus, when `load` changes and after every saved change.
 * A screen in the background does no work. `load` must be memoised.
 */
export function useFocusedQuery<T>(load: () => Promise<T>): Query<T> {
  const { state } = useAppStore();
  const query = useLatestResult(load);
  const { reload } = query;

  useFocusEffect(
    useCallback(() => {
      reload();
      return state.subscribe((current, previous) => {
        if (current.dataVersion !== previous.dataVersion) reload();
      });
    }, [reload, state]),
  );

  return query;
}
