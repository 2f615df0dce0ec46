import { expect, type Page, test } from '@playwright/test';

import { createHospital, editHospital } from '../../src/services/api/generated';
import {
  createUser,
  getButton,
  openTab,
  SAMPLE_ADMIN,
  SAMPLE_PROVIDER,
  signIn,
} from '../browser/support/app';
import { chooseCsvFile } from '../browser/support/csv';
import { HOSPITAL_CSV, openAdminHospitals } from '../browser/support/hospitals';
import { captureScreenshots } from './capture';

const SEARCH_FIELD = 'City, ZIP code or hospital';

async function openFinder(page: Page, url = '/', email = SAMPLE_PROVIDER) {
  await signIn(page, email, url);
  await openTab(page, 'Hospitals');
}

test('hospital finder', async ({ page, context }) => {
  await openFinder(page);
  await expect(getButton(page, /straight-line/).first()).toBeVisible();
  await captureScreenshots(page, 'hospitals-list');
  await page.getByRole('checkbox', { name: 'Trauma', exact: true }).click();
  await captureScreenshots(page, 'hospitals-trauma-filter');
  await page.getByRole('radio', { name: 'Trauma II or better' }).click();
  await captureScreenshots(page, 'hospitals-filtered');
  await getButton(page, /^St. Brendan/).click();
  await captureScreenshots(page, 'hospitals-detail');
  await getButton(page, 'Close').click();
  await getButton(page, /^Near you/).click();
  await page.getByLabel(SEARCH_FIELD).fill('bend');
  await expect(getButton(page, /^Bend, OR/)).toBeVisible();
  await captureScreenshots(page, 'hospitals-place-search');
  await page.getByLabel(SEARCH_FIELD).fill('burns or');
  await getButton(page, /^Burns, OR/).click();
  await captureScreenshots(page, 'hospitals-beyond-radius');
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Clear filters').click();
  await context.setOffline(true);
  await captureScreenshots(page, 'hospitals-offline');
  await getButton(page, /^Near you/).click();
  await captureScreenshots(page, 'hospitals-offline-search');
});

test('hospital finder location states', async ({ page }) => {
  await signIn(page);
  for (const scenario of [
    'undetermined',
    'denied',
    'blocked',
    'servicesOff',
    'timeout',
    'stale',
    'approximate',
  ]) {
    await page.goto(`/?location=${scenario}`);
    await openTab(page, 'Hospitals');
    await captureScreenshots(page, `hospitals-location-${scenario}`);
  }
});

test('hospital import', async ({ page }) => {
  await openFinder(page, '/', (await createUser('newAgencyAdmin')).email);
  await captureScreenshots(page, 'hospitals-empty');
  await getButton(page, 'Add hospitals').click();
  await captureScreenshots(page, 'hospitals-admin-empty');
  await getButton(page, 'Import hospitals').click();
  await captureScreenshots(page, 'hospitals-import-start');
  await chooseCsvFile(
    page,
    'hospitals.csv',
    'Name,Phone\nMaple Ridge,541-555-0100',
  );
  await expect(page.getByText(/has no column for/)).toBeVisible();
  await captureScreenshots(page, 'hospitals-import-unreadable');
  await chooseCsvFile(page, 'hospitals.csv', HOSPITAL_CSV);
  await getButton(page, 'State, All states').click();
  await captureScreenshots(page, 'hospitals-import-state');
  await page.getByRole('checkbox', { name: /^Oregon/ }).click();
  await expect(getButton(page, 'Import 3 changes')).toBeVisible();
  await captureScreenshots(page, 'hospitals-import-preview');
  await page.getByText('Santiam Fork Hospital').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'hospitals-import-rows');
});

test('hospital editor', async ({ page }) => {
  await signIn(page, SAMPLE_ADMIN);
  await openAdminHospitals(page);
  await captureScreenshots(page, 'hospitals-admin-list');
  await getButton(page, /^St. Brendan/).click();
  await captureScreenshots(page, 'hospitals-editor');
  await getButton(page, 'Change').click();
  await captureScreenshots(page, 'hospitals-editor-diversion');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete hospital').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'hospitals-editor-capabilities');
});

test('hospital editor conflict', async ({ page }) => {
  const { email, client } = await createUser('newAgencyAdmin');
  const body = { name: 'Cedar Flat Hospital', lat: 44.0301, lng: -122.9012 };
  const { data } = await createHospital({ client, body });
  await signIn(page, email);
  await openAdminHospitals(page);
  await getButton(page, /^Cedar Flat/).click();
  await page.getByLabel('Phone', { exact: true }).fill('541-555-0142');
  await editHospital({
    client,
    path: { hospital_id: data.id },
    body: { ...body, traumaLevel: 3, revision: data.revision },
  });
  await getButton(page, 'Save').click();
  await expect(page.getByText(/Trauma level was set/)).toBeVisible();
  await captureScreenshots(page, 'hospitals-editor-conflict');
});
