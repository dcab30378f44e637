import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { EquipmentIcon } from '@/components/equipment/EquipmentIcon';
import { FLAG_STYLES } from '@/components/flag-styles';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/use-is-narrow';
import type { AccessMethod } from '@/domain/catalogue-types';
import { joinParts } from '@/domain/format';
import type { Flag } from '@/domain/verdict-types';
import { getMethodRoute } from '@/lib/routes';
import { usePalette } from '@/theme/ThemeProvider';

/** Primitive props, so that a re-rank renders only the rows that it changes. */
interface RankedRowProps {
  rank: number;
  method: AccessMethod;
  flag: Flag;
  reason: string;
  isExcluded: boolean;
  isChosen: boolean;
  /** A hidden row stays mounted, so that a task chip mounts nothing. */
  isVisible: boolean;
}

export const RankedRow = memo(function RankedRow({
  rank,
  method,
  flag,
  reason,
  isExcluded,
  isChosen,
  isVisible,
}: RankedRowProps): ReactNode {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const flagPill = <Pill {...FLAG_STYLES[flag]} />;
  const tone = isExcluded ? 'muted' : 'primary';
  const marker = joinParts([isChosen && 'Selected', method.ownEquipment && 'Your equipment']);
  const labelParts = [`Rank ${rank}`, method.name, FLAG_STYLES[flag].label, reason, marker];

  return (
    <Pressable
      role="button"
      style={!isVisible && { display: 'none' }}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(getMethodRoute(method.id))}
      className={clsx(
        'min-h-16 flex-row items-center gap-1.5 border-t border-divider py-2 pl-1.5 pr-2.5 active:bg-primary/10',
        isChosen ? 'bg-accentFill/10' : 'bg-accentFill/0',
      )}
    >
      <Text variant="mono" tone="muted" className="min-w-5 text-center">
        {rank}
      </Text>
      <EquipmentIcon methodId={method.id} size={30} color={palette[isChosen ? 'accent' : tone]} />
      <View className="flex-1 pl-0.5">
        {marker !== '' && (
          <Text variant="caption" tone="accent">
            {marker}
          </Text>
        )}
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="strong"
            tone={tone}
            className={clsx('flex-1', isExcluded && 'line-through')}
          >
            {method.name}
          </Text>
          {!isNarrow && flagPill}
        </View>
        <Text variant="small" tone="muted">
          {reason}
        </Text>
        {isNarrow && <View className="mt-1 flex-row">{flagPill}</View>}
      </View>
    </Pressable>
  );
});
