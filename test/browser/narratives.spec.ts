import { expect, test } from '@playwright/test';

import { getButton, signIn } from './support/app';

test('writes a narrative from masked notes and restores the name', async ({
  page,
}) => {
  await signIn(page);
  await getButton(page, /^Narrative/).click();
  await page
    .getByLabel('Call notes')
    .fill('Mr. Okafor fell, BP 132/80, refused transport');
  await getButton(page, 'Review before sending').click();

  const request = page.waitForRequest('**/narrative');
  await getButton(page, 'Send and write narrative').click();

  expect((await request).postDataJSON()).toEqual({
    notes: 'Mr. [NAME_1] fell, BP 132/80, refused transport',
    format: 'soap',
  });
  await expect(page.getByLabel('Narrative text')).toHaveValue(
    /^Subjective:\nMr\. Okafor fell\.\n\nObjective:\nBP 132\/80\./,
  );
  await expect(page.getByText(/Drafted by a stand-in/)).toBeVisible();
});
