import { expect, type Page, test } from '@playwright/test';

import { createUser, getButton, signIn } from '../browser/support/app';
import { pickDate } from '../browser/support/dates';
import { getDateFromToday } from '../factories/shifts';
import { captureScreenshots } from './capture';

async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}

async function selectSegment(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('schedule and pay with two jobs', async ({ page }) => {
  await signIn(page);
  await getButton(page, /^Shifts/).click();
  await captureScreenshots(page, 'shifts-calendar');
  await selectSegment(page, 'List');
  await captureScreenshots(page, 'shifts-list');
  await getButton(page, /Sample County EMS$/)
    .first()
    .click();
  await captureScreenshots(page, 'shifts-edit');
  await goBack(page);
  await selectSegment(page, 'Pay');
  await captureScreenshots(page, 'shifts-pay');
  await page.getByRole('checkbox', { name: 'Sample County EMS' }).click();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 380);
  await captureScreenshots(page, 'shifts-pay-chart');
  await getButton(page, 'Pay settings').click();
  await captureScreenshots(page, 'shifts-jobs');
  await getButton(page, /^Sample County EMS/).click();
  await captureScreenshots(page, 'shifts-job');
});

test('a first rotation on a 28-day overtime period', async ({ page }) => {
  await signIn(page, (await createUser('sampleProvider')).email);
  await getButton(page, /^Shifts/).click();
  await captureScreenshots(page, 'shifts-empty');
  await getButton(page, 'Fill a rotation').click();
  await selectSegment(page, '48/96');
  await page.getByRole('textbox', { name: 'Pay rate' }).fill('28.8462');
  await captureScreenshots(page, 'shifts-rotation');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1000);
  await captureScreenshots(page, 'shifts-rotation-preview');
  await getButton(page, /^Add \d+ shifts/).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreenshots(page, 'shifts-rotation-added');
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 10_000 });

  await getButton(page, 'Pay settings').click();
  await page.getByRole('textbox', { name: 'Counted over' }).fill('28');
  await pickDate(page, 'First day of any overtime period', getDateFromToday(0));
  await captureScreenshots(page, 'shifts-settings-overtime');
  await getButton(page, /^Use the 7\(k\) limit/).click();
  await getButton(page, 'Save').click();

  await page.context().setOffline(true);
  await getButton(page, 'Add shift').click();
  await captureScreenshots(page, 'shifts-add-overlap');
  await page.getByRole('textbox', { name: 'Pay rate' }).fill('');
  await pickDate(page, 'End date', getDateFromToday(-2));
  await getButton(page, 'Save').click();
  await captureScreenshots(page, 'shifts-add-errors');
  await getButton(page, 'Set length to 8 hours').click();
  await page.getByRole('textbox', { name: 'Pay rate' }).fill('30');
  await getButton(page, 'Save').click();
  await selectSegment(page, 'Pay');
  await captureScreenshots(page, 'shifts-pay-overlap-offline');
});
