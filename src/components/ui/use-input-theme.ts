import type { TextInputProps } from 'react-native';

import { usePalette, useThemeName } from '@/theme/ThemeProvider';

/** The props that match a TextInput, and its keyboard, to the theme. */
export function useInputTheme(): TextInputProps {
  const palette = usePalette();
  return {
    placeholderTextColor: palette.faint,
    cursorColor: palette.accent,
    keyboardAppearance: useThemeName() === 'dark' ? 'dark' : 'light',
  };
}
