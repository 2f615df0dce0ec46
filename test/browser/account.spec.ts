import { expect, test } from '@playwright/test';

import {
  createUser,
  getButton,
  openTab,
  setBillingFake,
  signIn,
} from './support/app';

test('an account goes from trial to Paywall, purchase, a second device and deletion', async ({
  page,
  browser,
}) => {
  const { email } = await createUser('sampleProvider');
  await signIn(page, email);
  await expect(page.getByText('14 days left in your trial')).toBeVisible();

  await setBillingFake(page, 'expired');
  await expect(
    page.getByText('Your trial or subscription has ended'),
  ).toBeVisible();
  await openTab(page, 'Protocols');
  await getButton(page, 'Purchase').click();
  await expect(
    page.getByRole('heading', { name: 'Protocols', exact: true }),
  ).toBeVisible();

  const secondDevice = await browser.newPage();
  await signIn(secondDevice, email);
  await openTab(secondDevice, 'Settings');
  await expect(secondDevice.getByText('You’re subscribed')).toBeVisible();

  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete').click();
  for (const device of [page, secondDevice]) {
    await expect(device.getByText('Account deleted')).toBeVisible();
    await expect
      .poll(() => device.evaluate(() => Object.keys(localStorage)))
      .toEqual(['formatVersion']);
  }
});
