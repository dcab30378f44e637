import { useCallback, type ReactNode } from 'react';

import { QueryFallbackScreen } from '@/components/QueryFallback';
import { UnknownRoute } from '@/components/UnknownRoute';
import type { JobMethodParams } from '@/lib/routes';
import { useJobMethodParams } from '@/lib/use-job-method-params';
import { useActions } from '@/state/hooks/use-app-store';
import { useInitialQuery } from '@/state/hooks/use-query';

import { Checklist } from './Checklist';

function ChecklistLoader({ jobId, methodId }: JobMethodParams): ReactNode {
  const { openInspection } = useActions();
  const query = useInitialQuery(
    useCallback(() => openInspection(jobId, methodId), [openInspection, jobId, methodId]),
  );
  if (!query.data) return <QueryFallbackScreen title="Pre-use inspection" query={query} />;
  return <Checklist key={query.data.openedAt} inspection={query.data} onOutdated={query.reload} />;
}

export function InspectionScreen(): ReactNode {
  const params = useJobMethodParams();
  if (params === null) return <UnknownRoute />;
  return <ChecklistLoader key={`${params.jobId}:${params.methodId}`} {...params} />;
}
