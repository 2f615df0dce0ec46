import type { Page } from '@playwright/test';

import { getButton } from './app';

export async function askQuestion(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  await getButton(page, 'Send question').click();
}
