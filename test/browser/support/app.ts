import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import {
  type ApiClient,
  createApiClient,
} from '../../../src/services/api/client';
import {
  chooseAgency,
  createAgency,
  logIn,
  searchAgencies,
  signUp,
} from '../../../src/services/api/generated';
import { API_URL } from './addresses';

const PASSWORD = 'jumpbag-sample';
export const SAMPLE_PROVIDER = 'provider@jumpbag.example';
export const SAMPLE_ADMIN = 'admin@jumpbag.example';

const api = { baseUrl: API_URL };

/** A client that calls the API as the user with this e-mail. */
async function createUserClient(email: string): Promise<ApiClient> {
  const { data } = await logIn({
    client: createApiClient(api),
    body: { email, password: PASSWORD },
  });
  return createApiClient(api, { token: data.token, onUnauthorized() {} });
}

/** A new account: a provider of the sample agency, the admin of an empty agency, or neither. */
export async function createUser(
  membership: 'sampleProvider' | 'newAgencyAdmin' | 'none',
) {
  const email = `medic-${randomUUID().slice(0, 6)}@jumpbag.example`;
  await signUp({
    client: createApiClient(api),
    body: { email, password: PASSWORD },
  });
  const client = await createUserClient(email);
  if (membership === 'sampleProvider') {
    const { data: agencies } = await searchAgencies({
      client,
      query: { query: 'Sample County' },
    });
    await chooseAgency({ client, body: { agencyId: agencies[0]?.id } });
  } else if (membership === 'newAgencyAdmin') {
    await createAgency({
      client,
      body: { name: 'Ridgeline Fire District', region: 'Oregon' },
    });
  }
  return { email, client };
}

/** The visible control with this accessibility label. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function submitSignIn(
  page: Page,
  email: string,
  url = '/',
): Promise<void> {
  await page.goto(url);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await getButton(page, 'Sign in').click();
}

/** Resolves on Home, after the first sync. */
export async function signIn(
  page: Page,
  email = SAMPLE_PROVIDER,
  url = '/',
): Promise<void> {
  await submitSignIn(page, email, url);
  await expect(page.getByText(/Synced just now/).first()).toBeVisible();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByLabel(`${name} tab`).click();
}

/** Presses one option of the dev panel: an entitlement state or a store behavior. */
export async function setBillingFake(
  page: Page,
  option: string,
): Promise<void> {
  await getButton(page, 'Billing fake').click();
  await page.getByLabel(option, { exact: true }).click();
  await getButton(page, 'Hide panel').click();
}
