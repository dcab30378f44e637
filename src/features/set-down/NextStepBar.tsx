import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BLOCKER_MESSAGES } from '@/components/blocker-messages';
import { Button } from '@/components/ui/Button';
import type { IconComponent } from '@/components/ui/Icon';
import {
  CameraIcon,
  CheckCircleIcon,
  ChecklistIcon,
  GroundIcon,
  TagIcon,
} from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { TileButton } from '@/components/ui/TileButton';
import { getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import { getJobProgress, JOB_STEPS, type JobStep } from '@/domain/job-progress';
import { listReadinessBlockers } from '@/domain/job-status';
import type { JobRecord } from '@/domain/record-types';
import { getGroundRoute, getInspectionRoute, getTagRoute, getWorkfaceRoute } from '@/lib/routes';
import { useCommand } from '@/lib/use-command';
import { useActions } from '@/state/hooks/use-app-store';
import { useRuleContext } from '@/state/hooks/use-rule-context';

const STEP_ICONS: Record<JobStep, IconComponent> = {
  Ground: GroundIcon,
  Inspect: ChecklistIcon,
  Photo: CameraIcon,
  Tag: TagIcon,
};

interface StepButtonProps {
  step: JobStep;
  jobId: string;
  methodId: MethodId;
  isComplete: boolean;
  isNext: boolean;
}

function StepButton({ step, jobId, methodId, isComplete, isNext }: StepButtonProps): ReactNode {
  const routes: Record<JobStep, Href> = {
    Ground: getGroundRoute(methodId),
    Inspect: getInspectionRoute({ jobId, methodId }),
    Photo: getWorkfaceRoute({ jobId, methodId }),
    Tag: getTagRoute(jobId),
  };
  const restingVariant = isComplete ? 'completed' : 'secondary';
  return (
    <View className="flex-1">
      <TileButton
        icon={isComplete ? CheckCircleIcon : STEP_ICONS[step]}
        label={step}
        accessibilityLabel={`${step} step, ${isComplete ? 'done' : 'to do'}`}
        variant={isNext ? 'primary' : restingVariant}
        onPress={() => router.navigate(routes[step])}
      />
    </View>
  );
}

/** How far a Draft or Ready job has come with its chosen method. */
export function NextStepBar({
  record,
  methodId,
}: {
  record: JobRecord;
  methodId: MethodId;
}): ReactNode {
  const { job } = record;
  const rules = useRuleContext();
  const { confirmSetDown } = useActions();
  const confirmCommand = useCommand(() => confirmSetDown(job.id));

  const [blocker] = listReadinessBlockers(record, rules);
  const { isComplete, nextStep } = getJobProgress(record, methodId, rules);
  const isUnusable = blocker === 'MethodNotSuitable' || blocker?.startsWith('InspectionFail');
  const canConfirm = job.status === 'Draft' && blocker === undefined;
  const qualifiedMessage = canConfirm
    ? 'Its checks still hold. Confirm them to make it Ready.'
    : 'Ready to tag.';

  return (
    <>
      <Text variant="small" tone={isUnusable ? 'danger' : 'muted'}>
        <Text variant="label">{getMethod(rules.methods, methodId).name}. </Text>
        {blocker ? BLOCKER_MESSAGES[blocker] : qualifiedMessage}
      </Text>
      {canConfirm && (
        <Button variant="primary" label="Confirm set-down" onPress={confirmCommand.run} />
      )}
      {!canConfirm && blocker !== 'MethodNotSuitable' && (
        <View className="flex-row gap-2">
          {JOB_STEPS.map((step) => (
            <StepButton
              key={step}
              step={step}
              jobId={job.id}
              methodId={methodId}
              isComplete={isComplete[step]}
              isNext={step === nextStep}
            />
          ))}
        </View>
      )}
    </>
  );
}
