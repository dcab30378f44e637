import type { ReactNode } from 'react';

import { useServices } from '@/lib/services-context';
import { useCommand } from '@/lib/use-command';

import { Button } from './ui/Button';

/** Opens the app's page in the system settings. */
export function OpenSettingsButton(): ReactNode {
  const { systemSettings } = useServices();
  const openCommand = useCommand(
    () => systemSettings.openSettings(),
    'Could not open Settings. Open it from your home screen and find Footing.',
  );
  return <Button label="Open Settings" onPress={openCommand.run} />;
}
