import type { ImageService, TemporaryImage, ViewCaptureService } from '@/lib/services';
import { toCanvas } from 'html-to-image';

const JPEG_QUALITY = 0.85;

async function resizeImage(uri: string, maxSide_px: number): Promise<TemporaryImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, maxSide_px / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return { uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), width_px: width, height_px: height };
}

export const previewImages: ImageService = {
  resizeImage,
  encodeDataUri: async (uri, maxSide_px) => (await resizeImage(uri, maxSide_px)).uri,
};

export function createViewCapture(fontEmbedCSS: string): ViewCaptureService {
  return {
    async captureView(viewRef, { width_px, height_px, format }): Promise<string> {
      // In a browser, a View's ref is its DOM element.
      const canvas = await toCanvas(viewRef.current as unknown as HTMLElement, {
        canvasWidth: width_px,
        canvasHeight: height_px,
        pixelRatio: 1,
        fontEmbedCSS,
      });
      return canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg', JPEG_QUALITY);
    },
  };
}
