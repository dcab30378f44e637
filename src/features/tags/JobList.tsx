import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { formatDayHeading } from '@/domain/format-date';
import { useRuleContext } from '@/state/hooks/use-rule-context';

import { groupByDay, type DayGroupedItem } from './group-by-day';
import { createJobRowModel, type JobRowModel } from './job-row-model';
import { JobRow } from './JobRow';
import { SupersededTags } from './SupersededTags';
import type { LoadedList } from './use-job-list';

/** In dp: about two rows beyond the visible ones. */
const DRAW_DISTANCE = 200;

interface JobListEntryProps extends JobRowModel {
  /** null unless the job is the first of its day. */
  dayHeading: string | null;
  isLastOfDay: boolean;
  hasSupersededTags: boolean;
}

/** One slice of a day's card. */
const JobListEntry = memo(function JobListEntry({
  dayHeading,
  isLastOfDay,
  hasSupersededTags,
  ...job
}: JobListEntryProps): ReactNode {
  return (
    <Column className={clsx(isLastOfDay && 'pb-3')}>
      {dayHeading !== null && (
        <Text role="heading" variant="caption" tone="muted" className="py-2">
          {dayHeading}
        </Text>
      )}
      <View
        className={clsx(
          'overflow-hidden border-x border-t border-border bg-card',
          dayHeading !== null && 'rounded-t-card',
          isLastOfDay && 'rounded-b-card border-b',
        )}
      >
        <JobRow {...job} />
        {hasSupersededTags && <SupersededTags key={job.id} successorJobId={job.id} />}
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
  const { methods, now } = useRuleContext();
  const listRef = useRef<FlashListRef<DayGroupedItem>>(null);
  const items = groupByDay(list.items);

  function renderItem({ item }: ListRenderItemInfo<DayGroupedItem>): ReactElement {
    return (
      <JobListEntry
        {...createJobRowModel(item, { methods, now })}
        dayHeading={item.isFirstOfDay ? formatDayHeading(item.listedAt, now) : null}
        isLastOfDay={item.isLastOfDay}
        hasSupersededTags={item.hasSupersededTags}
      />
    );
  }

  // Also brings a new job into view.
  const newestListedAt = list.items[0]?.listedAt;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.criteria, newestListedAt]);

  return (
    <FlashList
      ref={listRef}
      testID="job-list"
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      drawDistance={DRAW_DISTANCE}
      // Otherwise a new job would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
