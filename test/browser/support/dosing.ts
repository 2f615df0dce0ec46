import type { Page } from '@playwright/test';

import { getButton } from './app';

export async function pressKeys(page: Page, text: string): Promise<void> {
  for (const key of text) {
    await getButton(page, key === '.' ? 'Decimal point' : key).click();
  }
}

export async function enterWeight(page: Page, text: string): Promise<void> {
  await pressKeys(page, text);
  await getButton(page, 'Next').click();
}

export async function openDose(
  page: Page,
  vial: string,
  indication: string,
): Promise<void> {
  await page.getByRole('searchbox').fill(vial.split(' ')[0] ?? '');
  await getButton(page, new RegExp(`^${vial}`)).click();
  await getButton(page, new RegExp(`^${indication}`))
    .first()
    .click();
}

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function verifyOpenDraft(page: Page): Promise<void> {
  await getButton(page, 'Verify').click();
  await page
    .getByTestId('confirmDialog')
    .getByRole('button', { name: 'Verify' })
    .click();
}
