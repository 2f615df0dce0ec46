import { screen } from '@testing-library/react-native';

import { createProtocol } from '../../factories/protocols';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import {
  addManualRoutes,
  createManualDraft,
  createManualPage,
} from '../../inMemoryServer/manualRoutes';
import { answerDialog, openTab, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

const PDF = { name: 'A & B.pdf', mimeType: 'application/pdf', content: '%PDF' };

async function openManuals() {
  const server = new InMemoryServer();
  const cpap = createManualDraft(
    'CPAP',
    createManualPage(1, { blocks: ['Step one', '## BiPAP'] }),
    createManualPage(2),
  );
  const airway = createManualDraft(
    'Difficult Airway',
    createManualPage(3, { flags: ['flowchart'] }),
  );
  const drafts = [
    cpap,
    airway,
    createManualDraft('Suction', createManualPage(4)),
  ];
  const manual = addManualRoutes(server, drafts);
  const app = await renderApp({ server, user: server.admin });
  await press(/^Admin console/);
  await press(/^Import a PDF/);
  const findWrite = () =>
    server.requests.find(({ method }) => method !== 'GET');
  return { ...app, manual, cpap, airway, findWrite };
}

async function openDraft(title: RegExp) {
  const app = await openManuals();
  await press(/^County manual/);
  await press(title);
  return app;
}

async function chooseAction(name: RegExp) {
  await press('More actions');
  await press(name);
}

describe('importing', () => {
  it('uploads the PDF and shows progress until the drafts are ready', async () => {
    const { device, manual, findWrite } = await openManuals();
    Object.assign(manual, { status: 'processing', processedPageCount: 1 });
    device.documents.selectNext(PDF);
    await press('Choose a PDF');
    expect(await screen.findByText('Reading page 2 of 4')).toBeVisible();
    expect(findWrite()).toMatchObject({
      query: { fileName: PDF.name },
      body: PDF.content,
    });

    manual.status = 'finished';
    expect(await screen.findByText('0 of 3 verified')).toBeVisible();
  });

  it('refuses an oversized file without sending it', async () => {
    const { device, findWrite } = await openManuals();
    device.documents.selectNext({ ...PDF, size: 101 * 1024 * 1024 });
    await press('Choose a PDF');
    expect(await screen.findByText(/This file is over 100 MB/)).toBeVisible();
    expect(findWrite()).toBeUndefined();
  });

  it('names the cause when the server refuses the file', async () => {
    const { device, server } = await openManuals();
    server.failRoute('POST /manual-imports', 422, 'pdf_encrypted');
    device.documents.selectNext(PDF);
    await press('Choose a PDF');
    expect(await screen.findByText(/locked with a password/)).toBeVisible();
  });

  it('narrows the list to flagged drafts', async () => {
    await openManuals();
    await press(/^County manual/);
    await press('Flagged 1', 'checkbox');
    expect(screen.getByText('Difficult Airway')).toBeVisible();
    expect(screen.queryByText('CPAP')).toBeNull();
  });

  it('discards an import after asking', async () => {
    const { manual, findWrite } = await openManuals();
    await press(/^County manual/);
    await press('Discard import');
    await answerDialog('Discard');
    expect(findWrite()).toMatchObject({
      method: 'DELETE',
      params: { id: manual.id },
    });
  });
});

describe('reviewing a draft', () => {
  it('shows the page image with its text and its flag', async () => {
    await openDraft(/^Difficult Airway/);
    expect(
      await screen.findByRole('img', { name: 'Original page 3' }),
    ).toBeVisible();
    expect(screen.getByText('Text of page 3')).toBeVisible();
    expect(screen.getByText(/under the right branch/)).toBeVisible();
  });

  it('shows the edited text instead of the extracted text', async () => {
    const { airway } = await openManuals();
    airway.editedBodyMd = 'Corrected text';
    await press(/^County manual/);
    await press(/^Difficult Airway/);
    expect(await screen.findByText('Corrected text')).toBeVisible();
    expect(screen.queryByText('Text of page 3')).toBeNull();
  });

  it('verifies from the last page, then opens the next draft', async () => {
    const { cpap } = await openDraft(/^CPAP/);
    await press('Next page');
    await press('Verify');
    await answerDialog('Verify');
    expect(await screen.findByText('Text of page 3')).toBeVisible();
    expect(cpap.status).toBe('verified');
  });

  it('stays on a draft that someone else has changed', async () => {
    const { server } = await openDraft(/^Difficult Airway/);
    server.failRoute('POST /protocols/:id/verify', 409, 'stale_write');
    await press('Verify');
    await answerDialog('Verify');
    expect(await screen.findByText(/Someone else changed/)).toBeOnTheScreen();
    expect(screen.getByText('Text of page 3')).toBeVisible();
  });

  it('retitles', async () => {
    await openDraft(/^CPAP/);
    await chooseAction(/^Change title/);
    await typeText('Title', 'Mask CPAP');
    await press('Save');
    expect(
      await screen.findByRole('heading', { name: 'Mask CPAP' }),
    ).toBeVisible();
  });

  it('merges into the previous draft', async () => {
    const { cpap, airway, findWrite } = await openDraft(/^Difficult Airway/);
    await chooseAction(/^Merge with the previous/);
    await answerDialog('Merge');
    expect(findWrite()).toMatchObject({
      params: { id: cpap.id },
      body: { followingId: airway.id },
    });
    expect(await screen.findByText('Step one')).toBeVisible();
  });

  it('splits at a heading, which becomes the new title', async () => {
    const { findWrite } = await openDraft(/^CPAP/);
    await chooseAction(/^Split into two/);
    await press('Split before BiPAP');
    await press('Split');
    expect(findWrite()?.body).toEqual({
      pageNumber: 1,
      blockIndex: 1,
      title: 'BiPAP',
      revision: 1,
    });
  });

  it('discards, then opens the next draft', async () => {
    await openDraft(/^CPAP/);
    await chooseAction(/^Discard draft/);
    await answerDialog('Discard');
    expect(await screen.findByText('1 of 2 · Airway')).toBeVisible();
  });
});

describe('original pages', () => {
  function publishProtocol() {
    const server = new InMemoryServer();
    const protocol = createProtocol({
      originalPages: [createManualPage(7), createManualPage(8)],
    });
    server.publish('protocol', protocol);
    addManualRoutes(server, []);
    return { server, protocol };
  }

  async function openOriginalPages() {
    await openTab('Protocols');
    await press(/^Seizures/);
    await press(/^Original pages/);
  }

  it('shows every page offline after a sync', async () => {
    const app = await renderApp(publishProtocol());
    await app.setOnline(false);
    await app.restart();
    await openOriginalPages();
    await press('Next page');
    expect(screen.getByRole('img', { name: 'Original page 8' })).toBeVisible();
  });

  it('says when a page has not arrived, and retries', async () => {
    const { server } = publishProtocol();
    server.failRoute('GET /manual-pages/:id', 503, 'unavailable');
    await renderApp({ server });
    await openOriginalPages();
    expect(await screen.findByText(/isn’t on your phone yet/)).toBeVisible();
    addManualRoutes(server, []);
    await press('Retry');
    expect(
      await screen.findByRole('img', { name: 'Original page 7' }),
    ).toBeVisible();
  });

  it('deletes the images of a retired protocol', async () => {
    const { server, protocol } = publishProtocol();
    const { device, sync } = await renderApp({ server });
    const directory = { userId: server.provider.id, path: 'originalPages' };
    expect(device.files.list(directory)).toHaveLength(2);
    server.unpublish('protocol', protocol.id);
    await sync();
    expect(device.files.list(directory)).toEqual([]);
  });
});
