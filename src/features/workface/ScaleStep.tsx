import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FooterNote } from '@/components/ui/FooterNote';
import { IconButton } from '@/components/ui/IconButton';
import { SwapIcon } from '@/components/ui/icons';
import { Input } from '@/components/ui/Input';
import { Screen } from '@/components/ui/Screen';
import type { PhotoPoint, ReferenceLine } from '@/domain/photo-scale';

import { NudgeButtons } from './NudgeButtons';
import { clampToPhoto, nudgePoint } from './overlay-geometry';
import { PhotoCanvas } from './PhotoCanvas';
import { parseReference, type ReferenceInput } from './reference-input';
import { ReferenceEditor } from './ReferenceEditor';

interface ScaleStepProps {
  header: ReactNode;
  input: ReferenceInput;
  onChange: (input: ReferenceInput) => void;
  /** Called only when `input` is valid. */
  onNext: () => void;
}

export function ScaleStep({ header, input, onChange, onNext }: ScaleStepProps): ReactNode {
  const { photo, line } = input;
  const [activeEnd, setActiveEnd] = useState<keyof ReferenceLine>('start');
  const [hasPressedNext, setHasPressedNext] = useState(false);
  const reference = parseReference(input);
  const errorMessage = hasPressedNext && !reference.ok ? reference.message : null;

  function changeLine(nextLine: ReferenceLine, movedEnd: keyof ReferenceLine): void {
    setActiveEnd(movedEnd);
    onChange({ ...input, line: nextLine });
  }

  function nudgeActiveEnd(direction: PhotoPoint): void {
    const point = clampToPhoto(nudgePoint(line[activeEnd], direction, photo), photo);
    changeLine({ ...line, [activeEnd]: point }, activeEnd);
  }

  const footer = (
    <>
      <FooterNote>
        Draw the line over something of known size, level with where the equipment will stand.
      </FooterNote>
      <View className="flex-row justify-center gap-2">
        <IconButton
          icon={SwapIcon}
          label="Switch to the other end of the line"
          onPress={() => setActiveEnd(activeEnd === 'start' ? 'end' : 'start')}
        />
        <NudgeButtons subjectName={`line ${activeEnd}`} onNudge={nudgeActiveEnd} />
      </View>
      <ErrorText message={errorMessage} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            label="Reference length"
            placeholder="Its real length"
            suffix="m"
            inputMode="decimal"
            isInvalid={errorMessage !== null}
            value={input.lengthText}
            onChangeText={(lengthText) => onChange({ ...input, lengthText })}
          />
        </View>
        <Button
          variant="primary"
          label="Next"
          onPress={reference.ok ? onNext : () => setHasPressedNext(true)}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <PhotoCanvas photo={photo}>
        {(displayScale) => (
          <ReferenceEditor
            photo={photo}
            line={line}
            activeEnd={activeEnd}
            displayScale={displayScale}
            onChange={changeLine}
          />
        )}
      </PhotoCanvas>
    </Screen>
  );
}
