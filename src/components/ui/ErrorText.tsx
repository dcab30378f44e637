import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** Renders nothing without a message. A new message is also announced to screen readers. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="small" tone="danger">
      {message}
    </Text>
  );
}
