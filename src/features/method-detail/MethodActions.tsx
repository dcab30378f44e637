import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { CameraIcon, CheckIcon, ChecklistIcon, GroundIcon, LockIcon } from '@/components/ui/icons';
import { TileButton } from '@/components/ui/TileButton';
import type { AccessMethod } from '@/domain/catalogue-types';
import { assessJobGround } from '@/domain/ranking';
import type { JobRecord } from '@/domain/record-types';
import type { Flag } from '@/domain/verdict-types';
import { navigateToTab } from '@/lib/navigation';
import {
  getGroundRoute,
  getInspectionRoute,
  getTagRoute,
  getWorkfaceRoute,
  ROUTES,
} from '@/lib/routes';
import { useServices } from '@/lib/services-context';
import { useCommand } from '@/lib/use-command';
import { useActions } from '@/state/hooks/use-app-store';

interface MethodActionsProps {
  record: JobRecord;
  method: AccessMethod;
  flag: Flag;
}

/** Each button replaces the sheet: iOS would present a screen pushed over it as another modal. */
export function MethodActions({ record, method, flag }: MethodActionsProps): ReactNode {
  const { haptics } = useServices();
  const { selectMethod } = useActions();
  const { job } = record;
  const params = { jobId: job.id, methodId: method.id };

  const selectCommand = useCommand(async () => {
    await selectMethod(job.id, method.id);
    haptics.playFeedback('success');
    const { isAwaitingPads } = assessJobGround(method, record);
    navigateToTab(isAwaitingPads ? getGroundRoute(method.id) : ROUTES.setDown);
  });

  if (job.status === 'Tagged') {
    return (
      <Button
        icon={LockIcon}
        label="Read-only: view the tag"
        onPress={() => router.replace(getTagRoute(job.id))}
      />
    );
  }

  const isChosen = job.chosenMethodId === method.id && flag !== 'NotSuitable';
  return (
    <>
      <ErrorText message={selectCommand.errorMessage} />
      <View className="flex-row gap-2">
        <TileButton
          icon={GroundIcon}
          label="Check Ground"
          onPress={() => navigateToTab(getGroundRoute(method.id))}
        />
        <TileButton
          icon={ChecklistIcon}
          label="Inspect"
          onPress={() => router.replace(getInspectionRoute(params))}
        />
        <TileButton
          icon={CameraIcon}
          label="Fit Photo"
          onPress={() => router.replace(getWorkfaceRoute(params))}
        />
      </View>
      <Button
        variant="primary"
        icon={isChosen ? CheckIcon : undefined}
        label={isChosen ? 'Selected for this job' : 'Select for Job'}
        isDisabled={isChosen || flag === 'NotSuitable'}
        onPress={selectCommand.run}
      />
    </>
  );
}
