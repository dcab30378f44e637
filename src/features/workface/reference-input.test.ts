import { createReferenceInput, parseReference } from './reference-input';

const PHOTO = { fileName: 'source.jpg', width_px: 1500, height_px: 2000 };

function parseLength(lengthText: string, end = { x: 240, y: 320 }) {
  return parseReference({ photo: PHOTO, line: { start: { x: 0, y: 0 }, end }, lengthText });
}

it('assumes no length for a new photo', () => {
  expect(parseReference(createReferenceInput(PHOTO)).ok).toBe(false);
});

it.each([
  ['2.0', 2, 200],
  ['1,6', 1.6, 250],
  [' 2 m ', 2, 200],
  ['0.1', 0.1, 4000],
  ['20', 20, 20],
])(
  'reads %p as %p m, and a diagonal of 400 px as %p px/m',
  (lengthText, refLength_m, pxPerMetre) => {
    expect(parseLength(lengthText)).toMatchObject({ ok: true, value: { refLength_m, pxPerMetre } });
  },
);

it.each([
  ['0.09', 'Too low. Enter 0.1 to 20 m.'],
  ['0', 'Too low'],
  ['-2', 'Too low'],
  ['20.01', 'Too high. Enter 0.1 to 20 m.'],
  ['door', 'not a number'],
  ['6 ft', 'Enter it in metres'],
])('refuses %p with %p', (lengthText, reason) => {
  expect(parseLength(lengthText)).toEqual({ ok: false, message: expect.stringContaining(reason) });
});

it.each([0, 199])('refuses a line of %p px in a photo of 2,000 px', (x) => {
  expect(parseLength('2', { x, y: 0 })).toEqual({
    ok: false,
    message: expect.stringContaining('too short'),
  });
});
