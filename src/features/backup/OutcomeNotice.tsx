import type { ReactNode } from 'react';

import { CheckCircleIcon, InfoIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/format';
import { getBackupErrorMessage } from '@/state/backup/backup-error';
import type { BackupSummary } from '@/state/backup/create-backup';

import { RestoreCounts } from './RestoreCounts';
import type { BackupOutcome } from './use-backup-flow';

function describeBackup({ jobCount, photoCount, missingPhotoCount }: BackupSummary): string {
  const missingNote =
    missingPhotoCount > 0
      ? ` ${formatCount(missingPhotoCount, 'photo')} could not be found on this phone.`
      : '';
  // The share sheet does not report whether the user sent the file or dismissed it.
  return `It holds ${formatCount(jobCount, 'job')} and ${formatCount(photoCount, 'photo')}.${missingNote} If you did not send or save the file, back up again.`;
}

export function OutcomeNotice({ outcome }: { outcome: BackupOutcome }): ReactNode {
  if (outcome.kind === 'failed') {
    return (
      <Notice
        tone={outcome.code === 'Cancelled' ? 'muted' : 'danger'}
        icon={InfoIcon}
        message={getBackupErrorMessage(outcome.code)}
      />
    );
  }
  if (outcome.kind === 'backedUp') {
    return (
      <Notice
        tone="accent"
        icon={CheckCircleIcon}
        title="Backup made"
        message={describeBackup(outcome.summary)}
      />
    );
  }
  if (!outcome.summary.hasChanges) {
    return (
      <Notice
        tone="accent"
        icon={CheckCircleIcon}
        title="Nothing to restore"
        message="This phone already has everything in that backup."
      />
    );
  }
  return (
    <Notice
      tone="accent"
      icon={CheckCircleIcon}
      title="Backup restored"
      message="Its jobs are under Tags."
    >
      <RestoreCounts summary={outcome.summary} />
    </Notice>
  );
}
