import { createRef } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceViewCapture } from '@/lib/device/view-capture';
import type { CaptureOptions } from '@/lib/services';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const OPTIONS: CaptureOptions = { width_px: 1080, height_px: 1920, format: 'png' };

const viewRef = createRef<View>();

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
});

describe('captureView on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(captureRef).mockResolvedValue('/private/var/tmp/ReactNative/card.png');
  });

  it('passes the size in points', async () => {
    await deviceViewCapture.captureView(viewRef, OPTIONS);

    expect(captureRef).toHaveBeenLastCalledWith(
      viewRef,
      expect.objectContaining({ width: 360, height: 640, format: 'png' }),
    );
  });

  it('converts the returned path to a file URI', async () => {
    await expect(deviceViewCapture.captureView(viewRef, OPTIONS)).resolves.toBe(
      'file:///private/var/tmp/ReactNative/card.png',
    );
  });
});

describe('captureView on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(captureRef).mockResolvedValue('file:///cache/card.png');
  });

  it('passes the size in whole pixels', async () => {
    await deviceViewCapture.captureView(viewRef, { ...OPTIONS, height_px: 1919.6 });

    expect(captureRef).toHaveBeenLastCalledWith(
      viewRef,
      expect.objectContaining({ width: 1080, height: 1920 }),
    );
  });

  it('resolves with the returned file URI', async () => {
    await expect(deviceViewCapture.captureView(viewRef, OPTIONS)).resolves.toBe(
      'file:///cache/card.png',
    );
  });

  it('rejects when the native view does not exist', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('No view found with reactTag: 42'));

    await expect(deviceViewCapture.captureView(viewRef, OPTIONS)).rejects.toThrow('No view found');
  });
});
