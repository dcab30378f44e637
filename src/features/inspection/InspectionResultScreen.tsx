import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallbackScreen } from '@/components/QueryFallback';
import { UnknownRoute } from '@/components/UnknownRoute';
import { useJobRecord } from '@/state/hooks/use-job-record';

import { FailResult } from './result/FailResult';
import { PassResult } from './result/PassResult';

export function InspectionResultScreen(): ReactNode {
  const { jobId, inspectionId } = useLocalSearchParams<{ jobId: string; inspectionId: string }>();
  const query = useJobRecord(jobId);
  const record = query.data;
  if (!record) return <QueryFallbackScreen title="Inspection" query={query} />;

  const inspection = record.inspections.find(({ id }) => id === inspectionId);
  if (!inspection) return <UnknownRoute />;
  const Result = inspection.result === 'Pass' ? PassResult : FailResult;
  return <Result key={inspection.id} record={record} inspection={inspection} />;
}
