import { Linking } from 'react-native';

import type { SystemSettingsService } from '@/lib/services';

function openSettings(): Promise<void> {
  return Linking.openSettings();
}

export const deviceSystemSettings: SystemSettingsService = { openSettings };
