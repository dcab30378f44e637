import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { CopyIcon, RulerIcon, TagIcon, TrashIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDeleteJob } from '@/components/use-delete-job';
import type { Job } from '@/domain/record-types';
import { navigateBack, navigateToTab } from '@/lib/navigation';
import { getTagRoute, ROUTES } from '@/lib/routes';
import { useServices } from '@/lib/services-context';
import { useCommand } from '@/lib/use-command';
import { useActions } from '@/state/hooks/use-app-store';
import { useOpenJobTab } from '@/state/hooks/use-open-job-tab';

export function JobMenu({
  job,
  successorJobId,
}: {
  job: Job;
  successorJobId: string | null;
}): ReactNode {
  const { toast } = useServices();
  const { duplicateJob } = useActions();
  const openJobTab = useOpenJobTab(job.id);
  const deleteJob = useDeleteJob(navigateBack);
  const duplicateCommand = useCommand(async () => {
    await duplicateJob(job.id);
    toast.showToast('Copied to a new Draft.');
    navigateToTab(ROUTES.setDown);
  });

  return (
    <Section title="Job">
      <RowsCard>
        {successorJobId !== null && (
          <ListRow
            leading={<Icon icon={TagIcon} />}
            title="Open the newer tag"
            onPress={() => router.replace(getTagRoute(successorJobId))}
          />
        )}
        {job.status !== 'Tagged' && (
          <ListRow
            leading={<Icon icon={RulerIcon} />}
            title="Open in Set-Down"
            onPress={() => openJobTab(ROUTES.setDown)}
          />
        )}
        <ListRow
          leading={<Icon icon={CopyIcon} />}
          title="Duplicate as new job"
          onPress={duplicateCommand.run}
        />
        <ListRow
          leading={<Icon icon={TrashIcon} tone="danger" />}
          title="Delete"
          onPress={() => deleteJob(job)}
        />
      </RowsCard>
    </Section>
  );
}
