export type ThemeName = 'dark' | 'daylight';

export interface Palette {
  page: string;
  inset: string;
  card: string;
  /** Fill of secondary controls. */
  raised: string;
  divider: string;
  border: string;
  inputBorder: string;
  /** Text, in descending emphasis. */
  primary: string;
  body: string;
  muted: string;
  faint: string;
  /** Accent for text, icons and lines. */
  accent: string;
  /** Accent for solid fills, which carry `onAccent` text. */
  accentFill: string;
  onAccent: string;
  /** Reserved for the flags Go, Check and NotSuitable, for Pass and Fail, and for delete. */
  go: string;
  check: string;
  danger: string;
  goFill: string;
  checkFill: string;
  dangerFill: string;
}

export const PALETTES: Record<ThemeName, Palette> = {
  dark: {
    page: '#09090b',
    inset: '#0d0d10',
    card: '#121215',
    raised: '#18181b',
    divider: '#202024',
    border: '#2a2a2f',
    inputBorder: '#7c7c86',
    primary: '#f5f5f7',
    body: '#d4d4d8',
    muted: '#a1a1aa',
    faint: '#888892',
    accent: '#5cc8ff',
    accentFill: '#5cc8ff',
    onAccent: '#04202f',
    go: '#4ade80',
    check: '#fbbf24',
    danger: '#f87171',
    goFill: '#4ade80',
    checkFill: '#fbbf24',
    dangerFill: '#f87171',
  },
  daylight: {
    page: '#f4f4f5',
    inset: '#fafafa',
    card: '#ffffff',
    raised: '#ffffff',
    divider: '#dcdce0',
    border: '#b4b4bc',
    inputBorder: '#52525b',
    primary: '#09090b',
    body: '#27272a',
    muted: '#37373d',
    faint: '#43434a',
    accent: '#03507d',
    accentFill: '#5cc8ff',
    onAccent: '#04202f',
    go: '#075323',
    check: '#763f00',
    danger: '#8a0d0d',
    goFill: '#22c55e',
    checkFill: '#f5a50b',
    dangerFill: '#ef4444',
  },
};

/** One family per weight: Android and SVG text select no weight within a custom family. */
export const FONT_FAMILIES = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  mono: 'GeistMono_500Medium',
} as const;

export const RADII = { control: 8, card: 10, sheet: 28 } as const;

export const MIN_TOUCH_TARGET = 48;

/** Limit of the system font scale for single-line controls and large type. Body text has none. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const MOTION_DURATION_MS = 200;

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.65)';

export interface BannerColors {
  fill: string;
  text: string;
}

const DANGER_BANNER = { fill: '#a31515', text: '#ffffff' };
const NEUTRAL_BANNER = { fill: '#4b4b53', text: '#ffffff' };

/** The solid header of a tag card or report, which is the same in both themes and in print. */
export const BANNER_COLORS = {
  Go: { fill: '#11632f', text: '#ffffff' },
  Check: { fill: '#fbbf24', text: '#1f1400' },
  NotSuitable: DANGER_BANNER,
  DoNotUse: DANGER_BANNER,
  Expired: NEUTRAL_BANNER,
  Superseded: NEUTRAL_BANNER,
  Draft: NEUTRAL_BANNER,
} satisfies Record<string, BannerColors>;
