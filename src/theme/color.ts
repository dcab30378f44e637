/** `hexColor` is "#rrggbb". */
export function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

function addAlpha(hexColor: string, alpha: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${alpha})`;
}

export const TINT_FILL_ALPHA = 0.12;
const TINT_BORDER_ALPHA = 0.4;

interface TintStyle {
  backgroundColor: string;
  borderColor: string;
}

export function getTintStyle(hexColor: string): TintStyle {
  return {
    backgroundColor: addAlpha(hexColor, TINT_FILL_ALPHA),
    borderColor: addAlpha(hexColor, TINT_BORDER_ALPHA),
  };
}

/** A tint blended on to `surfaceColor`, for Paper's surfaces, which paint their fill twice on iOS. */
export function getOpaqueTintStyle(hexColor: string, surfaceColor: string): TintStyle {
  const surfaceChannels = parseChannels(surfaceColor);
  const channels = parseChannels(hexColor).map((channel, index) =>
    Math.round(channel * TINT_FILL_ALPHA + (surfaceChannels[index] ?? 0) * (1 - TINT_FILL_ALPHA)),
  );
  return { ...getTintStyle(hexColor), backgroundColor: `rgb(${channels.join(', ')})` };
}
