import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function InstructionList({ instructions }: { instructions: string[] }): ReactNode {
  return (
    <Section title="Set it down">
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible className="flex-row gap-3 py-0.5">
          <View className="size-7 items-center justify-center rounded-full bg-accentFill/10">
            <Text variant="tag" tone="accent">
              {index + 1}
            </Text>
          </View>
          <Text tone="body" className="flex-1 pt-[3px]">
            {instruction}
          </Text>
        </View>
      ))}
    </Section>
  );
}
