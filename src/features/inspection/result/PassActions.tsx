import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { AccessMethod } from '@/domain/catalogue-types';
import { listReadinessBlockers, type RuleContext } from '@/domain/job-status';
import { evaluateMethod } from '@/domain/ranking';
import type { JobRecord } from '@/domain/record-types';
import { getGroundRoute, getTagRoute, getWorkfaceRoute, ROUTES } from '@/lib/routes';
import { useCommand } from '@/lib/use-command';
import { useActions } from '@/state/hooks/use-app-store';
import { useOpenJobTab } from '@/state/hooks/use-open-job-tab';

interface PassActionsProps {
  record: JobRecord;
  method: AccessMethod;
  rules: RuleContext;
}

/** The next step after a Pass. */
export function PassActions({ record, method, rules }: PassActionsProps): ReactNode {
  const { job } = record;
  const { selectMethod } = useActions();
  const selectCommand = useCommand(() => selectMethod(job.id, method.id));
  const openJobTab = useOpenJobTab(job.id);

  if (evaluateMethod(method, record).flag === 'NotSuitable') {
    return (
      <Button
        variant="primary"
        label="Back to Set-Down"
        onPress={() => openJobTab(ROUTES.setDown)}
      />
    );
  }
  if (job.chosenMethodId !== method.id) {
    return <Button variant="primary" label="Select for Job" onPress={selectCommand.run} />;
  }
  if (listReadinessBlockers(record, rules).includes('PadsNeeded')) {
    return (
      <Button
        variant="primary"
        label="Check Ground"
        onPress={() => openJobTab(getGroundRoute(method.id))}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label="Fit Photo"
        onPress={() => router.replace(getWorkfaceRoute({ jobId: job.id, methodId: method.id }))}
      />
      <Button
        variant="primary"
        label="Go to tag"
        onPress={() => router.dismissTo(getTagRoute(job.id))}
      />
    </ButtonRow>
  );
}
