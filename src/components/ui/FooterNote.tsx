import type { ReactNode } from 'react';

import { Text } from './Text';

/** A line of status in a screen's footer. */
export function FooterNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="small" tone="muted" className="text-center">
      {children}
    </Text>
  );
}
