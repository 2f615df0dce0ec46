import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';

const PRINT_SAMPLE_MANUAL = `import sys
from dev.server.samples.manuals import build_manual
sys.stdout.buffer.write(build_manual())`;

export function buildSampleManual(): Buffer {
  return execFileSync('npm', ['run', '-s', 'py', '--', 'python', '-'], {
    input: PRINT_SAMPLE_MANUAL,
  });
}

export async function openManuals(page: Page): Promise<void> {
  await getButton(page, /^Admin console/).click();
  await getButton(page, /^Import a PDF/).click();
}

export async function chooseManual(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a PDF').click();
  await (
    await chooser
  ).setFiles({
    name: 'Ridgeline Procedures 2027.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

export async function verifyOpenDraft(page: Page): Promise<void> {
  await getButton(page, 'Verify').click();
  await page
    .getByTestId('confirmDialog')
    .getByRole('button', { name: 'Verify' })
    .click();
}

/** From a draft's review, through Home, to the provider's view of `title`. */
export async function openProtocol(page: Page, title: RegExp): Promise<void> {
  for (let depth = 4; depth > 0; depth -= 1) {
    await getButton(page, 'Back').click();
  }
  await openTab(page, 'Protocols');
  await getButton(page, title).click();
}
