import {
  formatCount,
  formatDecimal,
  formatExactMetres,
  formatFinding,
  formatMass,
  formatMetres,
  formatNumber,
  formatPad,
  formatPressure,
  formatUtilisation,
  joinParts,
} from './format';

describe.each([
  [
    'formatNumber',
    formatNumber,
    [
      [999, '999'],
      [17430, '17,430'],
      [1234.567, '1,234.57'],
    ],
  ],
  [
    'formatMetres',
    formatMetres,
    [
      [1, '1.0 m'],
      [1.15, '1.2 m'],
      [1.525, '1.5 m'],
    ],
  ],
  [
    'formatExactMetres',
    formatExactMetres,
    [
      [10, '10.0 m'],
      [7.79, '7.79 m'],
      [7.795, '7.795 m'],
    ],
  ],
  [
    'formatMass',
    formatMass,
    [
      [16805, '16,805 kg'],
      [11.5, '11.5 kg'],
    ],
  ],
  [
    'formatPressure',
    formatPressure,
    [
      [30, '30.0 t/m²'],
      [7.125, '7.1 t/m²'],
    ],
  ],
  [
    'formatUtilisation',
    formatUtilisation,
    [
      [100.04, '101%'],
      [100, '100%'],
      [80.00000000000001, '80%'],
      [80.001, '81%'],
      [0.2, '1%'],
      [6016.5, '6,017%'],
    ],
  ],
  [
    'formatPad',
    formatPad,
    [
      [0, 'no pads'],
      [800, '800 mm pads'],
    ],
  ],
])('%s', (_name, formatValue, cases) => {
  it.each(cases)('formats %p as %p', (value, expected) => {
    expect(formatValue(value)).toBe(expected);
  });
});

describe('formatDecimal', () => {
  it('keeps trailing zeros', () => {
    expect(formatDecimal(0.7, 2)).toBe('0.70');
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 jobs'],
    [1, '1 job'],
    [5000, '5,000 jobs'],
  ])('formats %p as %p', (count, expected) => {
    expect(formatCount(count, 'job')).toBe(expected);
  });
});

describe('formatFinding', () => {
  it.each([
    ['Fit them.', 'Outriggers required. Fit them.'],
    ['', 'Outriggers required.'],
  ])('formats a reason with advice %p as sentences', (advice, expected) => {
    expect(formatFinding({ reason: 'outriggers required', advice })).toBe(expected);
  });
});

describe('joinParts', () => {
  it('omits empty parts', () => {
    expect(joinParts(['2.8 m', '', null, false, undefined, 'Light'])).toBe('2.8 m · Light');
  });
});
