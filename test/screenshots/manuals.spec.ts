import { expect, type Page, test } from '@playwright/test';

import { createUser, getButton, signIn } from '../browser/support/app';
import {
  buildSampleManual,
  chooseManual,
  openManuals,
  verifyOpenDraft,
} from '../browser/support/manuals';
import { captureScreenshots } from './capture';

const IMPORT_URL = /\/manual-imports\/[\w-]+$/;

async function replaceImportFields(page: Page, fields: object) {
  await page.route(IMPORT_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), ...fields },
    });
  });
}

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createUser('newAgencyAdmin')).email);
  await openManuals(page);
});

test('manual upload', async ({ page, context }) => {
  await captureScreenshots(page, 'manuals-empty');
  await chooseManual(page, Buffer.from('%PDF-1.7 truncated'));
  await expect(page.getByText(/is damaged/)).toBeVisible();
  await captureScreenshots(page, 'manuals-refused');

  await page.route(/fileName=/, () => {});
  await chooseManual(page, buildSampleManual());
  await captureScreenshots(page, 'manuals-uploading');
  await getButton(page, 'Cancel').click();
  await page.unroute(/fileName=/);

  await replaceImportFields(page, {
    status: 'processing',
    processedPageCount: 3,
  });
  await chooseManual(page, buildSampleManual());
  await expect(page.getByText('Reading page 4 of 6')).toBeVisible();
  await captureScreenshots(page, 'manuals-processing');
  await replaceImportFields(page, {
    status: 'failed',
    failureCode: 'processing_failed',
  });
  await expect(page.getByText(/couldn’t finish/)).toBeVisible();
  await captureScreenshots(page, 'manuals-failed');

  await getButton(page, 'Back').click();
  await expect(page.getByText('5 to review')).toBeVisible();
  await captureScreenshots(page, 'manuals-list');
  await context.setOffline(true);
  await captureScreenshots(page, 'manuals-offline');
});

test('manual review', async ({ page, context }) => {
  await chooseManual(page, buildSampleManual());
  await getButton(page, /^Spinal Motion/).click();
  await verifyOpenDraft(page);
  await expect(page.getByText(/blank or scanned/)).toBeVisible();
  await expect(page.getByText('Protocol verified')).toBeHidden();
  await captureScreenshots(page, 'manuals-review-no-text');
  await getButton(page, 'Back').click();
  await captureScreenshots(page, 'manuals-drafts');

  await getButton(page, /^Difficult Airway/).click();
  await captureScreenshots(page, 'manuals-review-flowchart');
  await getButton(page, 'Enlarge page 4').click();
  await captureScreenshots(page, 'original-pages');
  await getButton(page, 'Zoom in').click();
  await captureScreenshots(page, 'original-pages-zoomed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^CPAP/).click();
  await captureScreenshots(page, 'manuals-review');
  await getButton(page, 'More actions').click();
  await captureScreenshots(page, 'manuals-review-actions');
  await getButton(page, 'Change title or category').click();
  await captureScreenshots(page, 'manuals-review-retitle');
  await getButton(page, 'Close').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Split into two drafts').click();
  await captureScreenshots(page, 'manuals-review-split');

  await getButton(page, 'Enlarge page 2').click();
  await context.setOffline(true);
  await getButton(page, 'Next page').click();
  await captureScreenshots(page, 'original-pages-missing');
});
