import { File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { deviceImages } from '@/lib/device/images';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const SOURCE_URI = 'file:///cache/source.heic';

const outputFile = new File(Paths.cache, 'output.jpg');
const retainedObjects = new Set<object>();
const encodeImage = jest.fn<void, Parameters<ImageRef['saveAsync']>>();

function createImageRef(width: number, height: number): ImageRef {
  const image: Partial<ImageRef> = {
    width,
    height,
    release: () => retainedObjects.delete(image),
    saveAsync: async (options) => {
      encodeImage(options);
      outputFile.write('jpeg');
      return { uri: outputFile.uri, width, height };
    },
  };
  retainedObjects.add(image);
  return image as ImageRef;
}

/** `decodeImage` returns the size after the native decoder has applied the EXIF orientation. */
function mockSourceImage(decodeImage: () => { width: number; height: number }): void {
  let targetSize: { width: number; height: number } | undefined;
  const context: Partial<ImageManipulatorContext> = {
    release: () => retainedObjects.delete(context),
    resize: ({ width, height }) => {
      targetSize = { width: width ?? 0, height: height ?? 0 };
      return context as ImageManipulatorContext;
    },
    renderAsync: async () => {
      const { width, height } = targetSize ?? decodeImage();
      return createImageRef(width, height);
    },
  };
  retainedObjects.add(context);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as ImageManipulatorContext);
}

beforeEach(() => {
  retainedObjects.clear();
  encodeImage.mockReset();
});

describe('resizeImage', () => {
  it.each([
    { source: 'a landscape photo', width: 8064, height: 6048, expected: [2000, 1500] },
    { source: 'a photo decoded as portrait', width: 3024, height: 4032, expected: [1500, 2000] },
    { source: 'a fractional ratio', width: 3000, height: 1000, expected: [2000, 667] },
    { source: 'a one-pixel strip', width: 9000, height: 1, expected: [2000, 1] },
    { source: 'a photo below maxSide_px', width: 640, height: 480, expected: [640, 480] },
  ])('returns $expected for $source', async ({ width, height, expected }) => {
    mockSourceImage(() => ({ width, height }));

    const image = await deviceImages.resizeImage(SOURCE_URI, 2000);

    expect([image.width_px, image.height_px]).toEqual(expected);
  });

  it('re-encodes a photo below maxSide_px, which drops its metadata', async () => {
    mockSourceImage(() => ({ width: 640, height: 480 }));

    const image = await deviceImages.resizeImage(SOURCE_URI, 2000);

    expect(encodeImage).toHaveBeenCalledWith(expect.objectContaining({ format: SaveFormat.JPEG }));
    expect(image.uri).toBe(outputFile.uri);
  });

  it('releases every native object', async () => {
    mockSourceImage(() => ({ width: 4032, height: 3024 }));

    await deviceImages.resizeImage(SOURCE_URI, 2000);

    expect(retainedObjects.size).toBe(0);
  });

  it('rejects and releases the context when decoding fails', async () => {
    mockSourceImage(() => {
      throw new Error('Loading bitmap failed');
    });

    await expect(deviceImages.resizeImage(SOURCE_URI, 2000)).rejects.toThrow('Loading bitmap');
    expect(retainedObjects.size).toBe(0);
  });

  it('rejects and releases every native object when saving fails', async () => {
    mockSourceImage(() => ({ width: 4032, height: 3024 }));
    encodeImage.mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(deviceImages.resizeImage(SOURCE_URI, 2000)).rejects.toThrow('ENOSPC');
    expect(retainedObjects.size).toBe(0);
  });
});

describe('encodeDataUri', () => {
  beforeEach(() => {
    mockSourceImage(() => ({ width: 2000, height: 1500 }));
  });

  it('resolves with the resized JPEG as base64', async () => {
    await expect(deviceImages.encodeDataUri(SOURCE_URI, 800)).resolves.toBe(
      `data:image/jpeg;base64,${btoa('jpeg')}`,
    );
  });

  it('deletes its temporary file', async () => {
    await deviceImages.encodeDataUri(SOURCE_URI, 800);

    expect(outputFile.exists).toBe(false);
  });
});
