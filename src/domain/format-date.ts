import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { Timestamp } from './record-types';

// Every function uses the phone's time zone.

export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

export function formatDateTime(timestamp: Timestamp): string {
  return format(timestamp, 'EEE d MMM yyyy, HH:mm');
}

export function formatIsoDate(timestamp: Timestamp): string {
  return format(timestamp, 'yyyy-MM-dd');
}

export function formatDayHeading(timestamp: Timestamp, now: Timestamp): string {
  const elapsedDayCount = differenceInCalendarDays(now, timestamp);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
