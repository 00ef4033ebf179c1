// Draws the app's icon, splash images and favicon into frontend/assets.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

import { PALETTES } from '../frontend/theme/palette.js';
import { launchOptions } from './support/chromium.js';

const { light, dark } = PALETTES;

const SHIELD =
  'M50 4c12 6 25 9.5 39 11v32c0 23-15 39-39 49C26 86 11 70 11 47V15c14-1.5 27-5 39-11z';

/** A shield with a percent sign cut out of it: two plates, and a fork for the stroke. */
const mark = (colour) => `
  <mask id="cut">
    <path d="${SHIELD}" fill="#fff" stroke="#fff" stroke-width="4" stroke-linejoin="round"/>
    <g fill="none" stroke="#000" stroke-linecap="round" transform="translate(50 48) rotate(36)">
      <circle cx="-21" cy="0" r="7.5" stroke-width="5"/>
      <circle cx="21" cy="0" r="7.5" stroke-width="5"/>
      <path d="M-6-31v12M0-31v12M6-31v12" stroke-width="3.2"/>
      <path d="M-6-19a6 7 0 0 0 12 0z" fill="#000" stroke-width="3.2" stroke-linejoin="round"/>
      <path d="M0-14v43" stroke-width="5.5"/>
    </g>
  </mask>
  <rect width="100" height="100" fill="${colour}" mask="url(#cut)"/>`;

// `share` is the mark's part of the width. Android masks all but the middle 61% of an
// adaptive icon, and all but the middle two thirds of a splash image.
const IMAGES = [
  { file: 'icon.png', size: 1024, share: 0.7, colour: light.band, ground: light.brand },
  { file: 'adaptive-icon.png', size: 1024, share: 0.5, colour: light.band },
  { file: 'splash.png', size: 1024, share: 0.6, colour: light.brand },
  { file: 'splash-dark.png', size: 1024, share: 0.6, colour: dark.brand },
  { file: 'favicon.png', size: 96, share: 0.86, colour: light.band, ground: light.brand },
];

const drawing = ({ share, colour, ground = 'none' }) => `
  <body style="margin:0">
    <svg viewBox="0 0 100 100" style="display:block">
      <rect width="100" height="100" fill="${ground}"/>
      <g transform="translate(50 50) scale(${share}) translate(-50 -50)">${mark(colour)}</g>
    </svg>
  </body>`;

const browser = await chromium.launch(launchOptions());
try {
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(drawing(image));
    const path = fileURLToPath(new URL(`../frontend/assets/${image.file}`, import.meta.url));
    await page.screenshot({ path, omitBackground: !image.ground });
    console.log(`Drew ${image.file}`);
  }
} finally {
  await browser.close();
}
