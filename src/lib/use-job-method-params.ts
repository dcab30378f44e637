import { useLocalSearchParams } from 'expo-router';

import { isMethodId } from '@/domain/catalogue';

import type { JobMethodParams } from './routes';

/** null when a link's parameters are missing or invalid. */
export function useJobMethodParams(): JobMethodParams | null {
  const { jobId, methodId } = useLocalSearchParams();
  return typeof jobId === 'string' && isMethodId(methodId) ? { jobId, methodId } : null;
}
