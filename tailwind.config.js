const { colors, opacities, radii, sizes, SPACING_UNIT } = require('./src/constants/design-tokens');

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48];

/** Converts `{ surfaceRaised: value }` to `{ 'surface-raised': formatValue(value) }`. */
function createScale(tokens, formatValue = String) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      formatValue(value),
    ]),
  );
}

// Lengths are pixels because NativeWind's rem is 14 on a phone and 16 in a browser.
const formatPixels = (value) => `${value}px`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: createScale(colors),
    borderRadius: createScale(radii, formatPixels),
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, formatPixels(step * SPACING_UNIT)])),
      ...createScale(sizes, formatPixels),
    },
    maxWidth: ({ theme }) => ({ full: '100%', ...theme('spacing') }),
    extend: { opacity: createScale(opacities) },
  },
};
