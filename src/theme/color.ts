import type { Palette } from './tokens';

type ColorToken = keyof Palette;

interface SurfaceColors {
  backgroundColor: string;
  borderColor: string;
}

export const TINT_FILL_ALPHA = 0.14;
const TINT_BORDER_ALPHA = 0.4;

const FILL_TOKENS: Partial<Record<ColorToken, ColorToken>> = {
  accent: 'accentFill',
  go: 'goFill',
  check: 'checkFill',
  danger: 'dangerFill',
};

/** `hexColor` is "#rrggbb". */
export function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** The fill for a text colour. Daylight's text colours are too dark to show their hue as a fill. */
export function getFillColor(palette: Palette, token: ColorToken): string {
  return palette[FILL_TOKENS[token] ?? token];
}

/** The fill is blended on to the card colour: on iOS, Paper would paint a translucent one twice. */
export function getTintStyle(palette: Palette, token: ColorToken): SurfaceColors {
  const cardChannels = parseChannels(palette.card);
  const fillChannels = parseChannels(getFillColor(palette, token)).map((channel, index) =>
    Math.round(channel * TINT_FILL_ALPHA + (cardChannels[index] ?? 0) * (1 - TINT_FILL_ALPHA)),
  );
  return {
    backgroundColor: `rgb(${fillChannels.join(', ')})`,
    borderColor: `rgba(${parseChannels(palette[token]).join(', ')}, ${TINT_BORDER_ALPHA})`,
  };
}

/** For a chip or a tile that can be selected. */
export function getChoiceStyle(palette: Palette, isSelected: boolean): SurfaceColors {
  return isSelected
    ? getTintStyle(palette, 'accent')
    : { backgroundColor: palette.card, borderColor: palette.border };
}
