import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MinusIcon, PlusIcon, UndoIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { formatMetres } from '@/domain/format';

import { NudgeButtons } from './NudgeButtons';
import {
  formatPoseScale,
  isOutlineLargerThanPhoto,
  nudgePoint,
  type OutlinePose,
  type OverlayScene,
} from './overlay-geometry';

const SCALE_STEP = 0.02;

interface PoseControlsProps {
  scene: OverlayScene;
  pose: OutlinePose;
  onChange: (pose: OutlinePose) => void;
  onReset: () => void;
}

/** The outline's size, and buttons for everything that dragging and pinching do. */
export function PoseControls({ scene, pose, onChange, onReset }: PoseControlsProps): ReactNode {
  const { left_m, right_m, top_m } = scene.bounds;
  const isTooLarge = isOutlineLargerThanPhoto(pose, scene);
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label">
            {formatMetres(right_m - left_m)} long, {formatMetres(top_m)} high
          </Text>
          <Text variant="small" tone={isTooLarge ? 'accent' : 'muted'}>
            {isTooLarge
              ? 'Larger than the photo. Drag to see the rest, or step back.'
              : 'Drag to place. Pinch up to 10%.'}
          </Text>
        </View>
        <Text variant="mono">{formatPoseScale(pose)}</Text>
        <IconButton icon={UndoIcon} label="Reset outline" onPress={onReset} />
      </View>
      <View className="flex-row justify-between">
        <NudgeButtons
          subjectName="outline"
          onNudge={(direction) =>
            onChange({ ...pose, ...nudgePoint(pose, direction, scene.photo) })
          }
        />
        <IconButton
          icon={MinusIcon}
          label="Shrink outline"
          onPress={() => onChange({ ...pose, scale: pose.scale - SCALE_STEP })}
        />
        <IconButton
          icon={PlusIcon}
          label="Enlarge outline"
          onPress={() => onChange({ ...pose, scale: pose.scale + SCALE_STEP })}
        />
      </View>
    </>
  );
}
