import * as fc from 'fast-check';

import { formatSharedFileName } from './shared-file-name';

it.each([
  ['Unit 4 soffit', 'Report-Unit-4-soffit.pdf'],
  ['Café Łódź', 'Report-Café-Łódź.pdf'],
  ['Flat 2/3: "rear"', 'Report-Flat-2-3-rear.pdf'],
  ['../..\\roof.exe', 'Report-roof-exe.pdf'],
  ['???', 'Report.pdf'],
])('formats the label %p as %p', (siteLabel, expected) => {
  expect(formatSharedFileName(['Report', siteLabel], 'pdf')).toBe(expected);
});

it('stays within 255 bytes for a label of 60 four-byte letters', () => {
  const fileName = formatSharedFileName(['Report', '𠮷'.repeat(60), '7A2F-91CD'], 'pdf');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

it('contains no separator, reserved character or lone surrogate for any label', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (siteLabel) => {
      expect(formatSharedFileName(['Report', siteLabel], 'pdf')).toMatch(
        /^[^./\\:*?"<>|%#\s\p{C}]+\.pdf$/u,
      );
    }),
  );
});
