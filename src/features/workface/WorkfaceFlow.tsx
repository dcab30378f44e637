import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { buildEquipmentDrawing } from '@/components/equipment/drawing/build-equipment-drawing';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { formatMetres, joinParts } from '@/domain/format';
import { applyHeightLimit } from '@/domain/geometry';
import type { StoredImage } from '@/domain/record-types';
import { navigateBack } from '@/lib/navigation';
import { useErrorToast } from '@/lib/use-error-toast';
import type { OpenedPhotoDraft } from '@/state/actions/photo-draft-actions';
import { useActions } from '@/state/hooks/use-app-store';

import type { OutlinePose } from './overlay-geometry';
import { PhotoStep } from './PhotoStep';
import { PlaceStep } from './PlaceStep';
import { createReferenceInput, parseReference } from './reference-input';
import { ScaleStep } from './ScaleStep';

type Step = 'Photo' | 'Scale' | 'Place';

/** Holds what the three steps share, so that the user can move between them freely. */
export function WorkfaceFlow({ draft }: { draft: OpenedPhotoDraft }): ReactNode {
  const { discardPhotoDraft } = useActions();
  const showError = useErrorToast();
  const [step, setStep] = useState<Step>(draft.source ? 'Scale' : 'Photo');
  const [input, setInput] = useState(draft.source && createReferenceInput(draft.source));
  const [pose, setPose] = useState<OutlinePose | null>(null);
  const disableGuard = useDiscardGuard(input !== null, () => discardPhotoDraft().catch(showError));
  const reference = input && parseReference(input);
  const { job, method } = draft;
  const drawing = useMemo(
    () => buildEquipmentDrawing(applyHeightLimit(method, job.isIndoors), job.height_m),
    [job, method],
  );

  function handlePhoto(source: StoredImage): void {
    setInput(createReferenceInput(source));
    setPose(null);
    setStep('Scale');
  }

  function handleSaved(): void {
    disableGuard();
    navigateBack();
  }

  const header = (
    <View className="pb-3">
      <ScreenHeader
        exit="back"
        title="Fit photo"
        subtitle={joinParts([
          `${method.name} at ${formatMetres(drawing.workingHeight_m)}`,
          drawing.workingHeight_m !== job.height_m && `the job is at ${formatMetres(job.height_m)}`,
        ])}
      />
      <SegmentedControl<Step>
        label="Step"
        value={step}
        onChange={setStep}
        segments={[
          { value: 'Photo', label: '1 Photo' },
          { value: 'Scale', label: '2 Scale', isDisabled: input === null },
          { value: 'Place', label: '3 Place', isDisabled: !reference?.ok },
        ]}
      />
    </View>
  );

  if (step === 'Photo' || input === null) {
    return <PhotoStep header={header} target={draft.target} onPhoto={handlePhoto} />;
  }
  if (step === 'Scale' || !reference?.ok) {
    return (
      <ScaleStep
        header={header}
        input={input}
        onChange={setInput}
        onNext={() => setStep('Place')}
      />
    );
  }
  return (
    <PlaceStep
      header={header}
      draft={draft}
      drawing={drawing}
      reference={reference.value}
      editedPose={pose}
      onPoseChange={setPose}
      onRetake={() => setStep('Photo')}
      onSaved={handleSaved}
    />
  );
}
