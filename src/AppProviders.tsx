import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './components/ui/DialogHost';
import { DatabaseErrorScreen } from './features/recovery/DatabaseErrorScreen';
import type { AppServices } from './lib/services';
import { ServicesContext, useServices } from './lib/services-context';
import { createAppStore, type AppStore } from './state/app-store';
import { AppStoreContext, useAppState } from './state/hooks/use-app-store';
import { ThemeProvider } from './theme/ThemeProvider';
import type { ThemeName } from './theme/tokens';

interface StoreProviderProps {
  /** Called when the app, or the database error screen, can be shown. */
  onReady?: () => void;
  children: ReactNode;
}

function ThemedPage({
  themeName,
  children,
}: {
  themeName: ThemeName;
  children: ReactNode;
}): ReactNode {
  const barContentStyle = themeName === 'dark' ? 'light' : 'dark';
  return (
    <ThemeProvider themeName={themeName}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <DialogHost>{children}</DialogHost>
    </ThemeProvider>
  );
}

function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppState((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const isDaylight = appearance === 'System' ? systemScheme === 'light' : appearance === 'Daylight';
  return <ThemedPage themeName={isDaylight ? 'daylight' : 'dark'}>{children}</ThemedPage>;
}

function StoreProvider({ onReady, children }: StoreProviderProps): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<PromiseSettledResult<AppStore> | null>(null);

  const openStore = useCallback((): void => {
    void Promise.allSettled([createAppStore(services)]).then(([settledResult]) => {
      setResult(settledResult);
      onReady?.();
    });
  }, [services, onReady]);
  useEffect(openStore, [openStore]);

  if (result?.status === 'fulfilled') {
    return (
      <AppStoreContext value={result.value}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </AppStoreContext>
    );
  }

  function retryOpening(): void {
    setResult(null);
    openStore();
  }

  return (
    <ThemedPage themeName="dark">
      {result && <DatabaseErrorScreen error={result.reason} onRetry={retryOpening} />}
    </ThemedPage>
  );
}

export function AppProviders({
  services,
  ...storeProviderProps
}: StoreProviderProps & { services: AppServices }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider {...storeProviderProps} />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
