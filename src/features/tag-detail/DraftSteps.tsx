import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BLOCKER_MESSAGES } from '@/components/blocker-messages';
import { Button } from '@/components/ui/Button';
import { FooterNote } from '@/components/ui/FooterNote';
import { ChecklistIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import type { ReadinessBlocker } from '@/domain/job-status';
import type { Job } from '@/domain/record-types';
import { getGroundRoute, getInspectionRoute, ROUTES } from '@/lib/routes';
import { useCommand } from '@/lib/use-command';
import { useActions } from '@/state/hooks/use-app-store';
import { useOpenJobTab } from '@/state/hooks/use-open-job-tab';

export function RemainingSteps({ blockers }: { blockers: ReadinessBlocker[] }): ReactNode {
  if (blockers.length === 0) return null;
  return (
    <Notice
      tone="accent"
      icon={ChecklistIcon}
      title="Before you can finalise or export"
      message={blockers.map((blocker) => BLOCKER_MESSAGES[blocker]).join('\n')}
    />
  );
}

/** The button that resolves `blocker`, or confirms a Draft that has none. */
export function DraftFooter({
  job,
  blocker,
}: {
  job: Job;
  blocker: ReadinessBlocker | undefined;
}): ReactNode {
  const { confirmSetDown } = useActions();
  const confirmCommand = useCommand(() => confirmSetDown(job.id));
  const openJobTab = useOpenJobTab(job.id);
  const methodId = job.chosenMethodId;

  if (methodId === null || blocker === 'MethodNotSuitable') {
    return (
      <Button
        variant="primary"
        label="Choose a method"
        onPress={() => openJobTab(ROUTES.setDown)}
      />
    );
  }
  if (blocker === 'PadsNeeded') {
    return (
      <Button
        variant="primary"
        label="Check Ground"
        onPress={() => openJobTab(getGroundRoute(methodId))}
      />
    );
  }
  if (blocker !== undefined) {
    return (
      <Button
        variant="primary"
        label={blocker === 'InspectionMissing' ? 'Inspect' : 'Inspect again'}
        onPress={() => router.navigate(getInspectionRoute({ jobId: job.id, methodId }))}
      />
    );
  }
  return (
    <>
      <FooterNote>The job has changed, but its checks still hold.</FooterNote>
      <Button variant="primary" label="Confirm set-down" onPress={confirmCommand.run} />
    </>
  );
}
