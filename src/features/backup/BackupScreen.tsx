import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/DialogHost';
import { ExportIcon, ShareIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { useAppState } from '@/state/hooks/use-app-store';

import { OutcomeNotice } from './OutcomeNotice';
import { ProgressCard } from './ProgressCard';
import { RestoreCounts } from './RestoreCounts';
import { useBackupFlow } from './use-backup-flow';

export function BackupScreen(): ReactNode {
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const requestConfirmation = useConfirm();
  const { progress, outcome, startBackup, startRestore, cancelTask } = useBackupFlow((summary) =>
    requestConfirmation({
      title: 'Restore this backup?',
      message: `It holds ${formatCount(summary.backupJobCount, 'job')}, from ${formatDateTime(summary.backupCreatedAt)}. This is what will change:`,
      details: <RestoreCounts summary={summary} />,
      confirmLabel: 'Restore',
    }),
  );

  // Cancel is in the progress card, so that the second tap of a double tap cannot reach it.
  const footer = (
    <>
      <Button
        icon={ExportIcon}
        label="Restore from a file"
        isDisabled={progress !== null}
        onPress={startRestore}
      />
      <Button
        variant="primary"
        icon={ShareIcon}
        label="Back up now"
        isDisabled={progress !== null}
        onPress={startBackup}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader exit="back" title="Backup and restore" />} footer={footer}>
      {progress && <ProgressCard progress={progress} onCancel={cancelTask} />}
      {outcome && <OutcomeNotice outcome={outcome} />}
      <Card className="gap-1 p-3.5">
        <Text variant="caption" tone="muted">
          Last backup
        </Text>
        <Text variant="section">
          {lastBackupAt === null ? 'No backup yet' : formatDateTime(lastBackupAt)}
        </Text>
      </Card>
      <Text tone="body">
        This phone holds the only copy of your records. A backup is one file with every job, photo
        and setting. Send it somewhere other than this phone.
      </Text>
      <Text tone="body">
        Restoring adds what is missing here. Where both have a job, the later edit wins. No job is
        deleted, and no tag is undone.
      </Text>
    </Screen>
  );
}
