import { memo, useCallback, useState, type ReactNode } from 'react';

import { TaskChips } from '@/components/TaskChips';
import { Card } from '@/components/ui/Card';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { getMethod } from '@/domain/catalogue';
import type { MethodId, TaskKind } from '@/domain/catalogue-types';
import { rankMethods } from '@/domain/ranking';
import type { JobRecord } from '@/domain/record-types';
import { useAppState } from '@/state/hooks/use-app-store';

import type { BarAppearance } from './chart/ReachBar';
import { ReachChart } from './chart/ReachChart';
import { HeightControl } from './HeightControl';
import type { RankedMethod } from './ranked-method';
import { RankedList } from './RankedList';
import { RankingAdvice } from './RankingAdvice';
import { selectRankedHeight } from './use-height-editor';
import { useTopMethodAnnouncement } from './use-top-method-announcement';

function mapBarAppearances(rankedMethods: RankedMethod[]): Map<MethodId, BarAppearance> {
  return new Map(
    rankedMethods
      .filter(({ isVisible }) => isVisible)
      .map(({ verdict }) => [verdict.methodId, verdict.excluded ? 'Excluded' : verdict.flag]),
  );
}

/** The only component that renders in full on each step of a drag. */
function LiveRanking({
  record,
  taskKind,
}: {
  record: JobRecord;
  taskKind: TaskKind | null;
}): ReactNode {
  const methods = useAppState((state) => state.methods);
  const job = { ...record.job, height_m: useAppState(selectRankedHeight) };
  const isReadOnly = job.status === 'Tagged';

  const verdicts = rankMethods({ ...record, job, methods });
  const rankedMethods = verdicts.map((verdict): RankedMethod => {
    const method = getMethod(methods, verdict.methodId);
    return { method, verdict, isVisible: taskKind === null || method.taskKinds.includes(taskKind) };
  });
  useTopMethodAnnouncement(rankedMethods[0]);

  return (
    <>
      <Card>
        <HeightControl
          key={job.id}
          height_m={job.height_m}
          savedHeight_m={record.job.height_m}
          isReadOnly={isReadOnly}
        />
        <ReachChart
          methods={methods}
          appearances={mapBarAppearances(rankedMethods)}
          isIndoors={job.isIndoors}
          isReadOnly={isReadOnly}
        />
      </Card>
      <RankingAdvice job={job} verdicts={verdicts} />
      <RankedList rankedMethods={rankedMethods} chosenMethodId={job.chosenMethodId} />
    </>
  );
}

export const Ranking = memo(function Ranking({ record }: { record: JobRecord }): ReactNode {
  const jobId = record.job.id;
  // The chip belongs to one job, and does not carry over to the next.
  const [filter, setFilter] = useState<{ jobId: string; taskKind: TaskKind } | null>(null);
  const selectedTaskKind = filter?.jobId === jobId ? filter.taskKind : null;

  const toggleTaskKind = useCallback(
    (taskKind: TaskKind) =>
      setFilter((previous) =>
        previous?.jobId === jobId && previous.taskKind === taskKind ? null : { jobId, taskKind },
      ),
    [jobId],
  );

  return (
    <>
      <ChipScroller>
        <TaskChips selectedTaskKind={selectedTaskKind} onPress={toggleTaskKind} />
      </ChipScroller>
      <LiveRanking record={record} taskKind={selectedTaskKind} />
    </>
  );
});
