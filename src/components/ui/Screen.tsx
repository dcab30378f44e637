import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { DockedContext } from './Text';

export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface ScreenProps {
  header?: ReactNode;
  /** Docked at the bottom, and kept above the keyboard. */
  footer?: ReactNode;
  /** false: `children` fill the space between the header and the footer, with no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScreenScrollView>;
  children: ReactNode;
}

/** Room below the focused field for its error message. */
const FOCUSED_FIELD_MARGIN = 64;

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar includes the bottom inset.
  const bottomPadding = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: bottomPadding }}
    >
      <DockedContext value>
        <Column>{header}</Column>
      </DockedContext>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <Column className="grow gap-3 pb-4">{children}</Column>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            className="border-t border-divider bg-page"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <DockedContext value>
              <Column className="gap-2 py-2.5">{footer}</Column>
            </DockedContext>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
