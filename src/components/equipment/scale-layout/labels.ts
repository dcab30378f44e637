import type { Palette } from '@/theme/tokens';

const VALUE_FONT_SIZE = 14;
const CAPTION_FONT_SIZE = 12;

/** Advance width of every Geist Mono glyph, in em. */
const GLYPH_WIDTH_EM = 0.6;

export interface LabelContent {
  text: string;
  fontSize: number;
  colorToken: keyof Palette;
}

/** `x` is the left edge and `y` the baseline, in pixels. */
export interface Label extends LabelContent {
  x: number;
  y: number;
}

/** Dimension lines, as SVG path data in pixels, and their labels. */
export interface Annotation {
  path: string;
  labels: Label[];
}

export function createValue(text: string): LabelContent {
  return { text, fontSize: VALUE_FONT_SIZE, colorToken: 'accent' };
}

export function createCaption(text: string, colorToken: keyof Palette = 'muted'): LabelContent {
  return { text, fontSize: CAPTION_FONT_SIZE, colorToken };
}

export function measureLabelWidth({ text, fontSize }: LabelContent): number {
  return text.length * fontSize * GLYPH_WIDTH_EM;
}
