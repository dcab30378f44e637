import * as z from 'zod';

import type { ParseResult } from '@/domain/number-input';
import { parseOptionalText } from '@/domain/text-input';

/** The schema of a text field whose value and error message come from a domain parser. */
export function createFieldSchema<T>(
  parseText: (text: string) => ParseResult<T>,
): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const parsed = parseText(text);
    if (parsed.ok) return parsed.value;
    context.addIssue(parsed.message);
    return z.NEVER;
  });
}

export function createOptionalTextSchema(maxLength: number): z.ZodType<string, string> {
  return createFieldSchema((text) => parseOptionalText(text, maxLength));
}
