import type { ReactNode } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { MethodId } from '@/domain/catalogue-types';
import { joinParts } from '@/domain/format';
import { FLAG_LABELS } from '@/domain/labels';
import { FLAGS } from '@/domain/verdict-types';

import type { RankedMethod } from './ranked-method';
import { RankedRow } from './RankedRow';

interface RankedListProps {
  rankedMethods: RankedMethod[];
  chosenMethodId: MethodId | null;
}

function formatFlagCounts(rankedMethods: RankedMethod[]): string {
  return joinParts(
    FLAGS.map((flag) => {
      const methodCount = rankedMethods.filter(({ verdict }) => verdict.flag === flag).length;
      return methodCount > 0 && `${methodCount} ${FLAG_LABELS[flag]}`;
    }),
  );
}

export function RankedList({ rankedMethods, chosenMethodId }: RankedListProps): ReactNode {
  return (
    <Section title="Ranked" summary={formatFlagCounts(rankedMethods)}>
      <RowsCard>
        {rankedMethods.map(({ rank, method, verdict }) => (
          <RankedRow
            key={method.id}
            rank={rank}
            method={method}
            flag={verdict.flag}
            reason={verdict.reasons[0] ?? ''}
            otherReasonCount={verdict.flag === 'Check' ? verdict.reasons.length - 1 : 0}
            isExcluded={verdict.excluded}
            isChosen={method.id === chosenMethodId}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
