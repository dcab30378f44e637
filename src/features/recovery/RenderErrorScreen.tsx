import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, IconIllustration } from '@/components/ui/EmptyState';
import { RefreshIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';

import { ErrorDetails } from './ErrorDetails';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen footer={<Button variant="primary" label="Reopen Footing" onPress={retry} />}>
      <EmptyState
        illustration={<IconIllustration icon={RefreshIcon} />}
        title="Something went wrong"
        message="Footing could not show that screen. Your jobs, inspections and photos are safe."
      >
        <ErrorDetails error={error} />
      </EmptyState>
    </Screen>
  );
}
