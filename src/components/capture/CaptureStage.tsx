import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import type { CaptureOptions, TemporaryImage } from '@/lib/services';
import { useServices } from '@/lib/services-context';
import { PALETTES } from '@/theme/tokens';

import { CaptureImageContext } from './CaptureImage';
import { useLayoutSize } from '../ui/use-layout-size';

const CAPTURE_TIMEOUT_MS = 30_000;
const OFFSCREEN_LEFT = -10_000;

export interface CaptureRequest extends Pick<CaptureOptions, 'width_px' | 'format'> {
  /** The number of `CaptureImage` elements in the content. */
  imageCount: number;
  /** `width` is in dp, chosen so that one screen pixel is one output pixel. */
  renderContent: (width: number) => ReactNode;
}

export interface PendingCapture extends CaptureRequest {
  resolve: (image: TemporaryImage) => void;
  reject: (error: unknown) => void;
}

/** Renders the content off screen, and captures it once it is laid out and its images have loaded. */
export function CaptureStage({ capture }: { capture: PendingCapture }): ReactNode {
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const [size, handleLayout] = useLayoutSize();
  const [loadedImageCount, setLoadedImageCount] = useState(0);
  const { width_px, format, resolve, reject } = capture;

  const loadHandlers = useMemo(
    () => ({
      onLoad: (): void => setLoadedImageCount((count) => count + 1),
      onError: (): void => reject(new Error('an image in the captured view failed to load')),
    }),
    [reject],
  );

  useEffect(() => {
    const timeoutError = new Error(`capture did not finish within ${CAPTURE_TIMEOUT_MS} ms`);
    const timeoutId = setTimeout(() => reject(timeoutError), CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [reject]);

  const areImagesLoaded = loadedImageCount >= capture.imageCount;
  useEffect(() => {
    if (size === null || !areImagesLoaded) return undefined;
    const height_px = Math.round(size.height * PixelRatio.get());
    // One frame, for the last image to be drawn.
    const frameId = requestAnimationFrame(() => {
      viewCapture
        .captureView(viewRef, { width_px, height_px, format })
        .then((uri) => resolve({ uri, width_px, height_px }), reject);
    });
    return () => cancelAnimationFrame(frameId);
  }, [size, areImagesLoaded, viewCapture, width_px, format, resolve, reject]);

  const width = width_px / PixelRatio.get();
  return (
    <View aria-hidden style={{ position: 'absolute', top: 0, left: OFFSCREEN_LEFT }}>
      {/* Android would flatten a collapsable view, and turn a transparent background black. */}
      <View
        ref={viewRef}
        testID="capture-target"
        collapsable={false}
        onLayout={handleLayout}
        style={{ width, backgroundColor: PALETTES.daylight.card }}
      >
        <CaptureImageContext value={loadHandlers}>
          {capture.renderContent(width)}
        </CaptureImageContext>
      </View>
    </View>
  );
}
