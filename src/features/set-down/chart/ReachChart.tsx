import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { useLayoutSize } from '@/components/ui/use-layout-size';
import { getMethodRoute } from '@/lib/routes';
import { useAppState } from '@/state/hooks/use-app-store';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/tokens';

import { isMethodVisible, type TaskFilter } from '../task-filter';
import {
  CHART_HEIGHT,
  convertHeightToY,
  PLOT_LEFT,
  PLOT_RIGHT_MARGIN,
  TICK_HEIGHTS_M,
} from './chart-scale';
import { HeightRule } from './HeightRule';
import { ReachBar } from './ReachBar';

const MAX_TAP_DISTANCE = 8;

function Gridlines({ right }: { right: number }): ReactNode {
  const palette = usePalette();
  return [0, ...TICK_HEIGHTS_M].map((height_m) => {
    const y = convertHeightToY(height_m);
    return (
      <G key={height_m}>
        <Line x1={PLOT_LEFT} x2={right} y1={y} y2={y} stroke={palette.divider} />
        <SvgText
          x={PLOT_LEFT - 6}
          y={y + 4}
          textAnchor="end"
          fill={palette.faint}
          fontFamily={FONT_FAMILIES.mono}
          fontSize={12}
        >
          {height_m === 0 ? 'm' : String(height_m)}
        </SvgText>
      </G>
    );
  });
}

interface ReachChartProps {
  /** A hidden method's column stays empty, so that no bar moves. */
  taskFilter: TaskFilter;
  isReadOnly: boolean;
}

export function ReachChart({ taskFilter, isReadOnly }: ReachChartProps): ReactNode {
  const methods = useAppState((state) => state.methods);
  const [size, handleLayout] = useLayoutSize();
  const plotRight = (size?.width ?? 0) - PLOT_RIGHT_MARGIN;
  const columnWidth = (plotRight - PLOT_LEFT) / methods.length;
  const columns = [...methods].sort((left, right) => left.maxHeight_m - right.maxHeight_m);

  const tapGesture = Gesture.Tap()
    .withTestId('reach-chart-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => {
      const method = columns[Math.floor((x - PLOT_LEFT) / columnWidth)];
      if (method && isMethodVisible(method, taskFilter)) router.navigate(getMethodRoute(method.id));
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        testID="reach-chart"
        collapsable={false}
        style={{ height: CHART_HEIGHT }}
        onLayout={handleLayout}
      >
        {/* The ranked list gives screen readers the same information. */}
        {size && (
          <Svg aria-hidden width={size.width} height={CHART_HEIGHT}>
            <Gridlines right={plotRight} />
            {columns.map(
              (method, index) =>
                isMethodVisible(method, taskFilter) && (
                  <ReachBar
                    key={method.id}
                    method={method}
                    centerX={PLOT_LEFT + (index + 0.5) * columnWidth}
                    columnWidth={columnWidth}
                  />
                ),
            )}
          </Svg>
        )}
        <HeightRule isReadOnly={isReadOnly} />
      </View>
    </GestureDetector>
  );
}
