import { parseReferenceLengthInput } from '@/domain/measurement-input';
import type { ParseResult } from '@/domain/number-input';
import { calculatePxPerMetre, isReferenceTooShort, type ReferenceLine } from '@/domain/photo-scale';
import type { StoredImage } from '@/domain/record-types';

import { getInitialLine } from './overlay-geometry';

/** The Scale step's values, as entered. */
export interface ReferenceInput {
  photo: StoredImage;
  line: ReferenceLine;
  lengthText: string;
}

export interface Reference {
  photo: StoredImage;
  line: ReferenceLine;
  refLength_m: number;
  pxPerMetre: number;
}

export function createReferenceInput(photo: StoredImage): ReferenceInput {
  return { photo, line: getInitialLine(photo), lengthText: '' };
}

export function parseReference({
  photo,
  line,
  lengthText,
}: ReferenceInput): ParseResult<Reference> {
  if (isReferenceTooShort(line, photo)) {
    return {
      ok: false,
      message: 'The line is too short to give a reliable scale. Draw it over something longer.',
    };
  }
  const length = parseReferenceLengthInput(lengthText);
  if (!length.ok) return length;
  const refLength_m = length.value;
  return {
    ok: true,
    value: { photo, line, refLength_m, pxPerMetre: calculatePxPerMetre(line, refLength_m) },
  };
}
