import type { ReactNode } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { getMethod } from '@/domain/catalogue';
import { joinParts } from '@/domain/format';
import { FLAG_LABELS } from '@/domain/labels';
import { FLAGS, type Verdict } from '@/domain/verdict-types';
import type { AppState } from '@/state/app-state';
import { useAppState } from '@/state/hooks/use-app-store';

import { RankedRow } from './RankedRow';
import { selectActiveRecord, selectVerdicts } from './ranking-selectors';
import { isMethodVisible, type TaskFilter } from './task-filter';

interface RankedListProps {
  taskFilter: TaskFilter;
}

function selectFlagCounts(state: AppState, taskFilter: TaskFilter): string {
  const visibleVerdicts = selectVerdicts(state).filter(({ methodId }) =>
    isMethodVisible(getMethod(state.methods, methodId), taskFilter),
  );
  return joinParts(
    FLAGS.map((flag) => {
      const { length } = visibleVerdicts.filter((verdict) => verdict.flag === flag);
      return length > 0 && `${length} ${FLAG_LABELS[flag]}`;
    }),
  );
}

function FlagCounts({ taskFilter }: RankedListProps): ReactNode {
  return useAppState((state) => selectFlagCounts(state, taskFilter));
}

/** The worst reason, and for a Check the number of other points. */
function formatReason({ flag, reasons: [reason = '', ...otherReasons] }: Verdict): string {
  return flag === 'Check' && otherReasons.length > 0
    ? `${reason} (+${otherReasons.length})`
    : reason;
}

function RankedRows({ taskFilter }: RankedListProps): ReactNode {
  const verdicts = useAppState(selectVerdicts);
  const methods = useAppState((state) => state.methods);
  const chosenMethodId = useAppState((state) => selectActiveRecord(state).job.chosenMethodId);
  return verdicts.map((verdict, index) => {
    const method = getMethod(methods, verdict.methodId);
    return (
      <RankedRow
        key={method.id}
        rank={index + 1}
        method={method}
        flag={verdict.flag}
        reason={formatReason(verdict)}
        isExcluded={verdict.excluded}
        isChosen={method.id === chosenMethodId}
        isVisible={isMethodVisible(method, taskFilter)}
      />
    );
  });
}

export function RankedList({ taskFilter }: RankedListProps): ReactNode {
  return (
    <Section title="Ranked" summary={<FlagCounts taskFilter={taskFilter} />}>
      <RowsCard>
        <RankedRows taskFilter={taskFilter} />
      </RowsCard>
    </Section>
  );
}
