import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { QueryFallbackScreen } from '@/components/QueryFallback';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { EditIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatDateTime } from '@/domain/format-date';
import { listReadinessBlockers } from '@/domain/job-status';
import type { JobRecord, Timestamp } from '@/domain/record-types';
import { getEditJobRoute } from '@/lib/routes';
import { useServices } from '@/lib/services-context';
import { useAppStore } from '@/state/hooks/use-app-store';
import { useFocusedQuery, type Query } from '@/state/hooks/use-query';
import { useRuleContext } from '@/state/hooks/use-rule-context';
import { usePalette } from '@/theme/ThemeProvider';

import { createCardModel } from './card/card-model';
import { createCardTheme } from './card/card-theme';
import { TagCard } from './card/TagCard';
import { DraftFooter, RemainingSteps } from './DraftSteps';
import { InspectionHistory } from './InspectionHistory';
import { JobMenu } from './JobMenu';
import { PhotoGallery } from './PhotoGallery';
import { TagFooter } from './TagFooter';

interface TagDetail {
  record: JobRecord;
  missingPhotoIds: string[];
  /** null unless a newer tag replaced this one and still exists. */
  successorJobId: string | null;
  loadedAt: Timestamp;
}

function useTagDetail(jobId: string): Query<TagDetail> {
  const { getCurrentTime } = useServices();
  const { actions, queries } = useAppStore();
  return useFocusedQuery(
    useCallback(async () => {
      const record = await actions.loadRecord(jobId);
      const successor = record.tag?.successorJobId
        ? await queries.getJob(record.tag.successorJobId)
        : null;
      return {
        record,
        missingPhotoIds: await actions.listMissingPhotoIds(record.photos),
        successorJobId: successor?.job.id ?? null,
        loadedAt: getCurrentTime(),
      };
    }, [actions, queries, getCurrentTime, jobId]),
  );
}

function formatStatus({ job, tag }: JobRecord): string {
  if (tag === null) return job.status;
  return tag.exportedAt === null
    ? 'Tagged · read-only'
    : `Tagged · exported ${formatDateTime(tag.exportedAt)}`;
}

export function TagDetailScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const palette = usePalette();
  const { methods, now } = useRuleContext();
  const query = useTagDetail(jobId);
  if (!query.data) return <QueryFallbackScreen title="Access tag" query={query} />;

  const { record, missingPhotoIds, successorJobId, loadedAt } = query.data;
  const { job } = record;
  // `now` refreshes on an interval, so it can predate the expiry that made Finalise refuse.
  const rules = { methods, now: Math.max(now, loadedAt) };
  const blockers = job.status === 'Tagged' ? [] : listReadinessBlockers(record, rules);
  const isUnfinished = job.status === 'Draft' || blockers.length > 0;

  return (
    <Screen
      key={job.id}
      header={
        <ScreenHeader exit="back" title="Access tag" subtitle={formatStatus(record)}>
          {job.status !== 'Tagged' && (
            <IconButton
              icon={EditIcon}
              label="Edit"
              onPress={() => router.navigate(getEditJobRoute(job.id))}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <DoubleTapGuard key={String(isUnfinished)}>
          {isUnfinished ? (
            <DraftFooter job={job} blocker={blockers[0]} />
          ) : (
            <TagFooter record={record} hasSuccessor={successorJobId !== null} now={rules.now} />
          )}
        </DoubleTapGuard>
      }
    >
      <RemainingSteps blockers={blockers} />
      <Card>
        <TagCard
          model={createCardModel(record, rules)}
          theme={createCardTheme({ palette, scale: 1, isExport: false })}
        />
      </Card>
      <DeferredContent>
        <PhotoGallery record={record} missingPhotoIds={missingPhotoIds} />
        <InspectionHistory record={record} />
        <JobMenu job={job} successorJobId={successorJobId} />
      </DeferredContent>
    </Screen>
  );
}
