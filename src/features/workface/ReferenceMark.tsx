import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { clampToRange } from '@/domain/arithmetic';
import type { PhotoSize, ReferenceLine } from '@/domain/photo-scale';
import { FONT_FAMILIES, PALETTES } from '@/theme/tokens';

// Marks over a photo use one palette, whatever the theme.
const { primary: LIGHT_COLOR, page: DARK_COLOR, accent: ACCENT_COLOR } = PALETTES.dark;

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 22;

interface ReferenceMarkProps {
  photo: PhotoSize;
  line: ReferenceLine;
  /** Drawing units per photo pixel. Stroke widths and the label's size are in drawing units. */
  displayScale: number;
  label?: string;
  highlightedEnd?: keyof ReferenceLine;
}

export function ReferenceMark({
  photo,
  line,
  displayScale,
  label,
  highlightedEnd,
}: ReferenceMarkProps): ReactNode {
  const [width, height] = [photo.width_px * displayScale, photo.height_px * displayScale];
  const ends = {
    x1: line.start.x * displayScale,
    y1: line.start.y * displayScale,
    x2: line.end.x * displayScale,
    y2: line.end.y * displayScale,
  };
  const labelX = clampToRange((ends.x1 + ends.x2 - LABEL_WIDTH) / 2, {
    min: 0,
    max: width - LABEL_WIDTH,
  });
  const labelY = clampToRange((ends.y1 + ends.y2 - LABEL_HEIGHT) / 2, {
    min: 0,
    max: height - LABEL_HEIGHT,
  });

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <Line {...ends} stroke={DARK_COLOR} strokeOpacity={0.7} strokeWidth={4.5} />
      <Line {...ends} stroke={LIGHT_COLOR} strokeWidth={2} />
      {(['start', 'end'] as const).map((end) => (
        <Circle
          key={end}
          cx={line[end].x * displayScale}
          cy={line[end].y * displayScale}
          r={highlightedEnd ? 15 : 6}
          fill={DARK_COLOR}
          fillOpacity={0.3}
          stroke={end === highlightedEnd ? ACCENT_COLOR : LIGHT_COLOR}
          strokeWidth={end === highlightedEnd ? 3.5 : 2}
        />
      ))}
      {label !== undefined && (
        <G transform={`translate(${labelX} ${labelY})`}>
          <Rect
            width={LABEL_WIDTH}
            height={LABEL_HEIGHT}
            rx={LABEL_HEIGHT / 2}
            fill={LIGHT_COLOR}
          />
          <SvgText
            x={LABEL_WIDTH / 2}
            y={15.5}
            textAnchor="middle"
            fill={DARK_COLOR}
            fontFamily={FONT_FAMILIES.semibold}
            fontSize={13}
          >
            {label}
          </SvgText>
        </G>
      )}
    </Svg>
  );
}
