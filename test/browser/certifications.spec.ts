import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { getDateFromToday } from '../factories/shifts';
import { createUser, getButton, signIn } from './support/app';
import { pickDate } from './support/dates';

const PDF = Buffer.from('%PDF-1.7 course certificate');

test('a certificate attached offline opens on a second device', async ({
  page,
  browser,
}) => {
  const { email } = await createUser('sampleProvider');
  await signIn(page, email);
  await page.context().setOffline(true);
  await getButton(page, /^Certifications/).click();
  await getButton(page, 'Add certification').click();
  await page.getByRole('checkbox', { name: 'Paramedic' }).click();
  await pickDate(page, 'Expires', getDateFromToday(300));
  await getButton(page, 'Save').click();
  await getButton(page, /^NREMT Paramedic/).click();
  await getButton(page, 'Log a course').click();
  await page.getByRole('textbox', { name: 'Course' }).fill('Airway lab');
  await page.getByRole('textbox', { name: 'Hours' }).fill('4');
  await page.getByRole('checkbox', { name: 'Airway' }).click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a file').click();
  const file = { name: 'Lab.pdf', mimeType: 'application/pdf', buffer: PDF };
  await (await chooser).setFiles(file);
  await getButton(page, 'Save').click();
  await getButton(page, /^Airway lab/).click();
  await expect(page.getByText(/waiting to upload/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Opens on all your devices')).toBeVisible();

  const secondPage = await browser.newPage();
  await signIn(secondPage, email);
  await getButton(secondPage, /^Certifications/).click();
  await getButton(secondPage, /^NREMT Paramedic.*4 of 60 h/).click();
  await getButton(secondPage, /^Airway lab/).click();
  const download = secondPage.waitForEvent('download');
  await getButton(secondPage, 'Open').click();

  expect(await readFile(await (await download).path())).toEqual(PDF);
});
