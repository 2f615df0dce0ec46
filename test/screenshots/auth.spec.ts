import { expect, test } from '@playwright/test';

import { createUser, getButton, submitSignIn } from '../browser/support/app';
import { captureScreenshots } from './capture';

test('sign-in, sign-up and password reset', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreenshots(page, 'auth-sign-in');
  await getButton(page, 'Sign in').click();
  await captureScreenshots(page, 'auth-sign-in-errors');
  await getButton(page, /Create an account/).click();
  await captureScreenshots(page, 'auth-sign-up');
  await getButton(page, /Have an account/).click();
  await getButton(page, 'Forgot password?').click();
  await page
    .getByRole('textbox', { name: 'E-mail' })
    .fill('medic@jumpbag.example');
  await captureScreenshots(page, 'auth-reset-request');
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreenshots(page, 'auth-reset-code');
});

test('agency choice', async ({ page }) => {
  await submitSignIn(page, (await createUser('none')).email);
  await page.getByRole('radio', { name: /Sample County EMS/ }).click();
  await captureScreenshots(page, 'agency-choice');
  await getButton(page, /Enter a join code/).click();
  await page.getByRole('textbox', { name: 'Join code' }).fill('ABCD-2345');
  await getButton(page, 'Join agency').click();
  await expect(page.getByText(/No agency has that code/)).toBeVisible();
  await captureScreenshots(page, 'agency-join-code');
  await getButton(page, 'Close').click();
  await getButton(page, /Create an agency/).click();
  await captureScreenshots(page, 'agency-create');
  await getButton(page, 'Close').click();
  await getButton(page, 'Sign out').click();
  await captureScreenshots(page, 'agency-sign-out');
});
