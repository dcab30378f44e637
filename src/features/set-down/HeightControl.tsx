import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { QuantityField, QuantityInput } from '@/components/ui/QuantityInput';
import { Stepper } from '@/components/ui/Stepper';
import { formatDecimal } from '@/domain/format';
import { parseHeightInput } from '@/domain/measurement-input';
import { useAppState, useAppStore } from '@/state/hooks/use-app-store';

import { selectActiveRecord, selectRankedHeight } from './ranking-selectors';
import { useHeightEditor } from './use-height-editor';

interface TypedEntry {
  text: string;
  errorMessage: string | null;
  /** The height that is ranked while `text` stands: its value, or the saved one if it is invalid. */
  rankedHeight_m: number;
}

interface HeightInputProps extends Pick<TextInputProps, 'onChangeText' | 'onBlur' | 'readOnly'> {
  /** Shown instead of the ranked height. */
  typedText: string | undefined;
}

function HeightInput({ typedText, ...inputProps }: HeightInputProps): ReactNode {
  const height_m = useAppState(selectRankedHeight);
  return (
    <QuantityInput
      label="Working height in metres"
      value={typedText ?? formatDecimal(height_m, 1)}
      {...inputProps}
    />
  );
}

export function HeightControl({ isReadOnly }: { isReadOnly: boolean }): ReactNode {
  const appStore = useAppStore();
  const { previewHeight, commitHeight, commitStep } = useHeightEditor();
  const [entry, setEntry] = useState<TypedEntry | null>(null);
  // The rule or a stepper has moved the height since the text was typed.
  const isEntryOutdated = useAppState(
    (state) => entry !== null && entry.rankedHeight_m !== selectRankedHeight(state),
  );
  if (isEntryOutdated) setEntry(null);

  // Saves a typed height when the user taps a row or a tab without leaving the field.
  useFocusEffect(useCallback(() => commitHeight, [commitHeight]));

  function handleChangeText(text: string): void {
    const { job } = selectActiveRecord(appStore.state.getState());
    const parsed = parseHeightInput(text);
    previewHeight(parsed.ok ? parsed.value : null);
    setEntry(
      parsed.ok
        ? { text, errorMessage: null, rankedHeight_m: parsed.value }
        : { text, errorMessage: parsed.message, rankedHeight_m: job.height_m },
    );
  }

  function handleBlur(): void {
    commitHeight();
    setEntry(
      entry?.errorMessage ? { ...entry, text: formatDecimal(entry.rankedHeight_m, 1) } : null,
    );
  }

  return (
    <View className="gap-1 px-3.5 pt-3">
      <View className="flex-row items-center gap-2">
        <QuantityField caption="Working height" unit="m">
          <HeightInput
            typedText={entry?.text}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            readOnly={isReadOnly}
          />
        </QuantityField>
        {!isReadOnly && <Stepper quantityName="height" onStep={commitStep} />}
      </View>
      <ErrorText message={entry?.errorMessage} />
    </View>
  );
}
