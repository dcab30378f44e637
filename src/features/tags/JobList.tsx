import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { formatDayHeading } from '@/domain/format-date';
import type { Timestamp } from '@/domain/record-types';
import { useCurrentTime } from '@/lib/use-current-time';

import { groupByDay, type DayGroupedItem } from './group-by-day';
import { JobRow } from './JobRow';
import { SupersededTags } from './SupersededTags';
import type { LoadedList } from './use-job-list';

/** One slice of a day's card, below the day's heading if it is the first. */
const JobListEntry = memo(function JobListEntry({
  record,
  listedAt,
  hasSupersededTags,
  isFirstOfDay,
  isLastOfDay,
  now,
}: DayGroupedItem & { now: Timestamp }): ReactNode {
  return (
    <Column className={clsx(isLastOfDay && 'pb-3')}>
      {isFirstOfDay && (
        <Text role="heading" variant="caption" tone="muted" className="py-2">
          {formatDayHeading(listedAt, now)}
        </Text>
      )}
      <View
        className={clsx(
          'overflow-hidden border-x border-t border-border bg-card',
          isFirstOfDay && 'rounded-t-card',
          isLastOfDay && 'rounded-b-card border-b',
        )}
      >
        <JobRow record={record} listedAt={listedAt} now={now} />
        {hasSupersededTags && (
          <SupersededTags key={record.job.id} successorJobId={record.job.id} now={now} />
        )}
      </View>
    </Column>
  );
});

function getItemKey({ record }: DayGroupedItem): string {
  return record.job.id;
}

export function JobList({
  list,
  onEndReached,
}: {
  list: LoadedList;
  onEndReached: () => void;
}): ReactNode {
  const now = useCurrentTime();
  const listRef = useRef<FlashListRef<DayGroupedItem>>(null);
  const items = useMemo(() => groupByDay(list.items), [list.items]);
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<DayGroupedItem>): ReactElement => (
      <JobListEntry {...item} now={now} />
    ),
    [now],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.criteria]);

  return (
    <FlashList
      ref={listRef}
      testID="job-list"
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Otherwise a new job would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
