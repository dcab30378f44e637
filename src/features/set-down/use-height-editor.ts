import { useMemo } from 'react';

import { stepHeight } from '@/domain/measurement-input';
import { useErrorToast } from '@/lib/use-error-toast';
import { useAppStore } from '@/state/hooks/use-app-store';

import { selectRankedHeight } from './ranking-selectors';

/** Lets the new ranking paint before the write, which blocks the JavaScript thread. */
const STEP_COMMIT_DELAY_MS = 100;

export interface HeightEditor {
  previewHeight: (height_m: number | null) => void;
  commitHeight: () => void;
  /** Previews and commits the adjacent height. */
  commitStep: (direction: 1 | -1) => void;
}

/** The functions keep their identity, so that a gesture is not rebuilt in the middle of a drag. */
export function useHeightEditor(): HeightEditor {
  const { state, actions } = useAppStore();
  const showError = useErrorToast();

  return useMemo(() => {
    function commitHeight(): void {
      actions.commitHeight().catch(showError);
    }

    function commitStep(direction: 1 | -1): void {
      actions.previewHeight(stepHeight(selectRankedHeight(state.getState()), direction));
      setTimeout(commitHeight, STEP_COMMIT_DELAY_MS);
    }

    return { previewHeight: actions.previewHeight, commitHeight, commitStep };
  }, [state, actions, showError]);
}
