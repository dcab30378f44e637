import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, IconIllustration } from '@/components/ui/EmptyState';
import { RefreshIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { useAppState, useAppStore } from '@/state/hooks/use-app-store';

import { ErrorDetails } from './ErrorDetails';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { state } = useAppStore();
  const hasActiveJob = useAppState(({ activeRecord }) => activeRecord !== null);

  /** `retry` opens Set-Down, which throws again if the active job is the cause. Writes nothing. */
  function retryWithoutActiveJob(): Promise<void> {
    state.setState({ activeRecord: null, previewHeight_m: null });
    return retry();
  }

  const footer = (
    <>
      {hasActiveJob && <Button label="Reopen with no job open" onPress={retryWithoutActiveJob} />}
      <Button variant="primary" label="Reopen Footing" onPress={retry} />
    </>
  );

  return (
    <Screen footer={footer}>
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
