import { expect, test } from '@playwright/test';

import { createUser, getButton, openTab, signIn } from './support/app';
import { chooseCsvFile } from './support/csv';
import { enterWeight, openDose, verifyOpenDraft } from './support/dosing';

const FORMULARY_CSV = [
  'Medication;Concentration;Concentration unit;Indication;Route;Dose;Dose unit;Max dose',
  'Epinephrine;0,1;mg/mL;Bradycardia;IV/IO;0,01;mg/kg;0,5',
].join('\n');

test('an imported and verified medication is dosed offline', async ({
  page,
  context,
}) => {
  await signIn(page, (await createUser('newAgencyAdmin')).email);
  await getButton(page, /^Admin console/).click();
  await getButton(page, /^Formulary/).click();
  await getButton(page, 'Import a spreadsheet').click();
  await chooseCsvFile(page, 'formulary.csv', FORMULARY_CSV);
  await getButton(page, /^Import 1/).click();
  await getButton(page, /^Epinephrine 0.1 mg\/mL, Draft/).click();
  await verifyOpenDraft(page);
  await expect(
    getButton(page, /^Epinephrine 0.1 mg\/mL, Verified/),
  ).toBeVisible();

  await page.reload();
  await openTab(page, 'Dosing');
  await expect(getButton(page, 'Next')).toBeVisible();
  await context.setOffline(true);
  await enterWeight(page, '60');
  await openDose(page, 'Epinephrine', 'Bradycardia');

  await expect(page.getByLabel('Volume, 5.00 mL')).toBeVisible();
});
