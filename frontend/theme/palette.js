// CommonJS, because Tailwind's config reads it as well as the app.

const light = {
  page: '#fefce8',
  panel: '#ffffff',
  band: '#d9f99d',
  brand: '#3f6212',
  'on-brand': '#ecfccb',
  ink: '#36401f',
  muted: '#57534e',
  line: '#65a30d',
  divider: '#e7e5e4',
  idle: '#78716c',
  error: '#b91c1c',
  bar: '#3f6212',
  'on-bar': '#d9f99d',
  'on-bar-active': '#ffffff',
  'shield-edge': '#44403c',
};

const dark = {
  page: '#27292a',
  panel: '#121312',
  band: '#36401f',
  brand: '#bef264',
  'on-brand': '#1a2e05',
  ink: '#ecfccb',
  muted: '#b5afab',
  line: '#65a30d',
  divider: '#3a3d3a',
  idle: '#8c8580',
  error: '#fca5a5',
  bar: '#36401f',
  'on-bar': '#d9f99d',
  'on-bar-active': '#ffffff',
  'shield-edge': '#d6d3d1',
};

const SHIELD_COLORS = {
  gold: { fill: '#d4a017', text: '#2b2100' },
  green: { fill: '#047857', text: '#ffffff' },
  yellow: { fill: '#fde047', text: '#2b2100' },
  red: { fill: '#b91c1c', text: '#ffffff' },
};

const PALETTES = { light, dark };

// Plain names only, or Node finds nothing here for an `import` to take.
module.exports = { PALETTES, SHIELD_COLORS };
