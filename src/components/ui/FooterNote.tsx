import type { ReactNode } from 'react';

import { MAX_CONTROL_FONT_SCALE } from '@/theme/tokens';

import { Text } from './Text';

/** A line of status in a screen's footer. Its font scale is limited, since a footer cannot scroll. */
export function FooterNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text
      variant="small"
      tone="muted"
      className="text-center"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
