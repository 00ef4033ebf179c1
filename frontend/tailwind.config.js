const { spacing } = require('tailwindcss/defaultTheme');
const { PALETTES } = require('./theme/palette');

const colorRoles = Object.keys(PALETTES.light).map((role) => [role, `var(--color-${role})`]);

// Lengths are in points and only type is in rem, so larger text on the web behaves as on a phone.
const inPoints = (length) => (length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length);
const type = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

module.exports = {
  content: { relative: true, files: ['./{app,components,providers,theme}/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', scrim: '#00000099', ...Object.fromEntries(colorRoles) },
    spacing: Object.fromEntries(Object.entries(spacing).map(([k, v]) => [k, inPoints(v)])),
    fontSize: {
      xs: type(12, 16),
      sm: type(14, 19),
      base: type(16, 22),
      lg: type(18, 24),
      xl: type(20, 26),
      '2xl': type(24, 30),
    },
    extend: {
      fontFamily: { regular: ['Nunito_400Regular'], strong: ['Nunito_800ExtraBold'] },
      borderRadius: { panel: '16px' },
      maxWidth: { page: '640px' },
    },
  },
};
