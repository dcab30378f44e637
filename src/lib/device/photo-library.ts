import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { toPermissionResult } from '@/lib/device/permission-result';
import type { PermissionResult, PhotoLibraryService } from '@/lib/services';

/** Android 13 and later need no permission to add an image, and grant this without a prompt. */
async function requestPermission(): Promise<PermissionResult> {
  const isWriteOnly = true;
  return toPermissionResult(await requestPermissionsAsync(isWriteOnly));
}

/** Both platforms derive the media type from the file extension of `uri`. */
async function saveImage(uri: string): Promise<void> {
  await Asset.create(uri);
}

export const devicePhotoLibrary: PhotoLibraryService = { requestPermission, saveImage };
