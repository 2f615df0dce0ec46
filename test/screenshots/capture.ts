import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const TRANSITION_MS = 400;

/** Saves the current screen in both themes at both sizes, under `screenshots/`. */
export async function captureScreenshots(
  page: Page,
  name: string,
): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: `screenshots/${name}.${viewport.width}.${colorScheme}.png`,
        style: '[aria-label="Billing fake"] { display: none }',
      });
    }
  }
}
