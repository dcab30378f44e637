import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HAZARD_TYPES, type HazardType } from '@/domain/catalogue-types';
import { HAZARD_LABELS } from '@/domain/labels';

import type { JobFieldProps } from './job-form-schema';

const LOCATION_SEGMENTS = [
  { value: false, label: 'Outdoors' },
  { value: true, label: 'Indoors' },
];

export function LocationField({ control }: JobFieldProps): ReactNode {
  const { field } = useController({ control, name: 'isIndoors' });
  return (
    <Field label="Location">
      <SegmentedControl
        label="Location"
        segments={LOCATION_SEGMENTS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function HazardFields({ control }: JobFieldProps): ReactNode {
  const { field: hazardsField } = useController({ control, name: 'hazards' });
  const { field: doorField } = useController({ control, name: 'isDoorLocked' });
  const hazards = hazardsField.value;

  function toggleHazard(hazard: HazardType): void {
    hazardsField.onChange(
      hazards.includes(hazard) ? hazards.filter((other) => other !== hazard) : [...hazards, hazard],
    );
    if (hazard === 'live_doorway') doorField.onChange(false);
  }

  return (
    <Field label="Hazards">
      <View className="flex-row flex-wrap gap-2">
        {HAZARD_TYPES.map((hazard) => (
          <Chip
            key={hazard}
            label={HAZARD_LABELS[hazard]}
            isSelected={hazards.includes(hazard)}
            onPress={() => toggleHazard(hazard)}
          />
        ))}
      </View>
      {hazards.includes('live_doorway') && (
        <CheckboxRow
          label="Door locked"
          description="No one can open it while you work."
          isChecked={doorField.value}
          onChange={doorField.onChange}
        />
      )}
    </Field>
  );
}
