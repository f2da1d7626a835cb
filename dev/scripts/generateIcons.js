// Draws the app icon, the adaptive icon and the splash image. Run with `node dev/scripts/generateIcons.js`.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { launchOptions } = require('../../e2e/support/browser');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../frontend/assets/images');
const BRAND_COLOR = '#22D3EE';
const PAGE_COLOR = '#0B0F19';

/** Returns a shield with a gabled roof and a cut-out check mark, about 100 * `scale` units high. */
function drawEmblem(scale) {
  return `
    <g transform="scale(${scale})" stroke-linecap="round" stroke-linejoin="round">
      <mask id="cutout" maskUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
        <rect x="-60" y="-60" width="120" height="120" fill="white" />
        <path d="M-14 8 L-4 18 L15 -3" fill="none" stroke="black" stroke-width="8.5" />
      </mask>
      <path d="M-43 -22 L0 -45 L43 -22" fill="none" stroke="${PAGE_COLOR}" stroke-width="10" />
      <path d="M0 -28 L31 -11.5 V8 C31 28 17 40 0 48 C-17 40 -31 28 -31 8 V-11.5 Z"
        fill="${PAGE_COLOR}" stroke="${PAGE_COLOR}" stroke-width="6" mask="url(#cutout)" />
    </g>`;
}

const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    shapes: `<rect x="-50" y="-50" width="100" height="100" fill="${BRAND_COLOR}" />${drawEmblem(0.64)}`,
  },
  // Android's launcher masks keep only the central 61% of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, shapes: drawEmblem(0.44) },
  {
    name: 'splash-icon',
    size: 640,
    shapes: `
      <rect x="-50" y="-50" width="100" height="100" rx="34" fill="${BRAND_COLOR}" opacity="0.16" />
      <rect x="-41" y="-41" width="82" height="82" rx="25" fill="${BRAND_COLOR}" />${drawEmblem(0.52)}`,
  },
];

async function generateIcons() {
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, shapes } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${shapes}</svg>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

generateIcons();
