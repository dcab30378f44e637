import { useCallback } from 'react';

import type { JobRecord } from '@/domain/record-types';

import { useActions } from './use-app-store';
import { useFocusedQuery, type Query } from './use-query';

export function useJobRecord(jobId: string): Query<JobRecord> {
  const { loadRecord } = useActions();
  return useFocusedQuery(useCallback(() => loadRecord(jobId), [loadRecord, jobId]));
}
