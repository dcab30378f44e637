import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { InspectionAnswer } from '@/domain/record-types';

import { ANSWER_STYLES } from '../answer-styles';

interface AnswerListProps {
  title: string;
  summary: string;
  answers: InspectionAnswer[];
}

export function AnswerList({ title, summary, answers }: AnswerListProps): ReactNode {
  return (
    <Section title={title} summary={summary}>
      <RowsCard>
        {answers.map(({ itemId, text, value, note }) => (
          <View
            key={itemId}
            accessible
            className="flex-row items-center gap-3 border-t border-divider px-3.5 py-2.5"
          >
            <View className="flex-1 gap-0.5">
              <Text variant="label">{text}</Text>
              {note !== '' && (
                <Text variant="small" tone="muted">
                  {note}
                </Text>
              )}
            </View>
            <Pill {...ANSWER_STYLES[value]} />
          </View>
        ))}
      </RowsCard>
    </Section>
  );
}
