import { FindingList } from '@/components/FindingList';
import { useConfirm } from '@/components/ui/DialogHost';
import { listOpenFindings } from '@/domain/flags';
import type { JobRecord } from '@/domain/record-types';
import { getJobSummary } from '@/domain/set-down-summary';
import { useServices } from '@/lib/services-context';
import { useActions, useAppState } from '@/state/hooks/use-app-store';

/**
 * Returns a function that finalises the job unless it is already Tagged, and resolves with the
 * Tagged record, or with null if the user declines. The user is asked when there are open points,
 * and when finalising is a step towards a `followingAction` that they chose instead.
 */
export function useFinalise(
  record: JobRecord,
): (followingAction?: 'export' | 'share') => Promise<JobRecord | null> {
  const { haptics } = useServices();
  const { finaliseJob } = useActions();
  const methods = useAppState((state) => state.methods);
  const requestConfirmation = useConfirm();

  return async function finaliseRecord(followingAction) {
    if (record.job.status === 'Tagged') return record;

    const summary = getJobSummary(record, methods);
    const openFindings = summary ? listOpenFindings(summary.verdict) : [];
    const hasOpenPoints = openFindings.length > 0;
    if (hasOpenPoints || followingAction) {
      const isConfirmed = await requestConfirmation({
        title: hasOpenPoints ? 'Finalise with open points?' : 'Finalise this job first?',
        message: hasOpenPoints
          ? 'Deal with these before anyone climbs. The tag cannot be changed afterwards.'
          : 'Only a finalised tag can go out, and it cannot be changed afterwards.',
        details: <FindingList findings={openFindings} />,
        confirmLabel: followingAction ? `Finalise and ${followingAction}` : 'Confirm and finalise',
      });
      if (!isConfirmed) return null;
    }

    const taggedRecord = await finaliseJob(record.job.id);
    haptics.playFeedback('success');
    return taggedRecord;
  };
}
