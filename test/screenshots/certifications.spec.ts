import { expect, test } from '@playwright/test';

import { createUser, getButton, signIn } from '../browser/support/app';
import { pickDate } from '../browser/support/dates';
import { getDateFromToday } from '../factories/shifts';
import { capture } from './capture';

test('certifications and the CE log', async ({ page }) => {
  await signIn(page);
  await getButton(page, /^Certifications/).click();
  await capture(page, 'certifications-list');
  await getButton(page, /^NREMT Paramedic/).click();
  await capture(page, 'certifications-detail');
  await page.getByText('Hemorrhage control lab').scrollIntoViewIfNeeded();
  await capture(page, 'certifications-log');
  await getButton(page, /^Hemorrhage control lab/).click();
  await capture(page, 'certifications-course');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit certification').click();
  await capture(page, 'certifications-edit');
  await page.getByText('Total required').scrollIntoViewIfNeeded();
  await capture(page, 'certifications-requirements');
});

test('a first certification, from expired to renewed', async ({ page }) => {
  await signIn(page, (await createUser('sampleProvider')).email);
  await getButton(page, /^Certifications/).click();
  await capture(page, 'certifications-empty');
  await getButton(page, 'Add certification').click();
  await getButton(page, 'Save').click();
  await capture(page, 'certifications-add-errors');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Prehospital Trauma Life Support, Advanced Provider and Instructor');
  await page.getByRole('textbox', { name: 'CE hours required' }).fill('16');
  await pickDate(page, 'Expires', getDateFromToday(-12));
  await getButton(page, 'Save').click();
  await getButton(page, /^Prehospital Trauma/).click();
  await capture(page, 'certifications-expired');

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
  await capture(page, 'certifications-attachment-offline');
  await getButton(page, 'Back').click();

  await getButton(page, 'Renew').click();
  await capture(page, 'certifications-renew');
  await getButton(page, 'Start new cycle').click();
  await page.getByRole('checkbox', { name: /^Through/ }).click();
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 10_000 });
  await capture(page, 'certifications-past-cycle');
});
