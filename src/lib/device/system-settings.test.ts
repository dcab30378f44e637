import { Linking } from 'react-native';

import { deviceSystemSettings } from '@/lib/device/system-settings';

describe('openSettings', () => {
  it("opens the app's page in the system settings", async () => {
    await deviceSystemSettings.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('rejects when the system settings cannot be opened', async () => {
    jest.mocked(Linking.openSettings).mockRejectedValueOnce(new Error('Unable to open settings'));

    await expect(deviceSystemSettings.openSettings()).rejects.toThrow('Unable to open settings');
  });
});
