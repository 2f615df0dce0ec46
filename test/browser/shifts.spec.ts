import { expect, test } from '@playwright/test';

import { createUser, getButton, signIn } from './support/app';

test('a year of shifts at a second job reaches a second device', async ({
  page,
  browser,
}) => {
  const { email } = await createUser('sampleProvider');
  await signIn(page, email);
  await getButton(page, /^Shifts/).click();
  await getButton(page, 'Pay settings').click();
  await getButton(page, 'Add another job').click();
  await page.getByRole('textbox', { name: 'Job name' }).fill('Ridgeline Fire');
  await page.getByRole('textbox', { name: 'Usual pay rate' }).fill('28,5');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Job name' })).toHaveValue(
    'Main job',
  );
  await getButton(page, 'Save').click();
  await getButton(page, 'Fill a rotation').click();
  await page.getByRole('checkbox', { name: 'Ridgeline Fire' }).click();
  await getButton(page, 'Add 122 shifts').click();

  const secondPage = await browser.newPage();
  await signIn(secondPage, email);
  await getButton(secondPage, /^Shifts/).click();
  await getButton(secondPage, 'Fill a rotation').click();
  await secondPage.getByRole('checkbox', { name: 'Ridgeline Fire' }).click();

  await expect(
    secondPage.getByText('122 shifts are already on your calendar'),
  ).toBeVisible({ timeout: 60_000 });
});
