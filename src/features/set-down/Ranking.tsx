import { useCallback, useState, type ReactNode } from 'react';

import { TaskChips } from '@/components/TaskChips';
import { Card } from '@/components/ui/Card';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { getMethod } from '@/domain/catalogue';
import type { TaskKind } from '@/domain/catalogue-types';
import { rankMethods } from '@/domain/ranking';
import type { JobRecord } from '@/domain/record-types';
import { useAppState } from '@/state/hooks/use-app-store';

import { ReachChart } from './chart/ReachChart';
import { HeightControl } from './HeightControl';
import type { RankedMethod } from './ranked-method';
import { RankedList } from './RankedList';
import { RankingAdvice } from './RankingAdvice';
import { useTopMethodAnnouncement } from './use-top-method-announcement';

/** The selected task chip, which does not carry over to another job, and its toggle. */
function useTaskFilter(jobId: string): [TaskKind | null, (taskKind: TaskKind) => void] {
  const [filter, setFilter] = useState<{ jobId: string; taskKind: TaskKind } | null>(null);
  const selectedTaskKind = filter?.jobId === jobId ? filter.taskKind : null;
  const toggleTaskKind = useCallback(
    (taskKind: TaskKind) => setFilter(taskKind === selectedTaskKind ? null : { jobId, taskKind }),
    [jobId, selectedTaskKind],
  );
  return [selectedTaskKind, toggleTaskKind];
}

export function Ranking({ record }: { record: JobRecord }): ReactNode {
  const methods = useAppState((state) => state.methods);
  const previewHeight_m = useAppState((state) => state.previewHeight_m);
  const [taskKind, toggleTaskKind] = useTaskFilter(record.job.id);

  const job = { ...record.job, height_m: previewHeight_m ?? record.job.height_m };
  const verdicts = rankMethods({ ...record, job, methods });
  const rankedMethods = verdicts.map((verdict, index): RankedMethod => ({
    rank: index + 1,
    method: getMethod(methods, verdict.methodId),
    verdict,
  }));
  const visibleMethods = rankedMethods.filter(
    ({ method }) => taskKind === null || method.taskKinds.includes(taskKind),
  );
  useTopMethodAnnouncement(rankedMethods[0]);

  return (
    <>
      <ChipScroller>
        <TaskChips selectedTaskKind={taskKind} onPress={toggleTaskKind} />
      </ChipScroller>
      <Card>
        <HeightControl
          key={job.id}
          height_m={job.height_m}
          savedHeight_m={record.job.height_m}
          isReadOnly={job.status === 'Tagged'}
        />
        <ReachChart job={job} methods={methods} visibleMethods={visibleMethods} />
      </Card>
      <RankingAdvice job={job} verdicts={verdicts} />
      <RankedList rankedMethods={visibleMethods} chosenMethodId={job.chosenMethodId} />
    </>
  );
}
