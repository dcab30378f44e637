import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { CheckIcon } from '@/components/ui/icons';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SURFACES } from '@/domain/catalogue';
import { HAZARD_TYPES, type HazardType } from '@/domain/catalogue-types';
import { formatPressure } from '@/domain/format';
import { HAZARD_LABELS } from '@/domain/labels';
import { usePalette } from '@/theme/ThemeProvider';
import { RADII } from '@/theme/tokens';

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

export function SurfaceField({ control }: JobFieldProps): ReactNode {
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name: 'surfaceId' });
  return (
    <Field
      label="Ground"
      hint="The weakest surface under any foot or wheel."
      errorMessage={fieldState.error?.message}
    >
      <View role="radiogroup" aria-label="Ground" className="flex-row flex-wrap gap-2">
        {SURFACES.map((surface) => {
          const isSelected = surface.id === field.value;
          return (
            <Touchable
              key={surface.id}
              role="radio"
              aria-label={surface.name}
              aria-checked={isSelected}
              onPress={() => field.onChange(surface.id)}
              style={{
                flexGrow: 1,
                flexBasis: '40%',
                borderRadius: RADII.control,
                backgroundColor: palette.card,
              }}
              className={clsx(
                'grow justify-between gap-0.5 rounded-control border px-3 py-2.5',
                isSelected ? 'border-accent/40 bg-accentFill/10' : 'border-border bg-accentFill/0',
              )}
            >
              <Text variant="label" tone={isSelected ? 'accent' : 'body'}>
                {surface.name}
              </Text>
              <View className="flex-row items-center justify-between">
                <Text variant="mono" tone="muted">
                  {formatPressure(surface.allowable_tm2)}
                </Text>
                {isSelected && <Icon icon={CheckIcon} size={18} tone="accent" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
