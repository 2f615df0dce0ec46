import { expect, test } from '@playwright/test';

import {
  createUser,
  getButton,
  signIn,
  submitSignIn,
} from '../browser/support/app';
import { capture } from './capture';

test('Home', async ({ page, context }) => {
  await signIn(page);
  await capture(page, 'home');
  await page.getByRole('searchbox').fill('versed');
  await expect(getButton(page, /^Seizures/)).toBeVisible();
  await capture(page, 'home-search');
  await page.getByRole('searchbox').fill('xyzzy');
  await capture(page, 'home-search-empty');
  await getButton(page, 'Clear search').click();
  await context.setOffline(true);
  await capture(page, 'home-offline');
});

test('Home without an agency', async ({ page }) => {
  await submitSignIn(page, (await createUser('none')).email);
  await page.getByRole('radio', { name: /No agency/ }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Home tab')).toBeVisible();
  await capture(page, 'home-no-agency');
});
