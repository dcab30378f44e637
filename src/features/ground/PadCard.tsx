import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { QuantityField, QuantityInput } from '@/components/ui/QuantityInput';
import { Stepper } from '@/components/ui/Stepper';
import type { ParseResult } from '@/domain/number-input';
import { stepPad } from '@/domain/pad-choice';

interface PadCardProps {
  text: string;
  /** `text`, parsed. */
  pad: ParseResult<number>;
  recommendedPad_mm: number;
  onChangeText: (text: string) => void;
}

export function PadCard({ text, pad, recommendedPad_mm, onChangeText }: PadCardProps): ReactNode {
  const pad_mm = pad.ok ? pad.value : null;

  function setPad(nextPad_mm: number): void {
    onChangeText(String(nextPad_mm));
  }

  return (
    <Card className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-2">
        <QuantityField caption="Square pad" unit="mm">
          <QuantityInput label="Pad size in millimetres" value={text} onChangeText={onChangeText} />
        </QuantityField>
        <Stepper
          quantityName="pad size"
          onStep={(direction) =>
            setPad(pad_mm === null ? recommendedPad_mm : stepPad(pad_mm, direction))
          }
        />
      </View>
      <ErrorText message={pad.ok ? null : pad.message} />
      <View className="flex-row flex-wrap gap-2">
        <Chip label="No pad" isSelected={pad_mm === 0} onPress={() => setPad(0)} />
        <Chip
          label={`Recommended ${recommendedPad_mm}`}
          isSelected={pad_mm === recommendedPad_mm}
          onPress={() => setPad(recommendedPad_mm)}
        />
      </View>
    </Card>
  );
}
