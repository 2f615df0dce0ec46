import { expect, test } from '@playwright/test';

import {
  createUser,
  getButton,
  openTab,
  SAMPLE_ADMIN,
  setBillingFake,
  signIn,
} from '../browser/support/app';
import { captureScreenshots } from './capture';

test('Settings', async ({ page, context }) => {
  await signIn(page);
  await openTab(page, 'Settings');
  await captureScreenshots(page, 'settings');
  await getButton(page, 'Delete account').click();
  await captureScreenshots(page, 'settings-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Change password').click();
  await captureScreenshots(page, 'settings-password');
  await getButton(page, 'Back').click();
  await getButton(page, /^Sync status/).click();
  await captureScreenshots(page, 'settings-sync');
  await context.setOffline(true);
  await getButton(page, 'Sync now').click();
  await captureScreenshots(page, 'settings-sync-offline');
});

test('Paywall', async ({ page }) => {
  await signIn(page, (await createUser('sampleProvider')).email);
  await getButton(page, /left in your trial/).click();
  await captureScreenshots(page, 'paywall-trial');
  await getButton(page, 'Back').click();
  await setBillingFake(page, 'expired');
  await expect(getButton(page, /has ended/)).toBeVisible();
  await captureScreenshots(page, 'home-locked');
  await openTab(page, 'Dosing');
  await captureScreenshots(page, 'paywall-expired');
  await setBillingFake(page, 'refuse');
  await getButton(page, 'Purchase').click();
  await captureScreenshots(page, 'paywall-refused');
  await setBillingFake(page, 'active');
  await openTab(page, 'Settings');
  await getButton(page, /You’re subscribed/).click();
  await captureScreenshots(page, 'paywall-active');
});

test('agency administration', async ({ page }) => {
  await signIn(page, SAMPLE_ADMIN);
  await getButton(page, 'Admin console').click();
  await captureScreenshots(page, 'admin-console');
  await getButton(page, /^Agency details/).click();
  await captureScreenshots(page, 'admin-agency');
  await getButton(page, 'Back').click();
  await getButton(page, /^Members/).click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await captureScreenshots(page, 'admin-members');
  await page
    .getByRole('searchbox', { name: 'Search members' })
    .fill('provider@');
  await getButton(page, /^provider@/).click();
  await captureScreenshots(page, 'admin-member');
});
