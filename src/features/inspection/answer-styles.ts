import { CheckIcon, CloseIcon, MinusIcon } from '@/components/ui/icons';
import type { PillProps } from '@/components/ui/Pill';
import { ANSWER_LABELS } from '@/domain/labels';
import type { AnswerValue } from '@/domain/record-types';

export const ANSWER_STYLES: Record<AnswerValue, Required<PillProps>> = {
  Pass: { label: ANSWER_LABELS.Pass, tone: 'go', icon: CheckIcon },
  Fail: { label: ANSWER_LABELS.Fail, tone: 'danger', icon: CloseIcon },
  NA: { label: ANSWER_LABELS.NA, tone: 'primary', icon: MinusIcon },
};
