import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallbackScreen } from '@/components/QueryFallback';
import { DialogHost } from '@/components/ui/DialogHost';
import { getTagRoute } from '@/lib/routes';
import { useInitialJobRecord } from '@/state/hooks/use-job-record';

import { JobForm } from './JobForm';

function ExistingJobForm({ jobId }: { jobId: string }): ReactNode {
  const query = useInitialJobRecord(jobId);
  if (!query.data) return <QueryFallbackScreen title="Edit job" query={query} />;
  const { job } = query.data;
  return job.status === 'Tagged' ? <Redirect href={getTagRoute(jobId)} /> : <JobForm job={job} />;
}

export function JobSetupScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  return (
    <DialogHost>
      {jobId ? <ExistingJobForm key={jobId} jobId={jobId} /> : <JobForm job={null} />}
    </DialogHost>
  );
}
