import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { CheckIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SURFACES } from '@/domain/catalogue';
import type { Surface } from '@/domain/catalogue-types';
import { formatPressure } from '@/domain/format';
import { getChoiceStyle } from '@/theme/color';
import { usePalette } from '@/theme/ThemeProvider';
import { RADII } from '@/theme/tokens';

import type { JobFieldProps } from './job-form-schema';

interface SurfaceTileProps {
  surface: Surface;
  isSelected: boolean;
  onSelect: (surfaceId: string) => void;
}

function SurfaceTile({ surface, isSelected, onSelect }: SurfaceTileProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-label={surface.name}
      aria-checked={isSelected}
      onPress={() => onSelect(surface.id)}
      style={{
        flexGrow: 1,
        flexBasis: '40%',
        borderWidth: 1,
        borderRadius: RADII.control,
        ...getChoiceStyle(palette, isSelected),
      }}
      className="grow justify-between gap-0.5 px-3 py-2.5"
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
}

export function SurfaceField({ control }: JobFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'surfaceId' });
  return (
    <Field
      label="Ground"
      hint="The weakest surface under any foot or wheel."
      errorMessage={fieldState.error?.message}
    >
      <View role="radiogroup" aria-label="Ground" className="flex-row flex-wrap gap-2">
        {SURFACES.map((surface) => (
          <SurfaceTile
            key={surface.id}
            surface={surface}
            isSelected={surface.id === field.value}
            onSelect={field.onChange}
          />
        ))}
      </View>
    </Field>
  );
}
