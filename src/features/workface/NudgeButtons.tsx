import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ArrowDownIcon, ArrowLeftIcon, ArrowRightIcon, ArrowUpIcon } from '@/components/ui/icons';
import type { PhotoPoint } from '@/domain/photo-scale';

const DIRECTIONS = [
  { name: 'left', icon: ArrowLeftIcon, x: -1, y: 0 },
  { name: 'up', icon: ArrowUpIcon, x: 0, y: -1 },
  { name: 'down', icon: ArrowDownIcon, x: 0, y: 1 },
  { name: 'right', icon: ArrowRightIcon, x: 1, y: 0 },
];

interface NudgeButtonsProps {
  /** Completes the buttons' labels, as in "Move outline left". */
  subjectName: string;
  onNudge: (direction: PhotoPoint) => void;
}

export function NudgeButtons({ subjectName, onNudge }: NudgeButtonsProps): ReactNode {
  return DIRECTIONS.map(({ name, icon, x, y }) => (
    <IconButton
      key={name}
      icon={icon}
      label={`Move ${subjectName} ${name}`}
      onPress={() => onNudge({ x, y })}
    />
  ));
}
