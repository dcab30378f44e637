import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getMethod } from '@/domain/catalogue';
import { FLAG_LABELS } from '@/domain/labels';
import type { AppState } from '@/state/app-state';
import { useAppState } from '@/state/hooks/use-app-store';

import { selectVerdicts } from './ranking-selectors';

function selectAnnouncement(state: AppState): string {
  const [top] = selectVerdicts(state);
  return top && top.flag !== 'NotSuitable'
    ? `Top method: ${getMethod(state.methods, top.methodId).name}, ${FLAG_LABELS[top.flag]}`
    : 'No method suits this job';
}

/** Tells a screen reader when the first row of the ranking changes. */
export function TopMethodAnnouncer(): null {
  const announcement = useAppState(selectAnnouncement);
  const previousAnnouncement = useRef(announcement);

  useEffect(() => {
    if (announcement === previousAnnouncement.current) return;
    previousAnnouncement.current = announcement;
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return null;
}
