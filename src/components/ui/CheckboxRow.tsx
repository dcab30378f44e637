import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowsCard } from './Card';
import { Icon } from './Icon';
import { CheckIcon } from './icons';
import { ListRow } from './ListRow';

interface CheckboxRowProps {
  label: string;
  description: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Paper's own Checkbox needs the Material icon font, which is not bundled. */
export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactNode {
  return (
    <RowsCard>
      <ListRow
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        title={label}
        description={description}
        onPress={() => onChange(!isChecked)}
        leading={
          <View
            className={clsx(
              'size-6 items-center justify-center rounded-md border',
              isChecked ? 'border-accent bg-accentFill' : 'border-inputBorder bg-inset',
            )}
          >
            {isChecked && <Icon icon={CheckIcon} size={20} tone="onAccent" />}
          </View>
        }
      />
    </RowsCard>
  );
}
