const {
  COLORS,
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
  RADII,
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
  // The kit's Text sets these from its props.
  corePlugins: { fontFamily: false, fontSize: false, fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(
        COLORS.light,
        (_, role) => `rgb(var(--color-${role}) / <alpha-value>)`,
      ),
    },
    borderRadius: {
      none: '0px',
      ...mapValues(RADII, radius => `${radius}px`),
    },
    extend: {
      spacing: { touch: `${MIN_TOUCH_SIZE}px` },
      maxWidth: { column: `${MAX_COLUMN_WIDTH}px` },
    },
  },
};
