import { isSameDay } from 'date-fns/isSameDay';

import type { JobListItem } from '@/db/store-types';

export interface DayGroupedItem extends JobListItem {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function isOnSameDay(item: JobListItem, neighbour: JobListItem | undefined): boolean {
  return neighbour !== undefined && isSameDay(item.listedAt, neighbour.listedAt);
}

/** Days are calendar days in the phone's time zone. */
export function groupByDay(items: JobListItem[]): DayGroupedItem[] {
  return items.map((item, index) => ({
    ...item,
    isFirstOfDay: !isOnSameDay(item, items[index - 1]),
    isLastOfDay: !isOnSameDay(item, items[index + 1]),
  }));
}
