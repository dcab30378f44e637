import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Text, shown opposite the title. */
  summary?: ReactNode;
  children: ReactNode;
}

export function Section({ title, summary, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="caption" tone="muted">
          {title}
        </Text>
        {summary !== undefined && (
          <Text variant="small" tone="muted">
            {summary}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
