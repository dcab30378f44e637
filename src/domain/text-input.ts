import type { ParseResult } from './number-input';

export const MAX_LABEL_LENGTH = 60;
export const MAX_EQUIPMENT_ID_LENGTH = 30;
export const MAX_ADDRESS_LENGTH = 120;
export const MAX_NOTE_LENGTH = 200;

/** Zero-width space, direction marks and word joiner, which pasted text can carry. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001F\u007F]+/g;

/** One line, with single spaces, composed accents and no invisible characters. */
export function normaliseText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();
}

export function parseOptionalText(text: string, maxLength: number): ParseResult<string> {
  const value = normaliseText(text);
  const characterCount = [...value].length;
  return characterCount > maxLength
    ? { ok: false, message: `Keep it to ${maxLength} characters. This has ${characterCount}.` }
    : { ok: true, value };
}

export function parseSiteLabelInput(text: string): ParseResult<string> {
  return normaliseText(text) === ''
    ? { ok: false, message: 'A site label is required.' }
    : parseOptionalText(text, MAX_LABEL_LENGTH);
}
