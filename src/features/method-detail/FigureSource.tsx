import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ChevronRightIcon, WrenchIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import type { AccessMethod } from '@/domain/catalogue-types';
import { joinParts } from '@/domain/format';
import { TYPICAL_FIGURES_NOTICE } from '@/domain/labels';
import { getEquipmentRoute } from '@/lib/routes';

/** Says whose figures these are, and opens the form that replaces them. */
export function FigureSource({ method }: { method: AccessMethod }): ReactNode {
  const { ownEquipment } = method;
  return (
    <RowsCard>
      <ListRow
        leading={<Icon icon={WrenchIcon} tone={ownEquipment ? 'accent' : 'muted'} />}
        title={ownEquipment ? 'Your equipment' : 'Enter your own figures'}
        description={
          ownEquipment
            ? joinParts([ownEquipment.name, ownEquipment.equipmentId]) || 'From its plate.'
            : TYPICAL_FIGURES_NOTICE
        }
        trailingIcon={ChevronRightIcon}
        onPress={() => router.replace(getEquipmentRoute(method.id))}
      />
    </RowsCard>
  );
}
