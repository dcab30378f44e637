import { configureFonts, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES, PALETTES, SCRIM_COLOR, type ThemeName } from './tokens';

export function createPaperTheme(
  baseTheme: MD3Theme,
  themeName: ThemeName,
  isMotionReduced: boolean,
): MD3Theme {
  const palette = PALETTES[themeName];
  return {
    ...baseTheme,
    dark: themeName === 'dark',
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.primary,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.divider,
      onSurfaceDisabled: palette.faint,
      outline: palette.border,
      outlineVariant: palette.divider,
      error: palette.danger,
      backdrop: SCRIM_COLOR,
    },
  };
}
