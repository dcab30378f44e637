import { createSelector, lruMemoize } from 'reselect';

import type { MethodId } from '@/domain/catalogue-types';
import { HEIGHT_RANGE_M } from '@/domain/measurement-input';
import { rankMethods } from '@/domain/ranking';
import type { Job, JobRecord } from '@/domain/record-types';
import type { Verdict } from '@/domain/verdict-types';
import type { AppState } from '@/state/app-state';

// Each part of Set-Down selects the one value that it shows, so a re-rank renders only the parts
// that change.

/** For the children of `SetDownScreen`, which unmounts them when no job is active. */
export function selectActiveRecord({ activeRecord }: AppState): JobRecord {
  if (activeRecord === null) throw new Error('activeRecord must not be null');
  return activeRecord;
}

/** The height that the active job is ranked at. */
export function selectRankedHeight({ previewHeight_m, activeRecord }: AppState): number {
  return previewHeight_m ?? activeRecord?.job.height_m ?? HEIGHT_RANGE_M.min;
}

/** The active job at `selectRankedHeight`. */
export const selectRankedJob: (state: AppState) => Job = createSelector(
  [selectActiveRecord, selectRankedHeight],
  ({ job }, height_m) => ({ ...job, height_m }),
  { memoize: lruMemoize },
);

/** In rank order. `rankMethods` runs once for each change, however many parts select from it. */
export const selectVerdicts: (state: AppState) => Verdict[] = createSelector(
  [selectActiveRecord, selectRankedJob, (state: AppState) => state.methods],
  (record, job, methods) => rankMethods({ ...record, job, methods }),
  { memoize: lruMemoize },
);

export function selectVerdict(state: AppState, methodId: MethodId): Verdict {
  const verdict = selectVerdicts(state).find((candidate) => candidate.methodId === methodId);
  if (!verdict) throw new Error(`no verdict with methodId ${methodId}`);
  return verdict;
}
