import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageService, TemporaryImage } from '@/lib/services';

const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

/** Returns whole pixels for both sides: iOS and Android round a derived side differently. */
function limitSize({ width, height }: Size, maxSide_px: number): Size {
  const scale = Math.min(1, maxSide_px / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function resizeImage(uri: string, maxSide_px: number): Promise<TemporaryImage> {
  const context = ImageManipulator.manipulate(uri);
  let uprightImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // Decoding applies the EXIF orientation, so only the rendered size identifies the longer side.
    uprightImage = await context.renderAsync();
    resizedImage = await context.resize(limitSize(uprightImage, maxSide_px)).renderAsync();
    // The encoder receives only pixels, so the source's EXIF and GPS data are dropped.
    const saved = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width_px: saved.width, height_px: saved.height };
  } finally {
    // A decoded 48 MP photo holds about 190 MB of native memory until it is released.
    context.release();
    uprightImage?.release();
    resizedImage?.release();
  }
}

async function encodeDataUri(uri: string, maxSide_px: number): Promise<string> {
  const image = await resizeImage(uri, maxSide_px);
  const file = new File(image.uri);
  try {
    return `data:image/jpeg;base64,${await file.base64()}`;
  } finally {
    file.delete();
  }
}

export const deviceImages: ImageService = { resizeImage, encodeDataUri };
