import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from '@/lib/device/haptics';

jest.mock('expo-haptics');

beforeEach(() => {
  jest.mocked(selectionAsync).mockReset().mockResolvedValue();
  jest.mocked(notificationAsync).mockReset().mockResolvedValue();
});

describe('playFeedback', () => {
  it('plays selection feedback for step', () => {
    deviceHaptics.playFeedback('step');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['success', NotificationFeedbackType.Success],
    ['warning', NotificationFeedbackType.Warning],
    ['error', NotificationFeedbackType.Error],
  ] as const)('plays notification feedback for %s', (kind, expectedType) => {
    deviceHaptics.playFeedback(kind);

    expect(notificationAsync).toHaveBeenCalledWith(expectedType);
  });

  it('handles a rejection of the native call', async () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    const catchRejection = jest.spyOn(rejection, 'catch');
    jest.mocked(selectionAsync).mockReturnValue(rejection);

    deviceHaptics.playFeedback('step');

    await expect(catchRejection.mock.results[0]?.value).resolves.toBeUndefined();
  });
});
