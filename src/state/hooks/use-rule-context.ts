import type { RuleContext } from '@/domain/job-status';
import { useCurrentTime } from '@/lib/use-current-time';

import { useAppState } from './use-app-store';

export function useRuleContext(): RuleContext {
  return { methods: useAppState((state) => state.methods), now: useCurrentTime() };
}
