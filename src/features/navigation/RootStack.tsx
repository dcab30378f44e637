import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette, useThemeName } from '@/theme/ThemeProvider';

export function RootStack(): ReactNode {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = {
    ...DarkTheme,
    dark: useThemeName() === 'dark',
    colors: { ...DarkTheme.colors, background: palette.page },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="(tabs)" />
        {/* The form is opaque. Set-Down stays laid out behind it, so that Save shows it sooner. */}
        <Stack.Screen
          name="job-setup"
          options={{
            presentation: 'transparentModal',
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          }}
        />
        <Stack.Screen
          name="method/[methodId]"
          options={{
            presentation: 'transparentModal',
            animation: 'none',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
        {/* iOS 26 goes back on a swipe anywhere, which would compete with a drag on the photo. */}
        <Stack.Screen name="workface" options={{ fullScreenGestureEnabled: false }} />
      </Stack>
    </ThemeProvider>
  );
}
