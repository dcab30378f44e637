import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EquipmentIcon } from '@/components/equipment/EquipmentIcon';
import { RowsCard } from '@/components/ui/Card';
import { ChevronRightIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { formatFigureSource } from '@/domain/format-summary';
import { getEquipmentRoute } from '@/lib/routes';
import { useAppState } from '@/state/hooks/use-app-store';
import { usePalette } from '@/theme/ThemeProvider';

export function EquipmentListScreen(): ReactNode {
  const palette = usePalette();
  const methods = useAppState((state) => state.methods);
  return (
    <Screen header={<ScreenHeader exit="back" title="My equipment" />}>
      <Text tone="body">
        Enter the plate figures of the kit that you own or hire. They replace the typical figures
        for that method.
      </Text>
      <RowsCard>
        {methods.map((method) => (
          <ListRow
            key={method.id}
            leading={
              <EquipmentIcon
                methodId={method.id}
                size={30}
                color={method.ownEquipment ? palette.accent : palette.primary}
              />
            }
            title={method.name}
            description={method.ownEquipment ? formatFigureSource(method) : 'Typical figures'}
            trailingIcon={ChevronRightIcon}
            onPress={() => router.navigate(getEquipmentRoute(method.id))}
          />
        ))}
      </RowsCard>
    </Screen>
  );
}
