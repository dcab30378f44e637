import { memo, type ReactNode } from 'react';
import { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { EQUIPMENT_ICON_PATHS } from '@/components/equipment/icon-paths';
import type { Tone } from '@/components/ui/Text';
import type { AccessMethod } from '@/domain/catalogue-types';
import { getHeightLimit } from '@/domain/geometry';
import type { Flag, Verdict } from '@/domain/verdict-types';
import { useAppState } from '@/state/hooks/use-app-store';
import { getFillColor } from '@/theme/color';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/tokens';

import { selectActiveRecord, selectVerdict } from '../ranking-selectors';
import { BASELINE_Y, convertHeightToY } from './chart-scale';

type BarAppearance = Flag | 'Excluded';

const BAR_STYLES: Record<BarAppearance, { tone: Tone; fillOpacity: number; labelTone: Tone }> = {
  Go: { tone: 'go', fillOpacity: 1, labelTone: 'primary' },
  Check: { tone: 'check', fillOpacity: 0.3, labelTone: 'body' },
  NotSuitable: { tone: 'danger', fillOpacity: 0.1, labelTone: 'faint' },
  Excluded: { tone: 'faint', fillOpacity: 0.12, labelTone: 'faint' },
};

const ICON_GRID_SIZE = 24;
const MAX_BAR_WIDTH = 22;
const CORNER_RADIUS = 4;
const LABEL_GAP = 6;
/** Keeps the labels of the low methods clear of the rule at the heights where they matter. */
const LOWEST_LABEL_Y = convertHeightToY(4.5);
/** Mean advance of Geist at 12 dp, to estimate whether a label fits above its bar. */
const CHARACTER_WIDTH = 6.2;

function getAppearance({ excluded, flag }: Verdict): BarAppearance {
  return excluded ? 'Excluded' : flag;
}

interface ReachBarProps {
  method: AccessMethod;
  centerX: number;
  columnWidth: number;
}

export const ReachBar = memo(function ReachBar({
  method,
  centerX,
  columnWidth,
}: ReachBarProps): ReactNode {
  const palette = usePalette();
  const appearance = useAppState((state) => getAppearance(selectVerdict(state, method.id)));
  const isIndoors = useAppState((state) => selectActiveRecord(state).job.isIndoors);
  const { tone, fillOpacity, labelTone } = BAR_STYLES[appearance];

  const width = Math.min(MAX_BAR_WIDTH, columnWidth * 0.72);
  const shape = { x: -width / 2, width, rx: CORNER_RADIUS };
  const top = convertHeightToY(method.maxHeight_m);
  const bottom = convertHeightToY(method.minHeight_m);
  // Above this the method is for indoor use only, and the bar stays hollow.
  const usableTop = Math.min(bottom, convertHeightToY(getHeightLimit(method, isIndoors)));

  const labelLength = method.shortName.length * CHARACTER_WIDTH;
  const isLabelInside = top - LABEL_GAP < labelLength;
  const labelBottom = isLabelInside
    ? top + LABEL_GAP + labelLength
    : Math.min(top, LOWEST_LABEL_Y) - LABEL_GAP;
  const iconSize = Math.min(columnWidth - 3, MAX_BAR_WIDTH);

  // The shapes inherit their colours, so a new flag renders only the group.
  return (
    <G
      transform={`translate(${centerX} 0)`}
      fill={getFillColor(palette, tone)}
      fillOpacity={fillOpacity}
      stroke={palette[tone]}
      color={palette[labelTone]}
    >
      <Rect {...shape} y={usableTop} height={bottom - usableTop} stroke="none" />
      <Rect {...shape} y={top} height={bottom - top} fill="none" />
      <SvgText
        transform={`translate(4 ${labelBottom}) rotate(-90)`}
        fill={isLabelInside && appearance === 'Go' ? palette.onAccent : 'currentColor'}
        fillOpacity={1}
        stroke="none"
        fontFamily={appearance === 'Go' ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
        fontSize={12}
      >
        {method.shortName}
      </SvgText>
      {appearance === 'Excluded' && (
        <Line
          y1={bottom + 3}
          y2={Math.min(top - 3, labelBottom - labelLength)}
          stroke={palette.faint}
        />
      )}
      <Path
        d={EQUIPMENT_ICON_PATHS[method.id]}
        transform={`translate(${-iconSize / 2} ${BASELINE_Y - iconSize}) scale(${iconSize / ICON_GRID_SIZE})`}
        fill="none"
        stroke="currentColor"
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
});
