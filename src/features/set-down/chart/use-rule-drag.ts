import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampToRange, type Range } from '@/domain/arithmetic';
import { HEIGHT_RANGE_M } from '@/domain/measurement-input';
import { useServices } from '@/lib/services-context';
import { useAppStore } from '@/state/hooks/use-app-store';

import { selectRankedHeight } from '../ranking-selectors';
import { useHeightEditor } from '../use-height-editor';
import { convertHeightToY, convertYToHeight } from './chart-scale';

const RULE_Y_RANGE: Range = {
  min: convertHeightToY(HEIGHT_RANGE_M.max),
  max: convertHeightToY(HEIGHT_RANGE_M.min),
};
/** Less than the scroll view's threshold, so that a drag on the rule never scrolls the page. */
const ACTIVATION_DISTANCE = 3;

/** Moves `ruleY` on the UI thread, previews each 0.1 m step and commits once, on release. */
export function useRuleDrag(isEnabled: boolean): {
  ruleY: SharedValue<number>;
  panGesture: PanGesture;
} {
  const { state } = useAppStore();
  const { haptics } = useServices();
  const { previewHeight, commitHeight } = useHeightEditor();
  const ruleY = useSharedValue(convertHeightToY(selectRankedHeight(state.getState())));
  const touchOffsetY = useSharedValue(0);
  const isDragging = useSharedValue(false);

  useEffect(
    () =>
      state.subscribe((current, previous) => {
        const height_m = selectRankedHeight(current);
        if (height_m !== selectRankedHeight(previous) && !isDragging.get())
          ruleY.set(convertHeightToY(height_m));
      }),
    [state, isDragging, ruleY],
  );

  const panGesture = useMemo(() => {
    function previewStep(draggedHeight_m: number): void {
      // A later step is already queued. Ranking each would leave the list behind the finger.
      if (draggedHeight_m !== convertYToHeight(ruleY.get())) return;
      haptics.playFeedback('step');
      previewHeight(draggedHeight_m);
    }

    function finishDrag(releasedHeight_m: number): void {
      previewHeight(releasedHeight_m);
      commitHeight();
    }

    return Gesture.Pan()
      .withTestId('height-rule-pan')
      .enabled(isEnabled)
      .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(({ absoluteY }) => {
        touchOffsetY.set(absoluteY - ruleY.get());
      })
      .onStart(() => {
        isDragging.set(true);
      })
      .onUpdate(({ absoluteY }) => {
        const previousHeight_m = convertYToHeight(ruleY.get());
        ruleY.set(clampToRange(absoluteY - touchOffsetY.get(), RULE_Y_RANGE));
        const draggedHeight_m = convertYToHeight(ruleY.get());
        if (draggedHeight_m !== previousHeight_m) scheduleOnRN(previewStep, draggedHeight_m);
      })
      .onEnd(() => {
        const releasedHeight_m = convertYToHeight(ruleY.get());
        isDragging.set(false);
        ruleY.set(convertHeightToY(releasedHeight_m));
        scheduleOnRN(finishDrag, releasedHeight_m);
      });
  }, [isEnabled, haptics, previewHeight, commitHeight, ruleY, touchOffsetY, isDragging]);

  return { ruleY, panGesture };
}
