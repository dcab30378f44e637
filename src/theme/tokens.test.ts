import { getFillColor, parseChannels, TINT_FILL_ALPHA } from './color';
import { BANNER_COLORS, PALETTES } from './tokens';

const SURFACE_TOKENS = ['page', 'inset', 'card', 'raised'];
const TEXT_TOKENS = ['primary', 'body', 'muted', 'faint', 'accent', 'go', 'check', 'danger'];
const TINTED_TOKENS = ['primary', 'muted', 'accent', 'go', 'check', 'danger'];

/** Text on a fill, which lies over the page or a card where it is translucent. */
const FILLED_CASES = [
  { usage: 'primary button', text: 'onAccent', fill: 'accentFill', alpha: 1 },
  { usage: 'disabled button', text: 'faint', fill: 'divider', alpha: 1 },
  { usage: 'selected segment', text: 'card', fill: 'primary', alpha: 1 },
  { usage: 'toast', text: 'primary', fill: 'border', alpha: 1 },
  { usage: 'Go bar', text: 'onAccent', fill: 'go', alpha: 1 },
  { usage: 'Check bar', text: 'body', fill: 'check', alpha: 0.3 },
  { usage: 'NotSuitable bar', text: 'faint', fill: 'danger', alpha: 0.1 },
  { usage: 'excluded bar', text: 'faint', fill: 'faint', alpha: 0.12 },
  { usage: 'active tab', text: 'accent', fill: 'accent', alpha: 0.15 },
  { usage: 'swipe to delete', text: 'danger', fill: 'danger', alpha: 0.15 },
  ...['primary', 'muted', 'accent'].map((text) => ({
    usage: 'selected row',
    text,
    fill: 'accent',
    alpha: 0.1,
  })),
  ...TINTED_TOKENS.flatMap((fill) => [
    { usage: 'pill', text: fill, fill, alpha: TINT_FILL_ALPHA },
    { usage: 'notice', text: 'primary', fill, alpha: TINT_FILL_ALPHA },
    { usage: 'notice', text: 'muted', fill, alpha: TINT_FILL_ALPHA },
  ]),
];

/** WCAG 2 relative luminance. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `layers` are [hexColor, alpha] pairs, painted over `background` in order. */
function calculateContrast(foreground, background, ...layers) {
  const backgroundChannels = layers.reduce(
    (channels, [hexColor, alpha]) =>
      parseChannels(hexColor).map((value, index) => value * alpha + channels[index] * (1 - alpha)),
    parseChannels(background),
  );
  const luminances = [parseChannels(foreground), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('calculates the WCAG reference ratios', () => {
  expect(calculateContrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(calculateContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['dark', 4.5],
  ['daylight', 7],
])('%s palette, with text at %d:1 or more', (themeName, minTextContrast) => {
  const palette = PALETTES[themeName];

  it.each(TEXT_TOKENS)('holds for %s text on every surface', (text) => {
    const contrasts = SURFACE_TOKENS.map((surface) =>
      calculateContrast(palette[text], palette[surface]),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minTextContrast);
  });

  it.each(FILLED_CASES)('holds for $text text on $fill ($usage)', ({ text, fill, alpha }) => {
    const contrasts = [palette.page, palette.card].map((surface) =>
      calculateContrast(palette[text], surface, [getFillColor(palette, fill), alpha]),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minTextContrast);
  });

  it.each(SURFACE_TOKENS)('gives inputBorder 3:1 or more on %s', (surface) => {
    expect(calculateContrast(palette.inputBorder, palette[surface])).toBeGreaterThanOrEqual(3);
  });
});

it.each(Object.entries(BANNER_COLORS))(
  'gives the %s banner the Daylight 7:1',
  (_, { text, fill }) => {
    expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(7);
  },
);
