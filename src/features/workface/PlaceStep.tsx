import type { ReactNode } from 'react';

import { useViewCapture } from '@/components/capture/use-view-capture';
import type { EquipmentDrawing } from '@/components/equipment/drawing/drawing-types';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { formatExactMetres } from '@/domain/format';
import { useServices } from '@/lib/services-context';
import { useCommand } from '@/lib/use-command';
import type { OpenedPhotoDraft } from '@/state/actions/photo-draft-actions';
import { useActions } from '@/state/hooks/use-app-store';

import { FlattenedPhoto } from './FlattenedPhoto';
import { OutlineEditor } from './OutlineEditor';
import { getInitialPose, snapPose, type OutlinePose } from './overlay-geometry';
import { PhotoCanvas } from './PhotoCanvas';
import { PoseControls } from './PoseControls';
import type { Reference } from './reference-input';
import { ReferenceMark } from './ReferenceMark';

interface PlaceStepProps {
  header: ReactNode;
  draft: OpenedPhotoDraft;
  drawing: EquipmentDrawing;
  reference: Reference;
  /** null until the user moves the outline. */
  editedPose: OutlinePose | null;
  onPoseChange: (pose: OutlinePose | null) => void;
  onRetake: () => void;
  onSaved: () => void;
}

export function PlaceStep({
  header,
  draft,
  drawing,
  reference,
  editedPose,
  onPoseChange,
  onRetake,
  onSaved,
}: PlaceStepProps): ReactNode {
  const { haptics, toast } = useServices();
  const { savePhoto } = useActions();
  const { captureContent, captureStages } = useViewCapture();

  const { job, method, target } = draft;
  const { photo, line, refLength_m, pxPerMetre } = reference;
  const scene = { photo, pxPerMetre, bounds: drawing.bounds };
  const pose = editedPose ? snapPose(editedPose, scene) : getInitialPose(line, scene);

  const saveCommand = useCommand(async () => {
    const image = await captureContent({
      width_px: photo.width_px,
      format: 'jpg',
      imageCount: 1,
      renderContent: (width) => (
        <FlattenedPhoto
          width={width}
          methodName={method.name}
          drawing={drawing}
          reference={reference}
          pose={pose}
        />
      ),
    });
    const placement = {
      refLength_m,
      pxPerMetre,
      overlayX: pose.x,
      overlayY: pose.y,
      overlayScale: pose.scale,
    };
    await savePhoto(target, { image, placement, height_m: job.height_m });
    haptics.playFeedback('success');
    toast.showToast('Photo saved with the job.');
    onSaved();
  });

  const footer = (
    <>
      <PoseControls
        scene={scene}
        pose={pose}
        onChange={onPoseChange}
        onReset={() => onPoseChange(null)}
      />
      <ErrorText message={saveCommand.errorMessage} />
      <DoubleTapGuard>
        <ButtonRow>
          <Button label="Retake" onPress={onRetake} />
          <Button
            variant="primary"
            label="Save"
            isPending={saveCommand.isPending}
            onPress={saveCommand.run}
          />
        </ButtonRow>
      </DoubleTapGuard>
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <PhotoCanvas photo={photo}>
        {(displayScale) => (
          <>
            <ReferenceMark
              photo={photo}
              line={line}
              displayScale={displayScale}
              label={formatExactMetres(refLength_m)}
            />
            <OutlineEditor
              drawing={drawing}
              scene={scene}
              pose={pose}
              displayScale={displayScale}
              onChange={onPoseChange}
            />
          </>
        )}
      </PhotoCanvas>
      {captureStages}
    </Screen>
  );
}
