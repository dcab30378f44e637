import { PermissionStatus } from 'expo';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { devicePhotoLibrary } from '@/lib/device/photo-library';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const IMAGE_URI = 'file:///documents/images/tag.png';

function mockPermissionResponse(status: PermissionStatus, canAskAgain: boolean): void {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({
    status,
    canAskAgain,
    granted: status === PermissionStatus.GRANTED,
    expires: 'never',
  });
}

describe('requestPermission', () => {
  it('requests write-only access', async () => {
    mockPermissionResponse(PermissionStatus.GRANTED, true);

    await devicePhotoLibrary.requestPermission();

    expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true);
  });

  it.each([
    { status: PermissionStatus.GRANTED, canAskAgain: true, expected: 'granted' },
    { status: PermissionStatus.DENIED, canAskAgain: true, expected: 'denied' },
    { status: PermissionStatus.DENIED, canAskAgain: false, expected: 'blocked' },
  ])(
    'returns $expected when status is $status and canAskAgain is $canAskAgain',
    async ({ status, canAskAgain, expected }) => {
      mockPermissionResponse(status, canAskAgain);

      await expect(devicePhotoLibrary.requestPermission()).resolves.toBe(expected);
    },
  );
});

describe('saveImage', () => {
  it('creates an asset without an album, since an album needs read access', async () => {
    await devicePhotoLibrary.saveImage(IMAGE_URI);

    expect(Asset.create).toHaveBeenLastCalledWith(IMAGE_URI);
  });

  it('rejects when the asset cannot be created', async () => {
    jest.mocked(Asset.create).mockRejectedValueOnce(new Error('Failed to create asset'));

    await expect(devicePhotoLibrary.saveImage(IMAGE_URI)).rejects.toThrow('Failed to create asset');
  });
});
