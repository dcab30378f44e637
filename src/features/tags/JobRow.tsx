import { router } from 'expo-router';
import { memo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { EquipmentIcon } from '@/components/equipment/EquipmentIcon';
import { FLAG_STYLES } from '@/components/flag-styles';
import { Icon } from '@/components/ui/Icon';
import { ChevronRightIcon, LockIcon, RulerIcon, TrashIcon } from '@/components/ui/icons';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDeleteJob } from '@/components/use-delete-job';
import type { JobStatus } from '@/domain/record-types';
import { getTagRoute } from '@/lib/routes';
import { usePalette } from '@/theme/ThemeProvider';

import type { JobRowModel } from './job-row-model';

const STATUS_STYLES: Record<JobStatus, PillProps> = {
  Draft: { label: 'Draft', tone: 'muted' },
  Ready: { label: 'Ready', tone: 'primary' },
  Tagged: { label: 'Tagged', tone: 'accent', icon: LockIcon },
};

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Empty until a swipe uncovers it, so that a row mounts fewer views. */
function DeleteHint({ isVisible }: { isVisible: boolean }): ReactNode {
  return (
    <View aria-hidden className="w-28 items-center justify-center gap-1 bg-dangerFill/15">
      {isVisible && (
        <>
          <Icon icon={TrashIcon} tone="danger" />
          <Text variant="tag" tone="danger">
            Delete
          </Text>
        </>
      )}
    </View>
  );
}

export const JobRow = memo(function JobRow(job: JobRowModel): ReactNode {
  const { details, methodId, state } = job;
  const palette = usePalette();
  const deleteJob = useDeleteJob();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row moves with the pointer, so the end of a swipe must not count as a press on it.
  const [isSwiping, setIsSwiping] = useState(false);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    void deleteJob(job);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <DeleteHint isVisible={isSwiping} />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      <Touchable
        aria-label={[job.siteLabel, details, job.status, state && FLAG_STYLES[state].label]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => deleteJob(job)}
        disabled={isSwiping}
        onPress={() => router.navigate(getTagRoute(job.id))}
        style={{ backgroundColor: palette.card }}
        className="flex-row items-center gap-3 p-3.5"
      >
        {methodId ? (
          <EquipmentIcon methodId={methodId} size={32} color={palette.primary} />
        ) : (
          <Icon icon={RulerIcon} size={32} tone="faint" />
        )}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {job.siteLabel}
          </Text>
          <Text variant="small" tone="muted">
            {details}
          </Text>
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            <Pill {...STATUS_STYLES[job.status]} />
            {state && <Pill {...FLAG_STYLES[state]} />}
          </View>
        </View>
        <Icon icon={ChevronRightIcon} size={20} tone="muted" />
      </Touchable>
    </Swipeable>
  );
});
