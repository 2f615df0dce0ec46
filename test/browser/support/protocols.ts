import type { Page } from '@playwright/test';

import type { ApiClient } from '../../../src/services/api/client';
import {
  createProtocol,
  type ProtocolText,
  verifyProtocol,
} from '../../../src/services/api/generated';
import { getButton } from './app';

export async function publishProtocol(client: ApiClient, body: ProtocolText) {
  const { data } = await createProtocol({ client, body });
  return (await verifyProtocol({ client, path: { protocol_id: data.id } }))
    .data;
}

export async function searchProtocols(
  page: Page,
  query: string,
): Promise<void> {
  await page
    .getByRole('searchbox', { name: 'Search protocols', exact: true })
    .fill(query);
}

export async function openAdminProtocols(page: Page): Promise<void> {
  await getButton(page, /^Admin console/).click();
  await getButton(page, /^Protocols,/).click();
}
