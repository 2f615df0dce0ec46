import { expect, type Page, test } from '@playwright/test';

import type { Answer } from '../../src/services/api/generated';
import { createUser, getButton, openTab, signIn } from '../browser/support/app';
import { askQuestion } from '../browser/support/assistant';
import { captureScreenshots } from './capture';

const ASSISTANT_URL = '**/assistant';

async function openAssistant(page: Page) {
  await signIn(page, (await createUser('sampleProvider')).email);
  await getButton(page, /^Assistant/).click();
}

async function clearChat(page: Page) {
  await getButton(page, 'Clear chat').click();
  await getButton(page, 'Clear').click();
}

test('assistant answers', async ({ page }) => {
  await openAssistant(page);
  await captureScreenshots(page, 'assistant-empty');
  await askQuestion(page, 'versed dose for a sz, no IV');
  await expect(getButton(page, /^Source 1/)).toBeVisible();
  await captureScreenshots(page, 'assistant-quote');
  await askQuestion(page, 'ativan dose for a seizing toddler');
  await expect(page.getByText('This may be an adult dose')).toBeVisible();
  await captureScreenshots(page, 'assistant-warnings');
  await askQuestion(page, 'DOB 01/02/1960, snake bite');
  await expect(page.getByText(/No matching protocol/)).toBeVisible();
  await captureScreenshots(page, 'assistant-no-match');

  await clearChat(page);
  await page.route(ASSISTANT_URL, async (route) => {
    const response = await route.fetch();
    const { citations } = (await response.json()) as Answer;
    const json: Answer = {
      kind: 'generated',
      text: 'With no IV, give midazolam 0.2 mg/kg IM or IN, maximum 10 mg. Repeat once after 5 minutes if the seizure continues.',
      citations: citations.slice(0, 1),
      quote: null,
    };
    await route.fulfill({ response, json });
  });
  await askQuestion(page, 'versed dose for a sz, no IV');
  await expect(page.getByText('AI summary')).toBeVisible();
  await captureScreenshots(page, 'assistant-generated');
});

test('assistant failures', async ({ context, page }) => {
  await openAssistant(page);
  await context.setOffline(true);
  await expect(page.getByText(/needs a connection/)).toBeVisible();
  await captureScreenshots(page, 'assistant-offline');
  await context.setOffline(false);

  await page.route(ASSISTANT_URL, () => {});
  await askQuestion(page, 'epi dose in peds arrest');
  await captureScreenshots(page, 'assistant-pending');
  await expect(page.getByText('No answer in time')).toBeVisible({
    timeout: 30_000,
  });
  await captureScreenshots(page, 'assistant-timeout');

  await page.route(ASSISTANT_URL, (route) =>
    route.fulfill({ status: 429, json: {} }),
  );
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Daily limit reached')).toBeVisible();
  await captureScreenshots(page, 'assistant-daily-limit');
});

test('assistant with a pinned protocol', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Protocols');
  await getButton(page, /^Cardiac Arrest/)
    .first()
    .click();
  await getButton(page, 'Ask about this').click();
  await page
    .getByRole('textbox', { name: 'Question' })
    .fill('Mr. Alvarez, DOB 03/14/1958, still in VF. Second amio dose?');
  await captureScreenshots(page, 'assistant-pinned');
  await getButton(page, /^Won’t be sent/).click();
  await captureScreenshots(page, 'assistant-masking');
});
