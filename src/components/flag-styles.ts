import { FLAG_LABELS } from '@/domain/labels';
import type { DisplayState } from '@/domain/verdict-types';

import { CheckIcon, ClockIcon, HistoryIcon, ProhibitionIcon, WarningIcon } from './ui/icons';
import type { PillProps } from './ui/Pill';

/** A flag is never shown by colour alone. */
export const FLAG_STYLES: Record<DisplayState, Required<PillProps>> = {
  Go: { label: FLAG_LABELS.Go, tone: 'go', icon: CheckIcon },
  Check: { label: FLAG_LABELS.Check, tone: 'check', icon: WarningIcon },
  NotSuitable: { label: FLAG_LABELS.NotSuitable, tone: 'danger', icon: ProhibitionIcon },
  DoNotUse: { label: FLAG_LABELS.DoNotUse, tone: 'danger', icon: ProhibitionIcon },
  Expired: { label: FLAG_LABELS.Expired, tone: 'muted', icon: ClockIcon },
  Superseded: { label: FLAG_LABELS.Superseded, tone: 'muted', icon: HistoryIcon },
};
