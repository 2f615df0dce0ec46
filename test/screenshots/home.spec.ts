import { expect, test } from '@playwright/test';

import {
  createUser,
  getButton,
  signIn,
  submitSignIn,
} from '../browser/support/app';
import { captureScreenshots } from './capture';

test('Home', async ({ page, context }) => {
  await signIn(page);
  await captureScreenshots(page, 'home');
  await page.getByRole('searchbox').fill('versed');
  await expect(getButton(page, /^Seizures/)).toBeVisible();
  await captureScreenshots(page, 'home-search');
  await page.getByRole('searchbox').fill('xyzzy');
  await captureScreenshots(page, 'home-search-empty');
  await getButton(page, 'Clear search').click();
  await context.setOffline(true);
  await captureScreenshots(page, 'home-offline');
});

test('Home without an agency', async ({ page }) => {
  await submitSignIn(page, (await createUser('none')).email);
  await page.getByRole('radio', { name: /No agency/ }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Home tab')).toBeVisible();
  await captureScreenshots(page, 'home-no-agency');
});
