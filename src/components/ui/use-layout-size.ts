import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures 0. Keeping its last size avoids a redraw when it returns.
    if (width === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }

  return [size, handleLayout];
}
