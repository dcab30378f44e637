import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends InputProps, Pick<FieldProps, 'hint'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** The form holds the text as typed, on every keystroke, and parses it only to validate or save. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...inputProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
