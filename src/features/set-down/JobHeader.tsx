import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { EditIcon, PlusIcon } from '@/components/ui/icons';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getSurface } from '@/domain/catalogue';
import { joinParts } from '@/domain/format';
import { getLocationLabel } from '@/domain/labels';
import type { Job } from '@/domain/record-types';
import { getEditJobRoute, ROUTES } from '@/lib/routes';

function openNewJob(): void {
  router.navigate(ROUTES.newJob);
}

export function JobHeader({ job }: { job: Job }): ReactNode {
  const subtitle = joinParts([
    job.duty,
    getSurface(job.surfaceId).name,
    getLocationLabel(job.isIndoors),
  ]);
  return (
    <ScreenHeader title={job.siteLabel} subtitle={subtitle}>
      {job.status !== 'Tagged' && (
        <IconButton
          icon={EditIcon}
          label="Edit job"
          onPress={() => router.navigate(getEditJobRoute(job.id))}
        />
      )}
      <IconButton icon={PlusIcon} label="New Job" onPress={openNewJob} />
    </ScreenHeader>
  );
}
