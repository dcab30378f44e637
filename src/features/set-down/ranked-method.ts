import type { AccessMethod } from '@/domain/catalogue-types';
import type { Verdict } from '@/domain/verdict-types';

export interface RankedMethod {
  /** 1-based position among all methods, whichever of them a task chip hides. */
  rank: number;
  method: AccessMethod;
  verdict: Verdict;
}
