import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FormTextField } from '@/components/ui/FormTextField';
import type { AccessMethod } from '@/domain/catalogue-types';
import { formatExactMetres, formatMass } from '@/domain/format';
import type { OwnEquipment } from '@/domain/record-types';

import type { EquipmentFormValues } from './equipment-form-schema';

interface EquipmentFieldsProps {
  control: Control<EquipmentFormValues, unknown, OwnEquipment>;
  typical: AccessMethod;
}

export function EquipmentFields({ control, typical }: EquipmentFieldsProps): ReactNode {
  const { field: indoorOnlyField } = useController({ control, name: 'isIndoorOnly' });
  const isLift = typical.class === 'mewp';
  const lengthProps = { control, inputMode: 'decimal', suffix: 'm' } as const;
  const massProps = { ...lengthProps, suffix: 'kg' };

  return (
    <>
      <FormTextField control={control} name="name" label="Name" placeholder="Make and model" />
      <FormTextField
        control={control}
        name="equipmentId"
        label="Equipment ID"
        placeholder="Serial or fleet number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        {...lengthProps}
        name="maxHeight_m"
        label="Working height"
        hint={`The highest standing level plus 2 m. Typical: ${formatExactMetres(typical.maxHeight_m)}.`}
      />
      {isLift && (
        <CheckboxRow
          label="Indoors only"
          description="The plate allows no wind."
          isChecked={indoorOnlyField.value}
          onChange={indoorOnlyField.onChange}
        />
      )}
      {isLift && !indoorOnlyField.value && (
        <FormTextField
          {...lengthProps}
          name="maxOutdoorHeight_m"
          label="Outdoor working height"
          hint="Often lower than indoors."
        />
      )}
      <FormTextField
        {...massProps}
        name="selfMass_kg"
        label="Own mass"
        hint={`With no one on it. Typical: ${formatMass(typical.selfMass_kg)}.`}
      />
      <FormTextField
        {...massProps}
        name="maxLoad_kg"
        label="Rated load"
        hint={`People, tools and materials. Typical: ${formatMass(typical.maxLoad_kg)}.`}
      />
      {isLift && (
        <FormTextField
          {...massProps}
          name="maxWheelLoad_kg"
          label="Maximum wheel load"
          hint="Optional. Without it, the worst wheel is estimated."
        />
      )}
      <FormTextField
        {...lengthProps}
        name="baseWidth_m"
        label="Base width"
        hint={`Without stabilisers. Typical: ${formatExactMetres(typical.footprint_m.w)}.`}
      />
      <FormTextField
        {...lengthProps}
        name="baseLength_m"
        label="Base length"
        hint={`Typical: ${formatExactMetres(typical.footprint_m.d)}.`}
      />
    </>
  );
}
