import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OpenSettingsButton } from '@/components/OpenSettingsButton';
import { Button } from '@/components/ui/Button';
import type { IconComponent } from '@/components/ui/Icon';
import {
  ChecklistIcon,
  DocumentIcon,
  ExportIcon,
  LockIcon,
  PhotoIcon,
  ShareIcon,
} from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { TileButton } from '@/components/ui/TileButton';
import { TouchBlocker } from '@/components/ui/TouchBlocker';
import type { JobRecord, Timestamp } from '@/domain/record-types';
import { getTagState } from '@/domain/tag';

import { useTagCommands, type TagCommandName } from './use-tag-commands';

const BUTTONS: Record<TagCommandName, { label: string; icon: IconComponent }> = {
  finalise: { label: 'Finalise', icon: LockIcon },
  exportCard: { label: 'Export to Photos', icon: ExportIcon },
  shareCard: { label: 'Share', icon: ShareIcon },
  shareReport: { label: 'PDF report', icon: DocumentIcon },
  reinspect: { label: 'Re-inspect', icon: ChecklistIcon },
};

interface TagFooterProps {
  record: JobRecord;
  hasSuccessor: boolean;
  now: Timestamp;
}

/** The main command, then the others. */
function listCommandNames({
  record: { tag },
  hasSuccessor,
  now,
}: TagFooterProps): [TagCommandName, ...TagCommandName[]] {
  if (tag === null) return ['finalise', 'exportCard', 'shareCard', 'shareReport'];
  if (hasSuccessor) return ['exportCard', 'shareCard', 'shareReport'];
  return getTagState(tag, now) === 'InDate'
    ? ['exportCard', 'reinspect', 'shareCard', 'shareReport']
    : ['reinspect', 'exportCard', 'shareCard', 'shareReport'];
}

/** The actions of a Ready or Tagged job. */
export function TagFooter(props: TagFooterProps): ReactNode {
  const { runCommand, pendingName, isPhotosAccessDenied, captureStages } = useTagCommands(
    props.record,
  );
  const [mainName, ...otherNames] = listCommandNames(props);
  return (
    <TouchBlocker isBlocked={pendingName !== null}>
      {isPhotosAccessDenied && (
        <Notice
          tone="accent"
          icon={PhotoIcon}
          title="Allow Photos access in Settings"
          message="The tag has not been exported."
        >
          <OpenSettingsButton />
        </Notice>
      )}
      <View className="flex-row gap-2">
        {otherNames.map((name) => (
          <TileButton
            key={name}
            {...BUTTONS[name]}
            isPending={name === pendingName}
            onPress={() => runCommand(name)}
          />
        ))}
      </View>
      <Button
        variant="primary"
        {...BUTTONS[mainName]}
        isPending={mainName === pendingName}
        onPress={() => runCommand(mainName)}
      />
      {captureStages}
    </TouchBlocker>
  );
}
