const { FONT_FAMILIES, PALETTES, RADII } = require('./src/theme/tokens');

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` selects the bold family: Android applies no fontWeight to a custom font.
  corePlugins: { fontWeight: false },
  theme: {
    // ThemeProvider sets each variable from the active palette.
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.dark, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    extend: {
      fontFamily: mapValues(FONT_FAMILIES, (family) => [family]),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      maxWidth: { column: '600px' },
    },
  },
};
