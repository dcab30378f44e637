import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { TaskChips } from '@/components/TaskChips';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DUTIES } from '@/domain/catalogue-types';
import { DUTY_DESCRIPTIONS } from '@/domain/labels';

import type { JobFieldProps } from './job-form-schema';

const DUTY_SEGMENTS = DUTIES.map((duty) => ({ value: duty, label: duty }));

export function DutyField({ control }: JobFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'duty' });
  return (
    <Field
      label="Duty"
      hint={
        field.value ? DUTY_DESCRIPTIONS[field.value] : 'How much weight and force goes up with you.'
      }
      errorMessage={fieldState.error?.message}
    >
      <SegmentedControl
        label="Duty"
        segments={DUTY_SEGMENTS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function TaskField({ control }: JobFieldProps): ReactNode {
  const { field } = useController({ control, name: 'taskKind' });
  return (
    <Field label="Task">
      <View className="flex-row flex-wrap gap-2">
        <TaskChips selectedTaskKind={field.value} onPress={field.onChange} />
      </View>
    </Field>
  );
}
