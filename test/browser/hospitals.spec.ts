import { expect, test } from '@playwright/test';

import { createUser, getButton, openTab, signIn } from './support/app';
import { chooseCsvFile } from './support/csv';
import { HOSPITAL_CSV, openAdminHospitals } from './support/hospitals';

test('an imported hospital and its diversion appear in the finder', async ({
  page,
}) => {
  await signIn(page, (await createUser('newAgencyAdmin')).email);
  await openAdminHospitals(page);
  await getButton(page, 'Import hospitals').click();
  await chooseCsvFile(page, 'hospitals.csv', HOSPITAL_CSV);
  await getButton(page, 'State, All states').click();
  await page.getByRole('checkbox', { name: 'Oregon (5)' }).click();
  await getButton(page, 'Import 3 changes').click();

  await getButton(page, /^Maple Ridge/).click();
  await getButton(page, 'Start diversion').click();
  await page.getByLabel('Note for crews').fill('Cath lab closed');
  await getButton(page, 'Send to crews').click();
  await expect(getButton(page, 'End now')).toBeVisible();
  await page.reload();
  await openTab(page, 'Hospitals');

  await expect(getButton(page, /straight-line/)).toHaveCount(3);
  await expect(
    getButton(page, /^Maple Ridge.*1.8 mi straight-line, On diversion/),
  ).toBeVisible();
});

test('with location denied, a typed town becomes the origin', async ({
  page,
}) => {
  await signIn(page, undefined, '/?location=denied');
  await openTab(page, 'Hospitals');

  await page.getByLabel('City, ZIP code or hospital').fill('florence oregon');
  await getButton(page, /^Florence, OR/).click();

  await expect(getButton(page, /straight-line/).first()).toContainText(
    'Driftwood Coast Hospital',
  );
});
