import {
  MAX_NOTE_LENGTH,
  normaliseText,
  parseOptionalText,
  parseSiteLabelInput,
} from './text-input';

describe('normaliseText', () => {
  it.each([
    ['collapses whitespace', '  Unit\t4\r\n soffit ', 'Unit 4 soffit'],
    ['composes accents', 'Cafe\u0301', 'Caf\u00E9'],
    ['removes direction marks', '\u202AUnit 4\u202C', 'Unit 4'],
    ['replaces NUL', 'Unit\u00004', 'Unit 4'],
    ['keeps markup', "<b>O'Neill & Sons</b>", "<b>O'Neill & Sons</b>"],
    ['keeps the joiner of an emoji sequence', '👷\u200D♀', '👷\u200D♀'],
  ])('%s', (_name, text, expected) => {
    expect(normaliseText(text)).toBe(expected);
  });
});

describe('parseSiteLabelInput', () => {
  it.each([
    ['1 character', 'A'],
    ['60 characters', 'A'.repeat(60)],
    ['60 surrogate pairs', '🏠'.repeat(60)],
  ])('accepts %s between spaces', (_name, value) => {
    expect(parseSiteLabelInput(` ${value} `)).toEqual({ ok: true, value });
  });

  it.each([
    ['an empty label', ''],
    ['spaces', '   '],
    ['a no-break space', '\u00A0'],
    ['a zero-width space', '\u200B'],
  ])('rejects %s as missing', (_name, text) => {
    expect(parseSiteLabelInput(text)).toEqual({
      ok: false,
      message: expect.stringContaining('required'),
    });
  });

  it('rejects 61 characters with the limit', () => {
    expect(parseSiteLabelInput('A'.repeat(61))).toEqual({
      ok: false,
      message: expect.stringContaining('60 characters'),
    });
  });
});

describe('parseOptionalText', () => {
  it.each([
    [true, 0],
    [true, 200],
    [false, 201],
  ])('returns ok %p for a note of %p characters', (expected, length) => {
    expect(parseOptionalText('a'.repeat(length), MAX_NOTE_LENGTH).ok).toBe(expected);
  });
});
