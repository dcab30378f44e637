import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function ErrorDetails({ error }: { error: unknown }): ReactNode {
  return (
    <Card className="gap-1 p-3">
      <Text variant="caption" tone="muted">
        Technical details
      </Text>
      <Text selectable variant="mono" tone="body" numberOfLines={6}>
        {String(error)}
      </Text>
    </Card>
  );
}
