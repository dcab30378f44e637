import { useFocusEffect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useCallback, useState, type ReactNode } from 'react';

import { TabGuardProvider } from '@/components/ui/TabDiscardGuard';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { usePhotoRecovery } from './use-photo-recovery';

/** After the first screen has painted, and before most users touch it. */
const PRELOAD_DELAY_MS = 300;

function useIsPreloadDue(): boolean {
  const [isDue, setIsDue] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsDue(true), PRELOAD_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, []),
  );
  return isDue;
}

function renderTabBar({ navigation, state }: BottomTabBarProps): ReactNode {
  return <TabBar navigation={navigation} activeRouteName={state.routes[state.index]?.name} />;
}

export function AppTabs(): ReactNode {
  const isPreloadDue = useIsPreloadDue();
  usePhotoRecovery();

  return (
    <TabGuardProvider>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {TABS.map(({ routeName, title, isPreloaded }) => (
          <Tabs.Screen
            key={routeName}
            name={routeName}
            options={{ title, lazy: !(isPreloaded && isPreloadDue) }}
          />
        ))}
      </Tabs>
    </TabGuardProvider>
  );
}
