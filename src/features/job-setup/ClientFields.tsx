import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ChevronDownIcon, ChevronUpIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { joinParts } from '@/domain/format';

import type { JobFieldProps } from './job-form-schema';

const FIELD_NAMES = ['clientName', 'siteAddress'] as const;

export function ClientFields({ control }: JobFieldProps): ReactNode {
  const [isOpened, setIsOpened] = useState(false);
  const values = useWatch({ control, name: FIELD_NAMES });
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const isExpanded = isOpened || FIELD_NAMES.some((name) => errors[name]);

  return (
    <RowsCard>
      <ListRow
        aria-label="Client and address"
        aria-expanded={isExpanded}
        title="Client and address"
        description={(!isExpanded && joinParts([...values])) || 'Optional. Printed on the tag.'}
        trailingIcon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
        onPress={() => setIsOpened(!isExpanded)}
      />
      {isExpanded && (
        <View className="gap-4 px-3.5 pb-4 pt-1">
          <FormTextField
            control={control}
            name="clientName"
            label="Client"
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="siteAddress"
            label="Address"
            autoCapitalize="words"
          />
        </View>
      )}
    </RowsCard>
  );
}
