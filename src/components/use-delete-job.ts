import type { Job } from '@/domain/record-types';
import { useCommand } from '@/lib/use-command';
import { useActions } from '@/state/hooks/use-app-store';

import { useConfirm } from './ui/DialogHost';

type DeletedJob = Pick<Job, 'id' | 'siteLabel'>;

/** Returns a function that deletes a job once the user has confirmed it. */
export function useDeleteJob(onDeleted?: () => void): (job: DeletedJob) => Promise<void> {
  const { deleteJob } = useActions();
  const requestConfirmation = useConfirm();
  return useCommand(async (job: DeletedJob) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this job?',
      message: `“${job.siteLabel}” will be deleted with its checks, inspections, photos and tag. This cannot be undone.`,
      confirmLabel: 'Delete job',
      confirmVariant: 'danger',
    });
    if (!isConfirmed) return;
    await deleteJob(job.id);
    onDeleted?.();
  }, 'Could not delete the job. Try again.').run;
}
