import type { Page } from '@playwright/test';

import { getButton } from './app';

export async function chooseCsvFile(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a CSV|another) file/).click();
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
