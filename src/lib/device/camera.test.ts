import { PermissionStatus } from 'expo';
import { Camera } from 'expo-camera';

import { deviceCamera } from '@/lib/device/camera';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));

describe('requestPermission', () => {
  it.each([
    { status: PermissionStatus.GRANTED, granted: true, canAskAgain: true, expected: 'granted' },
    { status: PermissionStatus.DENIED, granted: false, canAskAgain: true, expected: 'denied' },
    { status: PermissionStatus.DENIED, granted: false, canAskAgain: false, expected: 'blocked' },
  ])(
    'returns $expected when status is $status and canAskAgain is $canAskAgain',
    async ({ expected, ...response }) => {
      jest
        .mocked(Camera.requestCameraPermissionsAsync)
        .mockResolvedValue({ ...response, expires: 'never' });

      await expect(deviceCamera.requestPermission()).resolves.toBe(expected);
    },
  );
});
