import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { FONT_FAMILIES, RADII, type Palette } from '@/theme/tokens';

export const CARD_PADDING = 16;
export const PHOTO_GAP = 4;

export type CardTextVariant =
  | 'caption'
  | 'state'
  | 'heading'
  | 'title'
  | 'secondary'
  | 'rowLabel'
  | 'rowValue'
  | 'note'
  | 'disclaimer';
type ViewName = 'banner' | 'spread' | 'body' | 'row' | 'point' | 'photoGrid';

interface CardThemeOptions {
  palette: Palette;
  /** Multiplies every length. The export is laid out at its pixel size: enlarging would blur it. */
  scale: number;
  /** The export has smaller text, which ignores the system font size. */
  isExport: boolean;
}

export interface CardTheme extends CardThemeOptions {
  styles: Record<CardTextVariant, TextStyle> & Record<ViewName, ViewStyle> & { photo: ImageStyle };
}

export function createCardTheme(options: CardThemeOptions): CardTheme {
  const { palette, scale, isExport } = options;
  const textSize = isExport ? 13 : 14;

  function createTextStyle(fontFamily: string, size: number, color: string): TextStyle {
    return { fontFamily, fontSize: size * scale, lineHeight: size * 1.3 * scale, color };
  }
  const { regular, semibold, bold, mono } = FONT_FAMILIES;

  return {
    ...options,
    styles: {
      caption: {
        ...createTextStyle(mono, 12, palette.muted),
        letterSpacing: scale,
        textTransform: 'uppercase',
      },
      state: { ...createTextStyle(bold, 28, palette.primary), flexShrink: 1 },
      heading: createTextStyle(semibold, 17, palette.primary),
      title: createTextStyle(bold, 19, palette.primary),
      secondary: createTextStyle(regular, textSize, palette.muted),
      rowLabel: { ...createTextStyle(regular, textSize, palette.muted), maxWidth: '45%' },
      rowValue: {
        ...createTextStyle(semibold, textSize, palette.primary),
        flex: 1,
        textAlign: 'right',
      },
      note: { ...createTextStyle(regular, textSize - 1, palette.primary), flexShrink: 1 },
      disclaimer: createTextStyle(semibold, textSize - 1, palette.primary),
      banner: {
        paddingHorizontal: CARD_PADDING * scale,
        paddingVertical: 14 * scale,
        gap: 4 * scale,
      },
      spread: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8 * scale,
      },
      body: { padding: CARD_PADDING * scale, gap: 8 * scale, backgroundColor: palette.card },
      row: {
        flexDirection: 'row',
        gap: 12 * scale,
        paddingVertical: 6 * scale,
        borderTopWidth: scale,
        borderColor: palette.divider,
      },
      point: { flexDirection: 'row', gap: 8 * scale },
      photoGrid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        rowGap: PHOTO_GAP * scale,
      },
      photo: { borderRadius: RADII.control * scale, backgroundColor: palette.page },
    },
  };
}
