import { clsx } from 'clsx';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useTabGuard } from '@/components/ui/TabDiscardGuard';
import { Text } from '@/components/ui/Text';

import { TABS, type Tab } from './tabs';

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps extends Tab {
  isActive: boolean;
  onSelect: (routeName: string) => void;
}

function TabButton({ routeName, title, icon, isActive, onSelect }: TabButtonProps): ReactNode {
  const tone = isActive ? 'accent' : 'muted';
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={`${title} tab`}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => !isActive && onSelect(routeName)}
      className="flex-1 items-center py-2 active:opacity-60"
    >
      <View
        className={clsx(
          'h-7 w-14 items-center justify-center rounded-full',
          isActive ? 'bg-accentFill/15' : 'bg-accentFill/0',
        )}
      >
        <Icon icon={icon} tone={tone} />
      </View>
      <Text variant="tab" tone={tone} allowFontScaling={false}>
        {title}
      </Text>
    </Pressable>
  );
}

interface TabBarProps extends Pick<BottomTabBarProps, 'navigation'> {
  activeRouteName: string | undefined;
}

/** Replaces the router's tab bar, which renders every tab again on each navigation. */
export function TabBar({ navigation, activeRouteName }: TabBarProps): ReactNode {
  const { leaveTab } = useTabGuard();
  const insets = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function openTab(routeName: string): void {
    void leaveTab(() => navigation.navigate(routeName));
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-inset"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          {...tab}
          isActive={tab.routeName === activeRouteName}
          onSelect={openTab}
        />
      ))}
    </View>
  );
}
