import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AccessMethod } from '@/domain/catalogue-types';
import { formatFigureSource } from '@/domain/format-summary';
import { getEquipmentRoute } from '@/lib/routes';

/** Says whose figures these are, and opens the form that replaces them. */
export function FigureSource({ method }: { method: AccessMethod }): ReactNode {
  return (
    <Touchable
      onPress={() => router.replace(getEquipmentRoute(method.id))}
      className="border-y border-divider py-2.5"
    >
      <Text variant="small" tone="muted">
        {formatFigureSource(method)}
      </Text>
      <Text variant="label" tone="accent">
        {method.ownEquipment ? 'Edit your figures' : 'Enter your own figures'}
      </Text>
    </Touchable>
  );
}
