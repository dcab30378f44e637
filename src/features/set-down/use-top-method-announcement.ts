import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { FLAG_LABELS } from '@/domain/labels';

import type { RankedMethod } from './ranked-method';

/** Tells a screen reader when the first row of the ranking changes. */
export function useTopMethodAnnouncement(top: RankedMethod | undefined): void {
  const announcement =
    top && top.verdict.flag !== 'NotSuitable'
      ? `Top method: ${top.method.name}, ${FLAG_LABELS[top.verdict.flag]}`
      : 'No method suits this job';
  const previousAnnouncement = useRef(announcement);

  useEffect(() => {
    if (announcement === previousAnnouncement.current) return;
    previousAnnouncement.current = announcement;
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
