import type { ReactNode, Ref } from 'react';
import {
  useFormState,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigation';
import { useCommand } from '@/lib/use-command';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Screen, type ScreenScrollView } from './Screen';
import { useDiscardGuard } from './use-discard-guard';

interface FormScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  header: ReactNode;
  scrollRef?: Ref<ScreenScrollView>;
  /** If it rejects, the screen stays open with the form's values and shows the error. */
  onSave: (output: Output) => Promise<unknown>;
  /** Defaults to navigating back. */
  onSaved?: () => void;
  onInvalid?: (errors: FieldErrors<Values>) => void;
  children: ReactNode;
}

/** A form with a docked Save button, which asks before unsaved changes are discarded. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  header,
  scrollRef,
  onSave,
  onSaved = navigateBack,
  onInvalid,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty);
  const saveCommand = useCommand(async (output: Output) => {
    await onSave(output);
    disableGuard();
    onSaved();
  });

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorText message={saveCommand.errorMessage} />
          <Button
            variant="primary"
            label="Save"
            onPress={form.handleSubmit((output) => saveCommand.run(output), onInvalid)}
          />
        </>
      }
    >
      <View className="gap-5 pt-1">{children}</View>
    </Screen>
  );
}
