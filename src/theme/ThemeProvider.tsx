import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { parseChannels } from './color';
import { createPaperTheme } from './paper-theme';
import { PALETTES, type Palette, type ThemeName } from './tokens';

const ThemeNameContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

function createColorVariables(palette: Palette): Record<string, string> {
  const entries = Object.entries(palette).map(([name, hexColor]: [string, string]) => [
    `--${name}`,
    parseChannels(hexColor).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

/** Applies one palette to NativeWind classes, Paper components and `usePalette`. */
export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const colorVariables = createColorVariables(PALETTES[themeName]);
  // Paper's default theme. Importing `MD3DarkTheme` by name would bundle every Paper component.
  const baseTheme = usePaperTheme();
  const paperTheme = createPaperTheme(baseTheme, themeName, isMotionReduced);
  return (
    <ThemeNameContext value={themeName}>
      <PaperThemeProvider theme={paperTheme}>
        <View style={colorVariables} className="flex-1 bg-page">
          {children}
        </View>
      </PaperThemeProvider>
    </ThemeNameContext>
  );
}
