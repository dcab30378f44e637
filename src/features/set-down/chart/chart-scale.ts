import { clampToRange } from '@/domain/arithmetic';
import { HEIGHT_RANGE_M } from '@/domain/measurement-input';

// All lengths are in dp, with y measured down from the top of the chart.

const PLOT_TOP = 24;
const PLOT_HEIGHT = 196;
export const BASELINE_Y = PLOT_TOP + PLOT_HEIGHT;
export const CHART_HEIGHT = BASELINE_Y + 12;

/** Room for the tick labels. */
export const PLOT_LEFT = 32;
/** Room for the rule's handle. */
export const PLOT_RIGHT_MARGIN = 30;

export const TICK_HEIGHTS_M = [1, 2, 5, 10, 20, 30];

/** A square-root scale, since most methods end by 10 m. */
export function convertHeightToY(height_m: number): number {
  'worklet';
  return BASELINE_Y - PLOT_HEIGHT * Math.sqrt(Math.min(1, height_m / HEIGHT_RANGE_M.max));
}

/** The nearest valid working height, in steps of 0.1 m. */
export function convertYToHeight(y: number): number {
  'worklet';
  const fraction = Math.max(0, (BASELINE_Y - y) / PLOT_HEIGHT);
  const height_m = Math.round(fraction ** 2 * HEIGHT_RANGE_M.max * 10) / 10;
  return clampToRange(height_m, HEIGHT_RANGE_M);
}
