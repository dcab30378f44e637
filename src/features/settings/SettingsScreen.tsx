import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TaskChips } from '@/components/TaskChips';
import { RowsCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import {
  BackupIcon,
  ChevronRightIcon,
  InfoIcon,
  UserIcon,
  WrenchIcon,
} from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { formatInspector } from '@/domain/format-summary';
import { DISCLAIMER } from '@/domain/labels';
import { APPEARANCES } from '@/domain/settings';
import { ROUTES } from '@/lib/routes';
import { useErrorToast } from '@/lib/use-error-toast';
import { useActions, useAppState } from '@/state/hooks/use-app-store';

const APPEARANCE_SEGMENTS = APPEARANCES.map((appearance) => ({
  value: appearance,
  label: appearance,
}));

interface LinkRowProps {
  icon: IconComponent;
  title: string;
  description: string;
  href: Href;
}

function LinkRow({ icon, href, ...textProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...textProps}
      leading={<Icon icon={icon} tone="accent" />}
      trailingIcon={ChevronRightIcon}
      onPress={() => router.navigate(href)}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { saveSettings } = useActions();
  const showError = useErrorToast();
  const { inspector, defaultTaskKind, appearance, lastBackupAt } = useAppState(
    (state) => state.settings,
  );
  const ownMethodCount = useAppState(
    ({ methods }) => methods.filter((method) => method.ownEquipment).length,
  );

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <View className="gap-5">
        <RowsCard>
          <LinkRow
            icon={UserIcon}
            title="Inspector"
            description={formatInspector(inspector) || 'Put your name on inspections'}
            href={ROUTES.inspector}
          />
          <LinkRow
            icon={WrenchIcon}
            title="My equipment"
            description={
              ownMethodCount > 0
                ? `Your figures for ${formatCount(ownMethodCount, 'method')}`
                : 'Use the figures on your own kit'
            }
            href={ROUTES.equipmentList}
          />
          <LinkRow
            icon={BackupIcon}
            title="Backup and restore"
            description={
              lastBackupAt === null
                ? 'No backup yet'
                : `Last backup ${formatDateTime(lastBackupAt)}`
            }
            href={ROUTES.backup}
          />
        </RowsCard>
        <Field label="Appearance" hint="Daylight is easier to read in the sun.">
          <SegmentedControl
            label="Appearance"
            segments={APPEARANCE_SEGMENTS}
            value={appearance}
            onChange={(value) => saveSettings({ appearance: value }).catch(showError)}
          />
        </Field>
        <Field label="Default task">
          <View className="flex-row flex-wrap gap-2">
            <TaskChips
              selectedTaskKind={defaultTaskKind}
              onPress={(taskKind) => saveSettings({ defaultTaskKind: taskKind }).catch(showError)}
            />
          </View>
        </Field>
        <Field label="Units">
          <Text>Metric only: m, kg, kN and t/m²</Text>
        </Field>
        <RowsCard>
          <LinkRow
            icon={InfoIcon}
            title="About and safety"
            description={DISCLAIMER}
            href={ROUTES.about}
          />
        </RowsCard>
      </View>
    </Screen>
  );
}
