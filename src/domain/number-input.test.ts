import { parseQuantity, parseQuantityInRange } from './number-input';

describe('parseQuantity', () => {
  it.each([
    ['2.', 'm', 2],
    ['2,', 'm', 2],
    [',5', 'm', 0.5],
    ['1,5', 'm', 1.5],
    ['２．８', 'm', 2.8],
    ['3 mtrs', 'm', 3],
    ['2.8\n', 'm', 2.8],
    ['1,5', 'kg', 1.5],
    ['11.25', 'kg', 11.25],
    ['3,200 kg', 'kg', 3200],
    ['3\u202F200', 'kg', 3200],
    ['3200KGS', 'kg', 3200],
    ['16,805.5', 'kg', 16805.5],
    ['16.805,5', 'kg', 16805.5],
    ['0.500', 'kg', 0.5],
  ])('parses %j in %s as %p', (text, unit, value) => {
    expect(parseQuantity(text, unit)).toEqual({ ok: true, value });
  });

  it.each([
    ' ',
    '.',
    '-',
    'kg',
    '2..8',
    '2.8.1',
    '1,2,3',
    '32 00',
    '3.2 t',
    '500 lb',
    '0x10',
    '1E3',
    'Infinity',
    'NaN',
    '2O0',
  ])('rejects %p in kg', (text) => {
    expect(parseQuantity(text, 'kg').ok).toBe(false);
  });

  it('rejects a digit string that would overflow to Infinity', () => {
    expect(parseQuantity('9'.repeat(400), 'kg').ok).toBe(false);
  });

  it.each([
    ['300²', 'mm'],
    ['2²', 'm'],
  ])('rejects %p in %s rather than append the superscript as a digit', (text, unit) => {
    expect(parseQuantity(text, unit)).toMatchObject({ ok: false });
  });
});

describe('parseQuantityInRange', () => {
  const range = { min: 400, max: 25000 };

  it.each([
    ['400', 400],
    ['25,000', 25000],
  ])('accepts the limit %p', (text, value) => {
    expect(parseQuantityInRange(text, 'kg', range)).toEqual({ ok: true, value });
  });

  it.each(['3.2', '399', '25001'])('rejects %p with the expected range', (text) => {
    expect(parseQuantityInRange(text, 'kg', range)).toEqual({
      ok: false,
      message: expect.stringContaining('400 to 25,000 kg'),
    });
  });
});
