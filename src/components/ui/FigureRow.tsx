import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TABULAR_FIGURES, Text } from './Text';

interface FigureRowProps {
  label: string;
  value: string;
}

export function FigureRow({ label, value }: FigureRowProps): ReactNode {
  return (
    <View accessible className="flex-row justify-between gap-4 border-t border-divider py-2">
      <Text variant="small" tone="muted" className="max-w-[55%]">
        {label}
      </Text>
      <Text variant="label" className="flex-1 text-right" style={TABULAR_FIGURES}>
        {value}
      </Text>
    </View>
  );
}
