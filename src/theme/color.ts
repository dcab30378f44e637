/** `hexColor` is "#rrggbb". */
export function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

export function addAlpha(hexColor: string, alpha: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${alpha})`;
}

export const TINT_FILL_ALPHA = 0.12;
const TINT_BORDER_ALPHA = 0.4;

export function getTintStyle(hexColor: string): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: addAlpha(hexColor, TINT_FILL_ALPHA),
    borderColor: addAlpha(hexColor, TINT_BORDER_ALPHA),
  };
}
