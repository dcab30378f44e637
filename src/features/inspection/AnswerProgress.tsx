import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AnswerValue } from '@/domain/record-types';

const SEGMENT_CLASSES: Record<AnswerValue, string> = {
  Pass: 'bg-goFill',
  Fail: 'bg-dangerFill',
  NA: 'bg-muted',
};

/** `values` has one entry for each checklist item, undefined where it is unanswered. */
export function AnswerProgress({ values }: { values: (AnswerValue | undefined)[] }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Items answered"
      aria-valuemin={0}
      aria-valuemax={values.length}
      aria-valuenow={values.filter(Boolean).length}
      className="flex-row gap-1 pb-3"
    >
      {values.map((value, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 flex-1 rounded-full',
            value ? SEGMENT_CLASSES[value] : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
