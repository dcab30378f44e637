import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { QueryFallbackScreen } from '@/components/QueryFallback';
import { UnknownRoute } from '@/components/UnknownRoute';
import type { PhotoTarget } from '@/domain/record-types';
import { useJobMethodParams } from '@/lib/use-job-method-params';
import { useActions } from '@/state/hooks/use-app-store';
import { useInitialQuery } from '@/state/hooks/use-query';

import { WorkfaceFlow } from './WorkfaceFlow';

function WorkfaceLoader({ jobId, methodId, replacedPhotoId }: PhotoTarget): ReactNode {
  const { openPhotoDraft } = useActions();
  const query = useInitialQuery(
    useCallback(
      () => openPhotoDraft({ jobId, methodId, replacedPhotoId }),
      [openPhotoDraft, jobId, methodId, replacedPhotoId],
    ),
  );
  if (!query.data) return <QueryFallbackScreen title="Fit photo" query={query} />;
  return <WorkfaceFlow draft={query.data} />;
}

export function WorkfaceScreen(): ReactNode {
  const params = useJobMethodParams();
  const { replacedPhotoId } = useLocalSearchParams<{ replacedPhotoId?: string }>();
  if (params === null) return <UnknownRoute />;
  return (
    <WorkfaceLoader
      key={[params.jobId, params.methodId, replacedPhotoId].join()}
      {...params}
      replacedPhotoId={replacedPhotoId || null}
    />
  );
}
