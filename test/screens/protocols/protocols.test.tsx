import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createProtocol } from '../../factories/protocols';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { openTab, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

const seizures = createProtocol();
const burns = createProtocol({
  title: 'Burns',
  category: 'Trauma',
  bodyMd: 'Cool the burn.',
});

async function openList(...protocols: (typeof seizures)[]) {
  const server = new InMemoryServer();
  server.publish('protocol', ...protocols);
  const app = await renderApp({ server });
  await openTab('Protocols');
  return app;
}

async function openProtocol(protocol = seizures) {
  const app = await openList(protocol);
  await press(/^Seizures/);
  return app;
}

describe('protocol list', () => {
  it('shows the badge and the version date', async () => {
    await openList(seizures);

    expect(
      await screen.findByRole('button', { name: /^Seizures/ }),
    ).toHaveTextContent(/Verified.*v1 · Mar 4, 2026/);
  });

  it('filters by category', async () => {
    await openList(seizures, burns);

    await press('Trauma', 'checkbox');

    expect(screen.getByText('Burns')).toBeVisible();
    expect(screen.queryByText('Seizures')).toBeNull();
  });

  it('lists an opened protocol under Recent', async () => {
    await openProtocol();

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Recent' })).toBeVisible();
  });

  it('keeps a favorite after a restart', async () => {
    const app = await openProtocol();
    await press('Add to favorites');

    await app.restart();
    await openTab('Protocols');

    expect(
      await screen.findByRole('heading', { name: 'Favorites' }),
    ).toBeVisible();
  });

  it('marks a new version Updated until it is opened', async () => {
    const app = await openList(seizures);
    app.server.publish('protocol', {
      ...seizures,
      version: 2,
      verifiedAt: '2099-01-01T00:00:00Z',
    });
    await app.sync();

    await press(/^Seizures.*Updated$/);
    await press('Back');

    expect(screen.queryByText('Updated')).toBeNull();
  });

  it('offers the agency choice without an agency', async () => {
    const server = new InMemoryServer();
    await renderApp({
      server,
      user: server.database.addUser('solo@jumpbag.example', 'password'),
    });
    await press(/^No agency/, 'radio');
    await press('Continue');

    await openTab('Protocols');

    expect(await screen.findByText('Protocols unavailable')).toBeVisible();
  });
});

describe('protocol search', () => {
  it('opens a brand name match at its section, offline', async () => {
    const app = await openList(seizures, burns);
    await app.setOnline(false);

    await typeText('Search protocols', 'versed');
    await press(/^Seizures, Treatment, 1. Give midazolam 0.2 mg\/kg/);

    expect(screen.getByTestId('highlightedSection')).toHaveTextContent(
      /^Treatment/,
    );
  });

  it('drops a result when its protocol is retired', async () => {
    const app = await openList(seizures, burns);
    await typeText('Search protocols', 'sz');
    await screen.findByText('Seizures');

    app.server.unpublish('protocol', seizures.id);
    await app.sync();

    expect(await screen.findByText('No protocol matches')).toBeVisible();
  });
});

describe('protocol detail', () => {
  it('names the verifier', async () => {
    await openProtocol();

    expect(screen.getByText('Verified by admin@jumpbag.example')).toBeVisible();
  });

  it('jumps to a section', async () => {
    await openProtocol();

    await press('Sections');
    await press('Assessment');

    expect(screen.getByTestId('highlightedSection')).toHaveTextContent(
      /Check blood glucose/,
    );
  });

  it('opens the original pages of an imported protocol', async () => {
    const page = {
      fileId: seizures.id,
      pageNumber: 12,
      width: 850,
      height: 1100,
    };
    await openProtocol({ ...seizures, originalPages: [page] });

    await press('Original pages');

    expect(await screen.findByText('Original page 12')).toBeVisible();
  });

  it('announces a version that arrives while reading', async () => {
    const app = await openProtocol();

    app.server.publish('protocol', { ...seizures, version: 2 });
    await app.sync();

    expect(await screen.findByText('Just updated to version 2')).toBeVisible();
  });

  it('stops showing a protocol that is retired while reading', async () => {
    const app = await openProtocol();

    app.server.unpublish('protocol', seizures.id);
    await app.sync();

    expect(await screen.findByText('Not on this phone')).toBeVisible();
  });

  it('displays signs, markers, step numbers and cells as written', async () => {
    await openProtocol(
      createProtocol({
        bodyMd:
          '>60 kg: 0.1*weight*2 (c)\n+ LOC\n- nausea\n5. Treat\n   a. Adult\n\n| <5 kg | 1 mg |',
      }),
    );

    for (const text of [
      '>60 kg: 0.1*weight*2 (c)',
      '+',
      '-',
      '5.',
      'a.',
      '<5 kg',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('does not load a remote image', async () => {
    await openProtocol(
      createProtocol({ bodyMd: '![Rule of nines](https://example.org/a.png)' }),
    );

    expect(screen.getByText('[Picture not shown] Rule of nines')).toBeVisible();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it('opens a phone link', async () => {
    const app = await openProtocol(
      createProtocol({ bodyMd: '[Poison control](tel:18002221222)' }),
    );

    fireEvent.press(screen.getByRole('link', { name: 'Poison control' }));

    expect(app.device.links.open).toHaveBeenCalledWith('tel:18002221222');
  });
});
