import { expect, type Page, test } from '@playwright/test';

import { createUser, getButton, openTab, signIn } from '../browser/support/app';
import { chooseCsvFile } from '../browser/support/csv';
import {
  enterWeight,
  fillField,
  openDose,
  pressKeys,
  verifyOpenDraft,
} from '../browser/support/dosing';
import { captureScreenshots } from './capture';

const FORMULARY_CSV = `Medication,Concentration,Concentration unit,Indication,Route,Population,Dose,Dose unit,Max dose,Min weight kg,Max weight kg
Fentanyl,50,mcg/mL,Pain,IV/IO,Pediatric,1,mcg/kg,50,,39
Fentanyl,50,mcg/mL,Pain,IV/IO,Adult,50,mcg,,40,
Midazolam,5,mg/mL,Seizure,IM/IN,,0.2,mg/kg,10,,
Ketamine,10,mg/mL,Pain,IV,,0.1-0.3,mg/kg,25,,`;

async function goBack(page: Page, screenCount: number) {
  for (let index = 0; index < screenCount; index++) {
    await getButton(page, 'Back').click();
  }
}

async function changeWeight(page: Page, text: string) {
  await getButton(page, /^Change weight/).click();
  await enterWeight(page, text);
}

async function openDosing(page: Page) {
  await signIn(page);
  await openTab(page, 'Dosing');
}

test('dosing for a child', async ({ page }) => {
  await openDosing(page);
  await captureScreenshots(page, 'dosing-weight-empty');
  await pressKeys(page, '400');
  await captureScreenshots(page, 'dosing-weight-error');
  await fillField(page, 'Patient weight', '14.5');
  await captureScreenshots(page, 'dosing-weight');
  await getButton(page, 'Next').click();
  await captureScreenshots(page, 'dosing-medications');
  await getButton(page, 'Patient sheet').click();
  await captureScreenshots(page, 'dosing-patient-sheet');
  await goBack(page, 1);
  await page.getByRole('searchbox').fill('propofol');
  await captureScreenshots(page, 'dosing-no-match');
  await openDose(page, 'Epinephrine 0.1', 'Cardiac arrest');
  await captureScreenshots(page, 'dosing-result');
  await getButton(page, 'Given').click();
  await getButton(page, /, Protocol$/).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'dosing-result-given');
  await goBack(page, 1);
  await captureScreenshots(page, 'dosing-indications');
  await getButton(page, /^Cardiac arrest.*Adult/).click();
  await captureScreenshots(page, 'dosing-result-other-population');
  await goBack(page, 2);
  await getButton(page, 'Log (1)').click();
  await expect(getButton(page, 'Close')).toBeInViewport();
  await captureScreenshots(page, 'dosing-call-log');
  await page.reload();
  await openTab(page, 'Dosing');
  await captureScreenshots(page, 'dosing-weight-confirmation');
});

test('dosing by rule kind', async ({ page }) => {
  await openDosing(page);
  await enterWeight(page, '3.2');
  await openDose(page, 'Epinephrine 1 mg', 'Anaphylaxis');
  await captureScreenshots(page, 'dosing-result-small-volume');
  await changeWeight(page, '82');
  await captureScreenshots(page, 'dosing-result-capped');
  await goBack(page, 2);
  await openDose(page, 'Dopamine', 'Cardiogenic shock');
  await captureScreenshots(page, 'dosing-result-infusion');
  await goBack(page, 2);
  await openDose(page, 'Aspirin', 'Chest pain');
  await captureScreenshots(page, 'dosing-result-tablet');
  await goBack(page, 2);
  await openDose(page, 'Fentanyl', 'Pain, over 65');
  await captureScreenshots(page, 'dosing-result-range');
  await getButton(page, 'Given').click();
  await expect(getButton(page, 'Record')).toBeInViewport();
  await captureScreenshots(page, 'dosing-given-amount');
  await getButton(page, 'Close').click();
  await changeWeight(page, '30');
  await captureScreenshots(page, 'dosing-result-outside-band');
});

test('formulary administration', async ({ page }) => {
  await signIn(page, (await createUser('newAgencyAdmin')).email);
  await openTab(page, 'Dosing');
  await captureScreenshots(page, 'dosing-empty');
  await getButton(page, 'Open the formulary').click();
  await expect(getButton(page, 'Add a medication')).toBeVisible();
  await captureScreenshots(page, 'formulary-empty');
  await getButton(page, 'Import a spreadsheet').click();
  await captureScreenshots(page, 'formulary-import');
  await chooseCsvFile(page, 'formulary.csv', FORMULARY_CSV);
  await expect(getButton(page, /^Import 2/)).toBeVisible();
  await captureScreenshots(page, 'formulary-import-preview');
  await getButton(page, /^Import 2/).click();
  await getButton(page, /^Fentanyl/).click();
  await verifyOpenDraft(page);
  await expect(getButton(page, /^Fentanyl.*Verified/)).toBeVisible();
  await expect(page.getByText('Verified')).toHaveCount(1);
  await captureScreenshots(page, 'formulary-list');
  await getButton(page, /^Fentanyl/).click();
  await getButton(page, 'Edit').click();
  await captureScreenshots(page, 'formulary-editor');
  await getButton(page, /Pediatric/).click();
  await captureScreenshots(page, 'formulary-rule-editor');
  await fillField(page, 'Dose', '10');
  await fillField(page, 'To weight', '45');
  await captureScreenshots(page, 'formulary-rule-preview');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save draft').click();
  await expect(page.getByText(/Two doses/)).toBeVisible();
  await captureScreenshots(page, 'formulary-editor-overlap');
  await getButton(page, /Pediatric/).click();
  await fillField(page, 'To weight', '39');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('High-risk change')).toBeVisible();
  await captureScreenshots(page, 'formulary-review-tenfold');
  await getButton(page, 'Retire').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'formulary-review-changes');
});
