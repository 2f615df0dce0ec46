import { expect, test } from '@playwright/test';

import { createUser, getButton, openTab, signIn } from './support/app';
import {
  openAdminProtocols,
  publishProtocol,
  searchProtocols,
} from './support/protocols';

/** About 45,000 characters, in sections of very different heights. */
function createLongBody(): string {
  return Array.from({ length: 40 }, (_, index) => {
    const steps = '1. Reassess the airway and record the vital signs.\n'.repeat(
      1 + ((index * 17) % 44),
    );
    return `## Stage ${index}\n\n${index === 31 ? 'Give midazolam 5 mg.\n' : ''}${steps}`;
  }).join('\n');
}

test('scrolls a long protocol to the matching section, offline', async ({
  page,
  context,
}) => {
  const { email, client } = await createUser('newAgencyAdmin');
  await publishProtocol(client, {
    category: 'Medical',
    title: 'Sedation',
    bodyMd: createLongBody(),
  });
  await signIn(page, email);
  await context.setOffline(true);
  await openTab(page, 'Protocols');

  await searchProtocols(page, 'versed');
  await getButton(page, /^Sedation, Stage 31/).click();
  await expect(
    page.getByRole('heading', { name: 'Stage 31' }),
  ).toBeInViewport();

  for (const name of ['Stage 5', 'Stage 39', 'Stage 18']) {
    await getButton(page, 'Sections').click();
    await getButton(page, name).click();
    await expect(page.getByRole('heading', { name })).toBeInViewport();
  }
});

test('publishes a verified edit as an updated version', async ({ page }) => {
  const { email, client } = await createUser('newAgencyAdmin');
  await publishProtocol(client, {
    category: 'Medical',
    title: 'Sedation',
    bodyMd: 'Give 5 mg',
  });
  await signIn(page, email);
  await openAdminProtocols(page);
  await getButton(page, /^Sedation, Verified/).click();

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Protocol text' }).fill('Give 2 mg');
  await getButton(page, 'Save draft').click();
  await expect(page.getByLabel('Added: Give 2 mg')).toBeVisible();
  await getButton(page, 'Verify').click();
  await page
    .getByTestId('confirmDialog')
    .getByRole('button', { name: 'Verify' })
    .click();

  await expect(page.getByText('Protocol verified')).toBeVisible();

  await page.reload();
  await openTab(page, 'Protocols');
  await expect(
    getButton(page, /^Sedation, Verified, Version 2.*Updated$/),
  ).toBeVisible();
});
