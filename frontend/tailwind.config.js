const { spacing } = require('tailwindcss/defaultTheme');
const { PALETTES } = require('./theme/palette');
const { TYPE_SCALE } = require('./theme/typeScale');

const colorRoles = Object.keys(PALETTES.light).map((role) => [role, `var(--color-${role})`]);

// Lengths are in points and only type is in rem, so larger text on the web behaves as on a phone.
const inPoints = (length) => (length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length);
const inRem = (sizes) => sizes.map((points) => `${points / 16}rem`);
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

module.exports = {
  content: { relative: true, files: ['./{app,components,providers,theme}/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: '#00000099',
      // Tailwind's base styles paint placeholders in this one.
      gray: { 400: 'var(--color-muted)' },
      ...Object.fromEntries(colorRoles),
    },
    spacing: mapValues(spacing, inPoints),
    fontSize: mapValues(TYPE_SCALE, inRem),
    extend: {
      fontFamily: { regular: ['Nunito_400Regular'], strong: ['Nunito_800ExtraBold'] },
      borderRadius: { panel: '16px' },
      maxWidth: { page: '640px' },
    },
  },
};
