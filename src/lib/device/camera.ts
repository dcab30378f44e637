import { Camera } from 'expo-camera';

import { DeviceCameraView } from '@/lib/device/DeviceCameraView';
import { toPermissionResult } from '@/lib/device/permission-result';
import type { CameraService, PermissionResult } from '@/lib/services';

async function requestPermission(): Promise<PermissionResult> {
  return toPermissionResult(await Camera.requestCameraPermissionsAsync());
}

export const deviceCamera: CameraService = { requestPermission, CameraView: DeviceCameraView };
