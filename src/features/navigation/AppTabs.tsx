import { clsx } from 'clsx';
import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { GroundIcon, RulerIcon, SettingsIcon, TagIcon } from '@/components/ui/icons';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/tokens';

import { usePhotoRecovery } from './use-photo-recovery';

const TAB_BAR_HEIGHT = 62;
const PILL_SIZE = { width: 56, height: 28 };

const TabIcon = memo(function TabIcon({
  icon,
  isActive,
}: {
  icon: IconComponent;
  isActive: boolean;
}): ReactNode {
  return (
    <View
      style={PILL_SIZE}
      className={clsx(
        'items-center justify-center rounded-full',
        isActive ? 'bg-accentFill/15' : 'bg-accentFill/0',
      )}
    >
      <Icon icon={icon} tone={isActive ? 'accent' : 'muted'} />
    </View>
  );
});

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isActive={focused} />,
  };
}

export function AppTabs(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  usePhotoRecovery();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarIconStyle: PILL_SIZE,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.medium,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 18,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 3,
          backgroundColor: palette.inset,
          borderColor: palette.divider,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Set-Down', RulerIcon)} />
      <Tabs.Screen name="ground" options={createTabOptions('Ground', GroundIcon)} />
      <Tabs.Screen name="tags" options={createTabOptions('Tags', TagIcon)} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', SettingsIcon)} />
    </Tabs>
  );
}
