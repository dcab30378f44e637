import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { formatDecimal } from '@/domain/format';
import { stepHeight } from '@/domain/measurement-input';
import { parseQuantity } from '@/domain/number-input';

import type { JobFieldProps } from './job-form-schema';

/** Where the stepper starts when the field holds no number. */
const INITIAL_STEPPER_HEIGHT_M = 2.5;

const DURATION_SEGMENTS = [
  { value: false, label: 'Up to 30 min' },
  { value: true, label: 'Longer' },
];

/** The working height, and the time spent at it. */
export function HeightField({ control }: JobFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'height_m' });
  const { field: durationField } = useController({ control, name: 'isLongDuration' });

  function handleStep(direction: 1 | -1): void {
    const parsed = parseQuantity(value, 'm');
    const height_m = parsed.ok ? stepHeight(parsed.value, direction) : INITIAL_STEPPER_HEIGHT_M;
    onChange(formatDecimal(height_m, 1));
  }

  return (
    <View className="gap-3">
      <Field
        label="Working height"
        hint="How high your hands need to be."
        errorMessage={fieldState.error?.message}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Input
              ref={ref}
              label="Working height"
              suffix="m"
              inputMode="decimal"
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              isInvalid={fieldState.invalid}
            />
          </View>
          <Stepper quantityName="height" onStep={handleStep} />
        </View>
      </Field>
      <SegmentedControl
        label="Time at height"
        segments={DURATION_SEGMENTS}
        value={durationField.value}
        onChange={durationField.onChange}
      />
    </View>
  );
}
