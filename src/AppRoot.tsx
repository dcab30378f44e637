import './global.css';

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import type { AppServices } from './lib/services';
import { FONT_ASSETS } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && fontError === null) return null;
  return (
    <AppProviders services={services} onReady={SplashScreen.hide}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
