import { useState, type ReactNode } from 'react';

import { TaskChips } from '@/components/TaskChips';
import { Card } from '@/components/ui/Card';
import { ChipScroller } from '@/components/ui/ChipScroller';
import type { TaskKind } from '@/domain/catalogue-types';
import { useAppState } from '@/state/hooks/use-app-store';

import { ReachChart } from './chart/ReachChart';
import { HeightControl } from './HeightControl';
import { RankedList } from './RankedList';
import { selectActiveRecord } from './ranking-selectors';
import { RankingAdvice } from './RankingAdvice';
import { TopMethodAnnouncer } from './TopMethodAnnouncer';

export function Ranking({ jobId }: { jobId: string }): ReactNode {
  const isReadOnly = useAppState((state) => selectActiveRecord(state).job.status === 'Tagged');
  // The chip belongs to one job, and does not carry over to the next.
  const [selection, setSelection] = useState<{ jobId: string; taskKind: TaskKind } | null>(null);
  const taskFilter = selection?.jobId === jobId ? selection.taskKind : null;

  function toggleTaskKind(taskKind: TaskKind): void {
    setSelection((previous) =>
      previous?.jobId === jobId && previous.taskKind === taskKind ? null : { jobId, taskKind },
    );
  }

  return (
    <>
      <ChipScroller>
        <TaskChips selectedTaskKind={taskFilter} onPress={toggleTaskKind} />
      </ChipScroller>
      <Card>
        <HeightControl key={jobId} isReadOnly={isReadOnly} />
        <ReachChart taskFilter={taskFilter} isReadOnly={isReadOnly} />
      </Card>
      <RankingAdvice />
      <RankedList taskFilter={taskFilter} />
      <TopMethodAnnouncer />
    </>
  );
}
