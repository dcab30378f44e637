import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, RADII } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-card border border-border bg-inset"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const unselectedTone = segment.isDisabled ? 'faint' : 'body';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.label}
            disabled={segment.isDisabled}
            onPress={() => onChange(segment.value)}
            style={{ flex: 1, borderRadius: RADII.card }}
            className={clsx(
              'm-[3px] min-h-[42px] grow items-center justify-center rounded-control px-1',
              isSelected ? 'bg-primary' : 'bg-primary/0',
            )}
          >
            <Text
              variant={isSelected ? 'strong' : 'medium'}
              tone={isSelected ? 'card' : unselectedTone}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="text-center"
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
