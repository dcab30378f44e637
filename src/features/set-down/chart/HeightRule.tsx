import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { DragVerticalIcon } from '@/components/ui/icons';
import { formatDecimal } from '@/domain/format';
import { HEIGHT_RANGE_M } from '@/domain/measurement-input';
import { useAppState } from '@/state/hooks/use-app-store';
import { MIN_TOUCH_TARGET } from '@/theme/tokens';

import { selectRankedHeight } from '../ranking-selectors';
import { useHeightEditor } from '../use-height-editor';
import { PLOT_LEFT } from './chart-scale';
import { useRuleDrag } from './use-rule-drag';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Native accessibility values must be integers. */
function convertToDecimetres(height_m: number): number {
  return Math.round(height_m * 10);
}

/** The rule as a screen reader sees it. No other part of the rule renders during a drag. */
function AdjustableHeight({
  isReadOnly,
  children,
}: {
  isReadOnly: boolean;
  children: ReactNode;
}): ReactNode {
  const height_m = useAppState(selectRankedHeight);
  const { commitStep } = useHeightEditor();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (!isReadOnly) commitStep(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Height rule"
      aria-disabled={isReadOnly}
      aria-valuemin={convertToDecimetres(HEIGHT_RANGE_M.min)}
      aria-valuemax={convertToDecimetres(HEIGHT_RANGE_M.max)}
      aria-valuenow={convertToDecimetres(height_m)}
      aria-valuetext={`${formatDecimal(height_m, 1)} metres`}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      className="h-12 flex-row items-center"
    >
      {children}
    </View>
  );
}

export function HeightRule({ isReadOnly }: { isReadOnly: boolean }): ReactNode {
  const { ruleY, panGesture } = useRuleDrag(!isReadOnly);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: ruleY.get() }] }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[styles.rule, positionStyle]}>
        <AdjustableHeight isReadOnly={isReadOnly}>
          <View className="h-0.5 flex-1 bg-accent" />
          {!isReadOnly && (
            <View className="h-11 w-6 items-center justify-center rounded-full border border-accent bg-accentFill">
              <Icon icon={DragVerticalIcon} size={20} tone="onAccent" />
            </View>
          )}
        </AdjustableHeight>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: -MIN_TOUCH_TARGET / 2, left: PLOT_LEFT, right: 5 },
});
