/** Draws the icon and splash images in src/assets from the logo's paths. */
import { chromium } from '@playwright/test';

import { LOGO_PATHS } from '../src/constants/logo';
import { darkPalette } from '../src/constants/palettes';
import { findChromium } from '../test/browser/support/chromium';

const [startColor, endColor] = darkPalette.accentGradient;
const GRADIENT = `background:linear-gradient(135deg,${startColor},${endColor})`;

const IMAGES = [
  { name: 'icon', size: 1024, margin: 0, style: GRADIENT },
  {
    name: 'splash',
    size: 512,
    margin: 0,
    style: `${GRADIENT};border-radius:27%`,
  },
  // Android crops the outer third of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, margin: 14, style: '' },
  { name: 'notification-icon', size: 96, margin: -6, style: 'color:white' },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, margin, style } of IMAGES) {
    const viewBox = [-margin, -margin, 48 + 2 * margin, 48 + 2 * margin].join(
      ' ',
    );
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="${viewBox}" style="color:${darkPalette.onAccent};${style}">
        <path d="${LOGO_PATHS.join('')}" fill="none" stroke="currentColor" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ path: `src/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
