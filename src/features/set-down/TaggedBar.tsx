import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FLAG_STYLES } from '@/components/flag-styles';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getTagDisplayState } from '@/domain/display-state';
import type { AccessTag } from '@/domain/record-types';
import { getTagRoute } from '@/lib/routes';
import { useCurrentTime } from '@/lib/use-current-time';

/** The tag's state, which can be worse than the flag in the ranking: Expired, or Do not use. */
export function TaggedBar({ tag }: { tag: AccessTag }): ReactNode {
  const now = useCurrentTime();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 items-start gap-1">
        <Text variant="label">{tag.setDownSnapshot.method.name}</Text>
        <Pill {...FLAG_STYLES[getTagDisplayState(tag, now)]} />
      </View>
      <Button
        variant="primary"
        label="Open tag"
        onPress={() => router.navigate(getTagRoute(tag.jobId))}
      />
    </View>
  );
}
