import { useCallback } from 'react';

import type { JobRecord } from '@/domain/record-types';

import { useActions } from './use-app-store';
import { useFocusedQuery, useInitialQuery, type Query } from './use-query';

export function useJobRecord(jobId: string): Query<JobRecord> {
  const { loadRecord } = useActions();
  return useFocusedQuery(useCallback(() => loadRecord(jobId), [loadRecord, jobId]));
}

/** The record as it was when the screen opened. */
export function useInitialJobRecord(jobId: string): Query<JobRecord> {
  const { loadRecord } = useActions();
  return useInitialQuery(useCallback(() => loadRecord(jobId), [loadRecord, jobId]));
}
