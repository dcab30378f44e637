import { memo, type ReactNode } from 'react';

import { TASK_KINDS, type TaskKind } from '@/domain/catalogue-types';
import { TASK_LABELS } from '@/domain/labels';

import { Chip } from './ui/Chip';

interface TaskChipsProps {
  selectedTaskKind: TaskKind | null;
  onPress: (taskKind: TaskKind) => void;
}

export const TaskChips = memo(function TaskChips({
  selectedTaskKind,
  onPress,
}: TaskChipsProps): ReactNode {
  return TASK_KINDS.map((taskKind) => (
    <Chip
      key={taskKind}
      label={TASK_LABELS[taskKind]}
      isSelected={taskKind === selectedTaskKind}
      onPress={() => onPress(taskKind)}
    />
  ));
});
