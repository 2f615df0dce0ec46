import { expect, test } from '@playwright/test';

import {
  editProtocol,
  retireProtocol,
  verifyProtocol,
} from '../../src/services/api/generated';
import {
  createUser,
  getButton,
  openTab,
  SAMPLE_ADMIN,
  signIn,
} from '../browser/support/app';
import {
  openAdminProtocols,
  publishProtocol,
  searchProtocols,
} from '../browser/support/protocols';
import { captureScreenshots } from './capture';

const AIRWAY_PROTOCOL = {
  category: 'Airway and Respiratory',
  title:
    'Airway Management, Including Rapid Sequence Intubation (Adult and Pediatric)',
  bodyMd: `## Sedation

1. After the tube is confirmed:
   a. Ketamine
      i. Adult: 1 mg/kg IV, maximum 100 mg
      ii. Pediatric: 0.5*weight mg IV
         1. Repeat once after 10 minutes
2. Record:
   + LOC
   - nausea

>60 kg: 10 mg

> Call [poison control](tel:18002221222) for an overdose.
`,
};

test('protocol list, search and detail', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Protocols');
  await captureScreenshots(page, 'protocols-list');
  await getButton(page, /^Bradycardia/).click();
  await getButton(page, 'Add to favorites').click();
  await captureScreenshots(page, 'protocols-detail');
  await getButton(page, 'Sections').click();
  await captureScreenshots(page, 'protocols-sections');
  await getButton(page, 'Calculated doses').click();
  await captureScreenshots(page, 'protocols-detail-doses');
  await getButton(page, 'Back').click();
  await searchProtocols(page, 'versed');
  await captureScreenshots(page, 'protocols-search');
  await searchProtocols(page, 'peds arrest quick reference');
  await getButton(page, /^Cardiac Arrest, Pediatric/).click();
  await captureScreenshots(page, 'protocols-detail-table');
  await getButton(page, 'Back').click();
  await searchProtocols(page, 'zzzz');
  await captureScreenshots(page, 'protocols-search-empty');
  await getButton(page, 'Clear search').click();
  await captureScreenshots(page, 'protocols-favorites');
});

test('empty, updated and retired protocols', async ({ page }) => {
  const { email, client } = await createUser('newAgencyAdmin');
  await signIn(page, email);
  await openTab(page, 'Protocols');
  await captureScreenshots(page, 'protocols-empty');

  const { id, revision } = await publishProtocol(client, {
    ...AIRWAY_PROTOCOL,
    bodyMd: 'Open the airway.',
  });
  const path = { protocol_id: id };
  await editProtocol({ client, path, body: { ...AIRWAY_PROTOCOL, revision } });
  await verifyProtocol({ client, path });
  await expect(page.getByText('Updated')).toBeVisible();
  await captureScreenshots(page, 'protocols-updated');
  await getButton(page, /^Airway Management/).click();
  await captureScreenshots(page, 'protocols-detail-steps');
  await retireProtocol({ client, path });
  await expect(page.getByText('Not on this phone')).toBeVisible();
  await captureScreenshots(page, 'protocols-retired');
});

test('protocol review', async ({ page, context }) => {
  await signIn(page, SAMPLE_ADMIN);
  await openAdminProtocols(page);
  await captureScreenshots(page, 'protocols-admin-list');
  await getButton(page, /^Nausea and Vomiting/).click();
  await captureScreenshots(page, 'protocols-admin-diff');
  await getButton(page, 'More actions').click();
  await captureScreenshots(page, 'protocols-admin-actions');
  await getButton(page, 'Version history').click();
  await captureScreenshots(page, 'protocols-admin-history');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Heat Illness/).click();
  await expect(getButton(page, 'Verify')).toBeVisible();
  await context.setOffline(true);
  await captureScreenshots(page, 'protocols-admin-offline');
  await getButton(page, 'Back').click();
  await getButton(page, /^Nausea and Vomiting/).click();
  await captureScreenshots(page, 'protocols-admin-error');
});

test('protocol editor', async ({ page }) => {
  const { email, client } = await createUser('newAgencyAdmin');
  await signIn(page, email);
  await openAdminProtocols(page);
  await captureScreenshots(page, 'protocols-admin-empty');
  await getButton(page, 'New protocol').click();
  await getButton(page, 'Save draft').click();
  await captureScreenshots(page, 'protocols-editor-errors');

  const { id, revision } = await publishProtocol(client, AIRWAY_PROTOCOL);
  await getButton(page, 'Back').click();
  await getButton(page, /^Airway Management/).click();
  await getButton(page, 'Edit').click();
  await page
    .getByRole('textbox', { name: 'Protocol text' })
    .fill(AIRWAY_PROTOCOL.bodyMd.replace('100 mg', '200 mg'));
  await captureScreenshots(page, 'protocols-editor');
  await getButton(page, 'Preview').click();
  await captureScreenshots(page, 'protocols-editor-preview');
  await editProtocol({
    client,
    path: { protocol_id: id },
    body: { ...AIRWAY_PROTOCOL, category: 'Airway', revision },
  });
  await getButton(page, 'Save draft').click();
  await captureScreenshots(page, 'protocols-editor-conflict');
});
