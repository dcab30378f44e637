import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PhotoPickerService } from '@/lib/services';

function getPickedUri(result: ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

/** The system picker runs outside the app, so it needs no permission on either platform. */
async function pickPhoto(): Promise<string | null> {
  return getPickedUri(await launchImageLibraryAsync({ mediaTypes: ['images'] }));
}

/** Android returns a pending result once; iOS always returns null. */
async function getPendingPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  if (result === null) return null;
  if ('code' in result) {
    throw new Error(`getPendingResultAsync returned ${result.code}: ${result.message}`);
  }
  return getPickedUri(result);
}

export const devicePhotoPicker: PhotoPickerService = { pickPhoto, getPendingPhoto };
