import { expect, test } from '@playwright/test';

import { createUser, getButton, signIn } from './support/app';
import {
  buildSampleManual,
  chooseManual,
  openManuals,
  openProtocol,
  verifyOpenDraft,
} from './support/manuals';

test('a flowchart goes from the PDF to an offline phone', async ({
  page,
  context,
}) => {
  const { email } = await createUser('newAgencyAdmin');
  await signIn(page, email);
  await openManuals(page);
  await chooseManual(page, buildSampleManual());

  await getButton(page, /^Difficult Airway Algorithm.*Flowchart/).click();
  await expect(
    page.getByText('Is SpO2 ≥ 90% with bag-mask ventilation?'),
  ).toBeVisible();
  await verifyOpenDraft(page);
  await expect(
    page.getByRole('heading', { name: 'Spinal Motion Restriction' }),
  ).toBeVisible();

  await openProtocol(page, /^Difficult Airway Algorithm/);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await getButton(page, /^Original pages/).click();
  await expect(
    page.getByRole('img', { name: 'Original page 4' }).first(),
  ).toBeVisible();
});
