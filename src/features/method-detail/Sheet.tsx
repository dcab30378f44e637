import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { CloseIcon } from '@/components/ui/icons';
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

/** Drags the sheet, and toggles between its two heights on a tap. */
function Handle(): ReactNode {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Expand or collapse"
      hitSlop={{ bottom: 28 }}
      onPress={() => snapToIndex(animatedIndex.get() < 0.5 ? 1 : 0)}
      className="h-5 w-24 items-center justify-center self-center"
    >
      <View className="h-1 w-10 rounded-full bg-inputBorder" />
    </Pressable>
  );
}

interface SheetProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** Fills a transparent modal route, which it leaves when it closes. */
export function Sheet({ title, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  // -1 when closed, 0 at the first snap point.
  const animatedIndex = useSharedValue(-1);
  const footerStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  return (
    // An Android modal does not inherit the app's gesture root.
    <GestureHandlerRootView>
      <BottomSheet
        accessible={false}
        snapPoints={SNAP_POINTS}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        animatedIndex={animatedIndex}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={navigateBack}
      >
        <Column className="flex-row items-center gap-2 pb-1">
          <Text role="heading" variant="section" className="flex-1">
            {title}
          </Text>
          <IconButton icon={CloseIcon} label="Close" onPress={navigateBack} />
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
