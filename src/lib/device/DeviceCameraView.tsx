import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '@/lib/services';

export function DeviceCameraView({ ref, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const isReadyRef = useRef(false);

  async function takePhoto(): Promise<string> {
    // On Android, takePictureAsync never settles when it is called before the camera is bound.
    if (!isReadyRef.current || cameraRef.current === null) {
      throw new Error('takePhoto requires a mounted camera that has called onReady');
    }
    const picture = await cameraRef.current.takePictureAsync();
    return picture.uri;
  }

  function handleCameraReady(): void {
    isReadyRef.current = true;
    onReady();
  }

  useImperativeHandle(ref, () => ({ takePhoto }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      // The app is locked to portrait; iOS needs this to take an upright landscape photo.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={handleCameraReady}
      onMountError={onError}
    />
  );
}
