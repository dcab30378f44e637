import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, IconIllustration } from '@/components/ui/EmptyState';
import { BackupIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';

import { ErrorDetails } from './ErrorDetails';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  return (
    <Screen footer={<Button variant="primary" label="Retry" onPress={onRetry} />}>
      <EmptyState
        illustration={<IconIllustration icon={BackupIcon} />}
        title="Your records did not open"
        message="Nothing has been deleted. Free some space on the phone and check that Footing is up to date, then try again. Do not uninstall it: that would erase your records."
      >
        <ErrorDetails error={error} />
      </EmptyState>
    </Screen>
  );
}
