import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { devicePhotoPicker } from '@/lib/device/photo-picker';

jest.mock('expo-image-picker');

const PHOTO_URI = 'file:///cache/ImagePicker/photo.heic';
const SUCCESS_RESULT: ImagePickerResult = {
  canceled: false,
  assets: [{ uri: PHOTO_URI, width: 8064, height: 6048 }],
};

describe('pickPhoto', () => {
  beforeEach(() => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(SUCCESS_RESULT);
  });

  it('opens the picker for still images only', async () => {
    await devicePhotoPicker.pickPhoto();

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'] });
  });

  it('resolves with the URI of the picked photo', async () => {
    await expect(devicePhotoPicker.pickPhoto()).resolves.toBe(PHOTO_URI);
  });

  it('resolves with null when the picker is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(devicePhotoPicker.pickPhoto()).resolves.toBeNull();
  });

  it('rejects when the picked photo is unreadable', async () => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read image'));

    await expect(devicePhotoPicker.pickPhoto()).rejects.toThrow('Failed to read image');
  });
});

describe('getPendingPhoto', () => {
  it('resolves with the URI of a pending result', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(SUCCESS_RESULT);

    await expect(devicePhotoPicker.getPendingPhoto()).resolves.toBe(PHOTO_URI);
  });

  it('resolves with null when no result is pending', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(null);

    await expect(devicePhotoPicker.getPendingPhoto()).resolves.toBeNull();
  });

  it('rejects when the pending result is an error', async () => {
    jest
      .mocked(getPendingResultAsync)
      .mockResolvedValue({ code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed to parse result' });

    await expect(devicePhotoPicker.getPendingPhoto()).rejects.toThrow('ERR_FAILED_TO_PICK_MEDIA');
  });
});
