import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string | null;
}

/** A form control with its label, and its error or else its hint. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {children}
      <ErrorText message={errorMessage} />
      {!errorMessage && hint !== undefined && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
