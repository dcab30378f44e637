import { useCallback } from 'react';

import type { JobRecord } from '@/domain/record-types';

import { useActions } from './use-app-store';
import { useFocusedQuery, useInitialQuery, type Query } from './use-query';

export function useJobRecord(jobId: string): Query<JobRecord> {
  const { loadRecord } = useActions();
  return useFocusedQuery(useCallback(() => loadRecord(jobId), [loadRecord, jobId]));
}

/** The record as it is once every queued change is saved. It does not follow later changes. */
export function useInitialJobRecord(jobId: string): Query<JobRecord> {
  const { openJob } = useActions();
  return useInitialQuery(useCallback(() => openJob(jobId), [openJob, jobId]));
}
