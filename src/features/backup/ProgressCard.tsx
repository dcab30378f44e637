import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { BackupPhase, BackupProgress } from '@/state/backup/backup-task';

const PHASE_LABELS: Record<BackupPhase, string> = {
  ReadingJobs: 'Reading jobs',
  SavingJobs: 'Saving jobs',
  CopyingPhotos: 'Copying photos',
  CheckingRecords: 'Checking records',
  CheckingPhotos: 'Checking photos',
  Comparing: 'Comparing with this phone',
};

export function ProgressCard({
  progress,
  onCancel,
}: {
  progress: BackupProgress;
  onCancel: () => void;
}): ReactNode {
  const label = PHASE_LABELS[progress.phase];
  const percentage = Math.floor(progress.fraction * 100);
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="strong" className="flex-1">
          {label}
        </Text>
        <Text variant="mono" tone="muted">
          {percentage}%
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        className="h-2 overflow-hidden rounded-full bg-border"
      >
        <View className="h-full bg-accent" style={{ width: `${percentage}%` }} />
      </View>
      <Button label="Cancel" onPress={onCancel} />
    </Card>
  );
}
