import { screen } from '@testing-library/react-native';

import { createDraftProtocol, createProtocol } from '../../factories/protocols';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { addProtocolRoutes } from '../../inMemoryServer/protocolRoutes';
import { answerDialog, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

const verified = createProtocol({ bodyMd: 'Give 5 mg' });
const draft = createDraftProtocol({ id: verified.id, bodyMd: 'Give 5 mg' });

async function openList(...initialProtocols: (typeof verified)[]) {
  const server = new InMemoryServer();
  const protocols = addProtocolRoutes(server, ...initialProtocols);
  const app = await renderApp({ server, user: server.admin });
  await press(/^Admin console/);
  await press(/^Protocols,/);
  return {
    ...app,
    protocols,
    getStoredProtocol: () => protocols.get(verified.id),
    editAsOtherAdmin: (bodyMd: string) =>
      protocols.set(draft.id, {
        ...draft,
        bodyMd,
        revision: 9,
        pendingEdit: null,
      }),
  };
}

async function openReview(protocol: typeof verified) {
  const app = await openList(protocol);
  await press(/^Seizures/);
  return app;
}

async function editBody(protocol: typeof verified, bodyMd: string) {
  const app = await openReview(protocol);
  await press('Edit');
  await typeText('Protocol text', bodyMd);
  return app;
}

async function confirmSheetAction(name: string, answer: string) {
  await press('More actions');
  await press(name);
  await answerDialog(answer);
}

describe('protocol editor', () => {
  it('opens a new draft for review after saving it', async () => {
    await openList();
    await press('New protocol');
    await typeText('Title', 'Croup');
    await typeText('Category', 'Pediatrics');
    await typeText('Protocol text', 'Keep calm');

    await press('Save draft');

    expect(await screen.findByRole('button', { name: 'Verify' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Croup' })).toBeVisible();
  });

  it('requires every field', async () => {
    await openList();
    await press('New protocol');

    await press('Save draft');

    expect(await screen.findAllByText('This is required.')).toHaveLength(3);
  });

  it('saves a draft that has original pages and no text', async () => {
    const page = { fileId: draft.id, pageNumber: 1, width: 850, height: 1100 };
    const app = await editBody({ ...draft, originalPages: [page] }, '');

    await press('Save draft');

    expect(app.getStoredProtocol()?.bodyMd).toBe('');
  });

  it('previews unsaved text', async () => {
    await editBody(draft, '>60 kg: **10 mg**');

    await press('Preview');

    expect(screen.getByText('>60 kg: 10 mg')).toBeVisible();
  });

  it('keeps the text when saving offline', async () => {
    const app = await editBody(draft, 'Give 2 mg');
    await app.setOnline(false);

    await press('Save draft');

    expect(
      await screen.findByText(/Try again when you have signal/),
    ).toBeVisible();
    expect(screen.getByDisplayValue('Give 2 mg')).toBeVisible();
  });

  it('shows the other text and keeps its own after a conflict', async () => {
    const app = await editBody(draft, 'Give 2 mg');
    app.editAsOtherAdmin('Give 4 mg');

    await press('Save draft');
    expect(await screen.findByLabelText('Removed: Give 4 mg')).toBeVisible();
    await press('Keep editing');

    expect(screen.getByDisplayValue('Give 2 mg')).toBeVisible();
    expect(app.getStoredProtocol()?.bodyMd).toBe('Give 4 mg');
  });

  it('overwrites a conflicting edit on request', async () => {
    const app = await editBody(draft, 'Give 2 mg');
    app.editAsOtherAdmin('Give 4 mg');

    await press('Save draft');
    await press('Save my text');

    expect(app.getStoredProtocol()?.bodyMd).toBe('Give 2 mg');
  });

  it('saves as a new draft when another admin discarded it', async () => {
    const app = await editBody(draft, 'Give 2 mg');
    app.protocols.clear();

    await press('Save draft');
    await answerDialog('Save as new');

    expect(await screen.findByText('Give 2 mg')).toBeVisible();
    expect(app.protocols.size).toBe(1);
  });
});

describe('protocol review', () => {
  it('shows the diff of an edit before verification', async () => {
    await editBody(verified, 'Give 50 mg');

    await press('Save draft');

    expect(await screen.findByLabelText('Removed: Give 5 mg')).toBeVisible();
    expect(screen.getByLabelText('Added: Give 50 mg')).toBeVisible();
  });

  it('does not verify text that changed after it was displayed', async () => {
    const app = await openReview(draft);
    await press('Verify');
    app.editAsOtherAdmin('Give 500 mg');

    await answerDialog('Verify');

    expect(await screen.findByText('Give 500 mg')).toBeVisible();
    expect(app.getStoredProtocol()?.status).toBe('draft');
  });

  it('shows what each version in the history changed', async () => {
    await editBody(verified, 'Give 2 mg');
    await press('Save draft');
    await press('Verify');
    await answerDialog('Verify');
    await press(/^Seizures, Verified/);

    await press('More actions');
    await press('Version history');
    await press(/^Version 2/);

    expect(screen.getByLabelText('Added: Give 2 mg')).toBeVisible();
  });

  it('retires a protocol', async () => {
    await openReview(verified);

    await confirmSheetAction('Retire protocol', 'Retire');

    expect(
      await screen.findByRole('button', { name: /^Seizures, Retired/ }),
    ).toBeVisible();
  });

  it('discards a draft', async () => {
    await openReview(draft);

    await confirmSheetAction('Discard draft', 'Discard');

    expect(await screen.findByText('No protocols yet')).toBeVisible();
  });

  it('disables verification offline', async () => {
    const app = await openReview(draft);

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
  });
});
