import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { ChevronDownIcon, ChevronUpIcon, CloseIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useLayoutSize } from '@/components/ui/use-layout-size';
import { navigateBack } from '@/lib/navigation';
import { MOTION_DURATION_MS } from '@/theme/tokens';

const SNAP_POINTS = ['88%', '100%'];
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.65} />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-sheet border border-b-0 border-border bg-card" />;
}

function Handle(): ReactNode {
  return <View className="my-1.5 h-1 w-10 self-center rounded-full bg-inputBorder" />;
}

interface SheetProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** Fills a transparent modal route, which it leaves when it closes. */
export function Sheet({ title, footer, children }: SheetProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [footerSize, handleFooterLayout] = useLayoutSize();
  // -1 when closed, 0 at the first snap point.
  const animatedIndex = useSharedValue(-1);
  const footerStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  // A field on the screen behind would keep its keyboard open over the footer.
  useEffect(() => Keyboard.dismiss(), []);

  function handleClose(): void {
    // The sheet can report closing after a button has already left the route.
    if (navigation.isFocused()) navigateBack();
  }

  return (
    // An Android modal does not inherit the app's gesture root.
    <GestureHandlerRootView>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        animatedIndex={animatedIndex}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={(index) => setIsExpanded(index === 1)}
        onClose={handleClose}
      >
        <Column className="flex-row items-center gap-2 pb-1">
          <Text role="heading" variant="section" className="flex-1">
            {title}
          </Text>
          <IconButton
            icon={isExpanded ? ChevronDownIcon : ChevronUpIcon}
            label={isExpanded ? 'Collapse' : 'Expand'}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
          />
          <IconButton icon={CloseIcon} label="Close" onPress={handleClose} />
        </Column>
        <BottomSheetScrollView>
          <Column className="gap-3" style={{ paddingBottom: (footerSize?.height ?? 0) + 16 }}>
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
      <Animated.View style={[{ position: 'absolute', bottom: 0, width: '100%' }, footerStyle]}>
        <View
          className="border-t border-divider bg-card"
          style={{ paddingBottom: insets.bottom }}
          onLayout={handleFooterLayout}
        >
          <Column className="gap-2 py-2.5">{footer}</Column>
        </View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}
