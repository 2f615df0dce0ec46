import { expect, test } from '@playwright/test';

import { getButton, openTab, signIn } from './support/app';
import { askQuestion } from './support/assistant';

test('a provider finds a protocol offline, asks for a dose and opens the cited section', async ({
  context,
  page,
}) => {
  await signIn(page);

  await context.setOffline(true);
  await openTab(page, 'Protocols');
  await page.getByRole('searchbox').fill('sz');
  await expect(getButton(page, /^Seizures/).first()).toBeVisible();

  await context.setOffline(false);
  await openTab(page, 'Home');
  await getButton(page, /^Assistant/).click();
  await askQuestion(page, 'versed dose for a sz, no IV');
  const dose = page
    .getByText('midazolam 0.2 mg/kg IM/IN')
    .filter({ visible: true });
  await expect(dose).toBeInViewport();

  await getButton(page, 'Source 1: Seizures, Treatment').click();
  await expect(getButton(page, 'Ask about this')).toBeVisible();
  await expect(dose).toBeInViewport();
});

test('a new answer is in view, and the previous one is not', async ({
  page,
}) => {
  await signIn(page);
  await getButton(page, /^Assistant/).click();
  await askQuestion(page, 'versed dose for a sz, no IV');
  const previousSource = getButton(page, /^Source 1: Seizures/);
  await expect(previousSource).toBeVisible();

  await askQuestion(page, 'snake bite');

  await expect(getButton(page, 'Call medical control')).toBeInViewport({
    ratio: 1,
  });
  await expect(previousSource).not.toBeInViewport();
});
