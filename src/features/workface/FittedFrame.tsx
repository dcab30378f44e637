import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { useLayoutSize } from '@/components/ui/use-layout-size';
import type { PhotoSize } from '@/domain/photo-scale';

import { calculateDisplayScale } from './overlay-geometry';

interface FittedFrameProps {
  contentSize: PhotoSize;
  /** `displayScale` is dp per content pixel. */
  children: (displayScale: number) => ReactNode;
}

/** The largest frame with the proportions of `contentSize` that fits the available space. */
export function FittedFrame({ contentSize, children }: FittedFrameProps): ReactNode {
  const [viewport, handleLayout] = useLayoutSize();
  const displayScale = viewport ? calculateDisplayScale(contentSize, viewport) : 0;
  return (
    <Column className="flex-1 pb-3">
      <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
        {displayScale > 0 && (
          <View
            testID="photo-frame"
            className="absolute overflow-hidden rounded-card"
            style={{
              width: contentSize.width_px * displayScale,
              height: contentSize.height_px * displayScale,
            }}
          >
            {children(displayScale)}
          </View>
        )}
      </View>
    </Column>
  );
}
