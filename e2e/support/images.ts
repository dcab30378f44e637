import type { Page } from '@playwright/test';

/** An APP1 segment whose only EXIF tag is Orientation = 6: display rotated 90° clockwise. */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

/** A plain grey JPEG, as a file to choose. */
export async function createJpegFile(
  page: Page,
  size: { width: number; height: number },
  isRotated = false,
) {
  const dataUri = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'grey';
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/jpeg');
  }, size);
  const jpeg = Buffer.from(dataUri.split(',')[1], 'base64');
  const buffer = isRotated
    ? Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)])
    : jpeg;
  return { name: 'workface.jpg', mimeType: 'image/jpeg', buffer };
}

export function readPngSize(png: Buffer) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}
