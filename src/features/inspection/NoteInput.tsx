import type { ReactNode } from 'react';

import { Input, type InputProps } from '@/components/ui/Input';
import { MAX_NOTE_LENGTH } from '@/domain/text-input';

export function NoteInput(inputProps: InputProps & { value: string }): ReactNode {
  return (
    <Input
      multiline
      maxLength={MAX_NOTE_LENGTH}
      suffix={`${inputProps.value.length}/${MAX_NOTE_LENGTH}`}
      {...inputProps}
    />
  );
}
