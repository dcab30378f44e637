import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TABULAR_FIGURES, Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/use-is-narrow';
import type { AccessMethod } from '@/domain/catalogue-types';
import { assessJobGround } from '@/domain/ranking';
import type { JobRecord } from '@/domain/record-types';

import { listMethodFigures } from './method-figures';

export function MethodFigures({
  method,
  record,
}: {
  method: AccessMethod;
  record: JobRecord;
}): ReactNode {
  const columnCount = useIsNarrow() ? 2 : 3;
  const figures = listMethodFigures(method, record.job, assessJobGround(method, record).bearing);

  return (
    <View className="flex-row flex-wrap gap-y-3 py-1">
      {figures.map(({ label, value, unit, placeholder = 'Does not apply' }) => (
        <View key={label} accessible style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          {value === null ? (
            <Text variant="small" tone="faint" className="py-[3px] pr-2">
              {placeholder}
            </Text>
          ) : (
            <Text variant="section" style={TABULAR_FIGURES}>
              {value}
              <Text variant="small" tone="muted">
                {unit && ` ${unit}`}
              </Text>
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
