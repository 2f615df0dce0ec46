import { expect, test } from '@playwright/test';

import { createUser, getButton, signIn } from '../browser/support/app';
import { pickDate } from '../browser/support/dates';
import { getDateFromToday } from '../factories/shifts';
import { captureScreenshots } from './capture';

test('certifications and the CE log', async ({ page }) => {
  await signIn(page);
  await getButton(page, /^Certifications/).click();
  await captureScreenshots(page, 'certifications-list');
  await getButton(page, /^NREMT Paramedic/).click();
  await captureScreenshots(page, 'certifications-detail');
  await page.getByText('Hemorrhage control lab').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'certifications-log');
  await getButton(page, /^Hemorrhage control lab/).click();
  await captureScreenshots(page, 'certifications-course');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit certification').click();
  await captureScreenshots(page, 'certifications-edit');
  await page.getByText('Total required').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'certifications-requirements');
});

test('a first certification, from expired to renewed', async ({ page }) => {
  await signIn(page, (await createUser('sampleProvider')).email);
  await getButton(page, /^Certifications/).click();
  await captureScreenshots(page, 'certifications-empty');
  await getButton(page, 'Add certification').click();
  await getButton(page, 'Save').click();
  await captureScreenshots(page, 'certifications-add-errors');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Prehospital Trauma Life Support, Advanced Provider and Instructor');
  await page.getByRole('textbox', { name: 'CE hours required' }).fill('16');
  await pickDate(page, 'Expires', getDateFromToday(-12));
  await getButton(page, 'Save').click();
  await getButton(page, /^Prehospital Trauma/).click();
  await captureScreenshots(page, 'certifications-expired');

  await page.context().setOffline(true);
  await getButton(page, 'Log a course').click();
  await page.getByRole('textbox', { name: 'Course' }).fill('PHTLS refresher');
  await page.getByRole('textbox', { name: 'Hours' }).fill('16');
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a file').click();
  const buffer = await page.screenshot();
  await (
    await chooser
  ).setFiles({ name: 'Card.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Save').click();
  await getButton(page, /^PHTLS refresher/).click();
  await getButton(page, 'Open').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'certifications-attachment-offline');
  await getButton(page, 'Back').click();

  await getButton(page, 'Renew').click();
  await captureScreenshots(page, 'certifications-renew');
  await getButton(page, 'Start new cycle').click();
  await page.getByRole('checkbox', { name: /^Through/ }).click();
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 10_000 });
  await captureScreenshots(page, 'certifications-past-cycle');
});
