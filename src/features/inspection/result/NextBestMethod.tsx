import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EquipmentIcon } from '@/components/equipment/EquipmentIcon';
import { FLAG_STYLES } from '@/components/flag-styles';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { rankMethods } from '@/domain/ranking';
import type { JobRecord } from '@/domain/record-types';
import { getMethodRoute } from '@/lib/routes';
import { useCommand } from '@/lib/use-command';
import { useActions, useAppState } from '@/state/hooks/use-app-store';
import { usePalette } from '@/theme/ThemeProvider';

interface NextBestMethodProps {
  record: JobRecord;
  failedMethodId: MethodId;
}

export function NextBestMethod({ record, failedMethodId }: NextBestMethodProps): ReactNode {
  const palette = usePalette();
  const { activateJob } = useActions();
  const methods = useAppState((state) => state.methods);
  const verdict = rankMethods({ ...record, methods }).find(
    ({ methodId, flag }) => methodId !== failedMethodId && flag !== 'NotSuitable',
  );
  const openCommand = useCommand(async (methodId: MethodId) => {
    await activateJob(record.job.id);
    router.navigate(getMethodRoute(methodId));
  });

  return (
    <Section title="Next best method">
      {verdict ? (
        <RowsCard>
          <ListRow
            leading={
              <EquipmentIcon methodId={verdict.methodId} size={30} color={palette.primary} />
            }
            title={getMethod(methods, verdict.methodId).name}
            description={verdict.reasons[0]}
            trailing={<Pill {...FLAG_STYLES[verdict.flag]} />}

            onPress={() => openCommand.run(verdict.methodId)}
          />
        </RowsCard>
      ) : (
        <Text tone="body">
          No other method suits this job. Have this one put right or replaced, then inspect again.
        </Text>
      )}
    </Section>
  );
}
