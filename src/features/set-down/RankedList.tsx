import { memo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { MethodId } from '@/domain/catalogue-types';
import { joinParts } from '@/domain/format';
import { FLAG_LABELS } from '@/domain/labels';
import { FLAGS, type Verdict } from '@/domain/verdict-types';

import type { RankedMethod } from './ranked-method';
import { RankedRow } from './RankedRow';

interface RankedListProps {
  rankedMethods: RankedMethod[];
  chosenMethodId: MethodId | null;
}

function formatFlagCounts(rankedMethods: RankedMethod[]): string {
  return joinParts(
    FLAGS.map((flag) => {
      const { length } = rankedMethods.filter(
        ({ verdict, isVisible }) => isVisible && verdict.flag === flag,
      );
      return length > 0 && `${length} ${FLAG_LABELS[flag]}`;
    }),
  );
}

/** The worst reason, and for a Check the number of other points. */
function formatReason({ flag, reasons: [reason = '', ...otherReasons] }: Verdict): string {
  return flag === 'Check' && otherReasons.length > 0
    ? `${reason} (+${otherReasons.length})`
    : reason;
}

/** A hidden row stays mounted, so that a task chip renders no row again. */
const HideableRow = memo(function HideableRow({
  isVisible,
  ...rowProps
}: ComponentProps<typeof RankedRow> & { isVisible: boolean }): ReactNode {
  return (
    <View style={!isVisible && { display: 'none' }}>
      <RankedRow {...rowProps} />
    </View>
  );
});

export function RankedList({ rankedMethods, chosenMethodId }: RankedListProps): ReactNode {
  return (
    <Section title="Ranked" summary={formatFlagCounts(rankedMethods)}>
      <RowsCard>
        {rankedMethods.map(({ method, verdict, isVisible }, index) => (
          <HideableRow
            key={method.id}
            isVisible={isVisible}
            rank={index + 1}
            method={method}
            flag={verdict.flag}
            reason={formatReason(verdict)}
            isExcluded={verdict.excluded}
            isChosen={method.id === chosenMethodId}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
