const {
  COLORS,
  FONT_FAMILIES,
  LETTER_SPACING_EM,
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
  RADII,
  TYPE_SCALE,
} = require('./src/theme/tokens');

function mapValues(source, transform) {
  return Object.fromEntries(
    Object.entries(source).map(([key, value]) => [key, transform(value, key)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{src,dev}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each weight is its own font file, so `font-bold` selects a family. A numeric weight would be synthesized on top.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(
        COLORS.light,
        (_, role) => `rgb(var(--color-${role}) / <alpha-value>)`,
      ),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TYPE_SCALE, ([size, lineHeight]) => [
      `${size}px`,
      {
        lineHeight: `${lineHeight}px`,
        letterSpacing: `${(size * LETTER_SPACING_EM).toFixed(2)}px`,
      },
    ]),
    borderRadius: {
      none: '0px',
      full: '9999px',
      ...mapValues(RADII, radius => `${radius}px`),
    },
    extend: {
      spacing: { touch: `${MIN_TOUCH_SIZE}px` },
      maxWidth: { column: `${MAX_COLUMN_WIDTH}px` },
    },
  },
};
