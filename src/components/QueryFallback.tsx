import type { ReactNode } from 'react';

import { RuleError } from '@/domain/rule-error';
import { getErrorMessage } from '@/lib/error-message';
import { navigateBack } from '@/lib/navigation';

import { Button } from './ui/Button';
import { EmptyState, IconIllustration } from './ui/EmptyState';
import { InfoIcon } from './ui/icons';
import { LoadingScreen, LoadingState } from './ui/LoadingState';
import { Screen } from './ui/Screen';
import { ScreenHeader } from './ui/ScreenHeader';

interface QueryFallbackProps {
  query: { error: unknown; reload: () => void };
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (query.error === null) return <LoadingState />;
  return (
    <EmptyState
      illustration={<IconIllustration icon={InfoIcon} />}
      title="Could not open this"
      message={getErrorMessage(
        query.error,
        'Your records could not be read. Nothing has been lost.',
      )}
    >
      {query.error instanceof RuleError ? (
        <Button variant="primary" label="Go back" onPress={navigateBack} />
      ) : (
        <Button variant="primary" label="Retry" onPress={query.reload} />
      )}
    </EmptyState>
  );
}

export function QueryFallbackScreen({
  title,
  query,
}: QueryFallbackProps & { title: string }): ReactNode {
  const header = <ScreenHeader exit="back" title={title} />;
  if (query.error === null) return <LoadingScreen header={header} />;
  return (
    <Screen header={header}>
      <QueryFallback query={query} />
    </Screen>
  );
}
