import {
  parseHeightInput,
  parsePadInput,
  parseReferenceLengthInput,
  stepHeight,
} from './measurement-input';

const VALID_HEIGHTS_M = Array.from({ length: 296 }, (_, index) => (index + 5) / 10);

function matchRejection(pattern) {
  return { ok: false, message: expect.stringMatching(pattern) };
}

describe('parseHeightInput', () => {
  it.each([
    '2.8',
    '2,8',
    ' 2.8 ',
    '2.8 m',
    '2.8M',
    '2.80',
    '02.8',
    '2,800',
    '2.8 metres',
    '2.8\u00A0m',
  ])('parses %p as 2.8', (text) => {
    expect(parseHeightInput(text)).toEqual({ ok: true, value: 2.8 });
  });

  it('accepts every multiple of 0.1 within 0.5..30', () => {
    expect(VALID_HEIGHTS_M.map((height_m) => parseHeightInput(height_m.toFixed(1)).value)).toEqual(
      VALID_HEIGHTS_M,
    );
  });

  it.each([
    ['2.85', /steps of 0\.1 m/],
    ['0.4', /0\.5 to 30 m/],
    ['30.1', /0\.5 to 30 m/],
    ['31', /0\.5 to 30 m/],
    ['-2.8', /0\.5 to 30 m/],
    ['2800', /0\.5 to 30 m/],
    ['1e1', /plain digits/],
    ['abc', /not a number/],
    ['', /Enter a figure/],
    ['9 ft', /in metres/],
    ['28 cm', /in metres/],
    ["9'", /metres/],
    ['9\'6"', /metres/],
    ['2 8', /not a number/],
    ['2m80', /not a number/],
    ['2-3', /not a number/],
    ['2½', /not a number/],
  ])('rejects %p with a message that matches %p', (text, pattern) => {
    expect(parseHeightInput(text)).toEqual(matchRejection(pattern));
  });
});

describe('stepHeight', () => {
  it('increments each height exactly, up to 30', () => {
    expect(VALID_HEIGHTS_M.map((height_m) => stepHeight(height_m, 1))).toEqual([
      ...VALID_HEIGHTS_M.slice(1),
      30,
    ]);
  });

  it('decrements each height exactly, down to 0.5', () => {
    expect(VALID_HEIGHTS_M.map((height_m) => stepHeight(height_m, -1))).toEqual([
      0.5,
      ...VALID_HEIGHTS_M.slice(0, -1),
    ]);
  });
});

describe('parsePadInput', () => {
  it.each([
    ['0', 0],
    ['100', 100],
    ['5000', 5000],
    ['1,200', 1200],
    ['1 200', 1200],
    ['1.200', 1200],
    ['600mm', 600],
    ['457', 457],
  ])('parses %p as %p', (text, value) => {
    expect(parsePadInput(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['99', /100 to 5,000 mm/],
    ['5001', /100 to 5,000 mm/],
    ['0.6', /100 to 5,000 mm/],
    ['1,20', /100 to 5,000 mm/],
    ['-600', /100 to 5,000 mm/],
    ['600.5', /whole millimetres/],
    ['120 cm', /in millimetres/],
    ['600x400', /not a number/],
    ['', /Enter a figure/],
  ])('rejects %p with a message that matches %p', (text, pattern) => {
    expect(parsePadInput(text)).toEqual(matchRejection(pattern));
  });
});

describe('parseReferenceLengthInput', () => {
  it.each([
    ['0.1', 0.1],
    ['20', 20],
    ['1,981', 1.981],
    ['.762 m', 0.762],
  ])('parses %p as %p', (text, value) => {
    expect(parseReferenceLengthInput(text)).toEqual({ ok: true, value });
  });

  it.each(['0', '0.09', '20.01', '1981'])('rejects %p with the valid range', (text) => {
    expect(parseReferenceLengthInput(text)).toEqual(matchRejection(/0\.1 to 20 m/));
  });
});
