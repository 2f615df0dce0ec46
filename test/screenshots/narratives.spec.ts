import { expect, type Page, test } from '@playwright/test';

import { getButton, openTab, signIn } from '../browser/support/app';
import { enterWeight, openDose } from '../browser/support/dosing';
import { captureScreenshots } from './capture';

const NOTES =
  'Mrs. Alder, 93 y/o, DOB 01/02/1934, fell at 41 Birch Rd. Daughter Ann states no LOC. Hx afib, takes Eliquis. Left hip pain 8/10. BP 148/86, HR 92, SpO2 96%, GCS 15. Fentanyl 25 mcg IV at 14:32, pain now 3/10. Transported to Mercy.';

async function startNotes(page: Page) {
  await signIn(page);
  await getButton(page, /^Narrative/).click();
  await page.getByLabel('Call notes').fill(NOTES);
}

test('notes, preview, narrative and drafts', async ({ page }) => {
  await signIn(page);
  await getButton(page, /^Narrative/).click();
  await captureScreenshots(page, 'narrative-empty');
  await getButton(page, 'Drafts').click();
  await captureScreenshots(page, 'narrative-drafts-empty');
  await getButton(page, 'New narrative').click();
  await page
    .getByLabel('Call notes')
    .fill('72M fell, denies pain, refused transport, signed');
  await captureScreenshots(page, 'narrative-notes');
  await getButton(page, 'Drafts').click();
  await getButton(page, 'New narrative').click();
  await page.getByLabel('Call notes').fill('93F fall');
  await getButton(page, 'Review before sending').click();
  await captureScreenshots(page, 'narrative-too-short');
  await page.getByLabel('Call notes').fill(NOTES);
  await getButton(page, 'Review before sending').click();
  await captureScreenshots(page, 'narrative-preview');
  await getButton(page, 'Send and write narrative').click();
  await expect(page.getByText(/Drafted by/)).toBeVisible();
  await captureScreenshots(page, 'narrative-result');
  await getButton(page, 'Drafts').click();
  await captureScreenshots(page, 'narrative-drafts');
  await getButton(page, /^Delete draft/)
    .first()
    .click();
  await captureScreenshots(page, 'narrative-drafts-delete');
});

test('a narrative that the check corrected', async ({ page }) => {
  await page.route('**/narrative', (route) =>
    route.fulfill({
      json: {
        narrative:
          'Subjective:\nMrs. [NAME_1], a [AGE_1]-year-old, fell at [ADDRESS_1] and reported left hip pain of 8/10.\n\nObjective:\nBP was 148/86, SpO2 96% and GCS 15.\n\nPlan:\nFentanyl 25 mcg IV was given at 14:32.',
        withheldSentences: [
          {
            text: 'Pupils were equal and reactive at 4 mm.',
            heading: 'Objective',
            unsupportedTerms: ['4', 'Pupils'],
          },
        ],
        omittedValues: ['takes Eliquis', 'HR 92'],
        modelName: 'sample-model',
      },
    }),
  );
  await startNotes(page);
  await getButton(page, 'Review before sending').click();
  await getButton(page, 'Send and write narrative').click();
  await expect(page.getByText(/Drafted by/)).toBeVisible();
  await captureScreenshots(page, 'narrative-corrected');
  await page.getByText('HR 92', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'narrative-held-back');
});

test('offline', async ({ page, context }) => {
  await startNotes(page);
  await context.setOffline(true);
  await getButton(page, 'Review before sending').click();
  await captureScreenshots(page, 'narrative-offline');
  await getButton(page, 'Send and write narrative').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshots(page, 'narrative-failed');
});

test('call log', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Dosing');
  await enterWeight(page, '14.5');
  await openDose(page, 'Epinephrine 0.1', 'Cardiac arrest');
  await getButton(page, 'Given').click();
  await expect(page.getByText('Given just now').last()).toBeVisible();
  await page.reload();
  await getButton(page, /^Narrative/).click();
  await getButton(page, 'Insert into notes').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'narrative-call-log');
  await getButton(page, 'Insert into notes').click();
  await expect(page.getByLabel('Call notes')).toHaveValue(
    /Epinephrine 0.145 mg/,
  );
  await getButton(page, 'All call logs').click();
  await captureScreenshots(page, 'narrative-call-logs');
});
