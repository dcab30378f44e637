import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-border bg-card', className)}
      {...viewProps}
    />
  );
}

/** A card of rows that each have a top border. The first row's border is hidden under the card's. */
export function RowsCard({ children, ...viewProps }: ViewProps): ReactNode {
  return (
    <Card {...viewProps}>
      <View className="-mt-px">{children}</View>
    </Card>
  );
}
