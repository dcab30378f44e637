import type { AccessMethod } from '@/domain/catalogue-types';
import type { Verdict } from '@/domain/verdict-types';

export interface RankedMethod {
  method: AccessMethod;
  verdict: Verdict;
  /** false while a task chip hides the method, which keeps its rank. */
  isVisible: boolean;
}
