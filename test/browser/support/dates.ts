import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Sets the date or time field with this label. */
export async function pickDate(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await getButton(page, new RegExp(`^${label},`)).click();
  const picker = page.getByLabel(label, { exact: true });
  await picker.fill(value);
  await picker.press('Enter');
}
