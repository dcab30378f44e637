import { useMemo } from 'react';

import { HEIGHT_RANGE_M, stepHeight } from '@/domain/measurement-input';
import { useErrorToast } from '@/lib/use-error-toast';
import type { AppState } from '@/state/app-state';
import { useAppStore } from '@/state/hooks/use-app-store';

/** The height that the active job is ranked at. */
export function selectRankedHeight({ previewHeight_m, activeRecord }: AppState): number {
  return previewHeight_m ?? activeRecord?.job.height_m ?? HEIGHT_RANGE_M.min;
}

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
      commitHeight();
    }

    return { previewHeight: actions.previewHeight, commitHeight, commitStep };
  }, [state, actions, showError]);
}
