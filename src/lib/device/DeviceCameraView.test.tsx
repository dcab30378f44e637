import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { DeviceCameraView } from '@/lib/device/DeviceCameraView';
import type { CameraHandle } from '@/lib/services';

const PHOTO_URI = 'file:///cache/Camera/photo.jpg';

const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const cameraRef = createRef<CameraHandle>();
const onReady = jest.fn();
const onError = jest.fn();

function renderCamera(): void {
  render(<DeviceCameraView ref={cameraRef} onReady={onReady} onError={onError} />);
}

function renderReadyCamera(): void {
  renderCamera();
  fireEvent(screen.root, 'cameraReady');
}

beforeEach(() => {
  jest.clearAllMocks();
  takePictureAsync.mockResolvedValue({ uri: PHOTO_URI, width: 3024, height: 4032, format: 'jpg' });
});

describe('DeviceCameraView', () => {
  it('calls onReady when the native camera is ready', () => {
    renderReadyCamera();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('calls onError when the native camera fails to start', () => {
    renderCamera();

    fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera is in use' } });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('takePhoto', () => {
  it('resolves with the URI of the picture', async () => {
    renderReadyCamera();

    await expect(cameraRef.current?.takePhoto()).resolves.toBe(PHOTO_URI);
  });

  it('rejects without a native call before onReady', async () => {
    renderCamera();

    await expect(cameraRef.current?.takePhoto()).rejects.toThrow('onReady');
    expect(takePictureAsync).not.toHaveBeenCalled();
  });

  it('rejects after the view has unmounted', async () => {
    renderReadyCamera();
    const handle = cameraRef.current;

    screen.unmount();

    await expect(handle?.takePhoto()).rejects.toThrow('mounted');
  });

  it('rejects when the capture fails', async () => {
    renderReadyCamera();
    takePictureAsync.mockRejectedValue(new Error('Failed to capture image'));

    await expect(cameraRef.current?.takePhoto()).rejects.toThrow('Failed to capture image');
  });
});
