import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CaptureOptions, ViewCaptureService } from '@/lib/services';

const JPEG_QUALITY = 0.9;

/** `captureRef` takes points and returns a path on iOS; on Android, pixels and a file URI. */
async function captureView(
  viewRef: RefObject<View | null>,
  { width_px, height_px, format }: CaptureOptions,
): Promise<string> {
  const isIos = Platform.OS === 'ios';
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
  const location = await captureRef(viewRef, {
    width: Math.round(width_px) / pixelsPerUnit,
    height: Math.round(height_px) / pixelsPerUnit,
    format,
    quality: JPEG_QUALITY,
    result: 'tmpfile',
  });
  return isIos ? `file://${location}` : location;
}

export const deviceViewCapture: ViewCaptureService = { captureView };
