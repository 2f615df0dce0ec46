import { screen } from '@testing-library/react-native';

import { createMedication } from '../../factories/medications';
import { createProtocol } from '../../factories/protocols';
import { InMemoryServer, PASSWORD } from '../../inMemoryServer/InMemoryServer';
import { answerDialog, openTab, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';
import { createShiftWithNote } from '../../sync/syncDevice';

type App = Awaited<ReturnType<typeof renderApp>>;

function createServerWithRecords() {
  const server = new InMemoryServer();
  server.publish('protocol', createProtocol());
  server.publish('medication', createMedication());
  return server;
}

function listUserKeys({ device, server }: App) {
  return [
    ...device.storage.values.keys(),
    ...device.secrets.values.keys(),
  ].filter((key) => key.includes(server.provider.id));
}

/** Restarts the app with one unsent shift in its storage. */
async function restartWithUnsentShift(app: App) {
  const updatedAt = new Date().toISOString();
  const change = {
    type: 'shift',
    id: 'a',
    record: { ...createShiftWithNote('unsent'), id: 'a', updatedAt },
  };
  const entry = {
    synced: { ...change, record: null },
    edit: { change, updatedAt },
  };
  app.device.storage.values.set(
    `${app.server.provider.id}:records:shift:a`,
    JSON.stringify(entry),
  );
  await app.restart();
}

test('signing out with an unsent edit warns about it', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await restartWithUnsentShift(app);
  await openTab('Settings');
  await press('Sign out');
  expect(
    await screen.findByText(/1 change hasn’t been sent/),
  ).toBeOnTheScreen();
});

test('a rejected edit is shown on Home and can be discarded', async () => {
  const app = await renderApp();
  app.server.failRoute('PUT /records/:type/:id', 422, 'invalid_input');
  await restartWithUnsentShift(app);
  await press(/1 change wasn’t accepted/);
  await press('Discard change');
  await answerDialog('Discard');
  expect(screen.queryByText(/^Shift: /)).toBeNull();
});

test('a second user on the device sees nothing of the first', async () => {
  const app = await renderApp({ server: createServerWithRecords() });
  app.server.database.addUser('second@jumpbag.example', PASSWORD, {
    agencyId: app.server.database.addAgency('Ridge Fire', '', false).id,
  });
  await openTab('Settings');
  await press('Sign out');
  await answerDialog('Sign out');
  await typeText('E-mail', 'second@jumpbag.example');
  await typeText('Password', PASSWORD);
  await press('Sign in');
  await typeText('Search protocols, drugs and hospitals', 'seizures');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test.each(['seizures', 'epinephrine'])(
  'after an agency change, %s of the old agency is not found',
  async (query) => {
    await renderApp({ server: createServerWithRecords() });
    await openTab('Settings');
    await press(/Change agency/);
    await press(/No agency/, 'radio');
    await press('Continue');
    await answerDialog('Leave');
    await openTab('Home');
    await typeText('Search protocols, drugs and hospitals', query);
    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  },
);

test('the theme choice survives a restart', async () => {
  const app = await renderApp();
  await openTab('Settings');
  await press('Dark', 'radio');
  await app.restart();
  await openTab('Settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a provider has no admin console', async () => {
  await renderApp();
  await openTab('Settings');
  expect(screen.queryByText('Admin console')).toBeNull();
});

describe('account deletion', () => {
  async function requestDeletion(role: 'provider' | 'admin') {
    const server = createServerWithRecords();
    const app = await renderApp({ server, user: server[role] });
    await openTab('Settings');
    await press('Delete account');
    return app;
  }

  test('says that it does not cancel a subscription', async () => {
    await requestDeletion('provider');
    expect(
      await screen.findByText(/does not cancel a subscription/),
    ).toBeOnTheScreen();
  });

  test('warns the last admin', async () => {
    await requestDeletion('admin');
    expect(await screen.findByText(/only admin/)).toBeOnTheScreen();
  });

  test('erases the device data', async () => {
    const app = await requestDeletion('provider');
    await answerDialog('Delete');
    await screen.findByText('Account deleted');
    expect(listUserKeys(app)).toEqual([]);
  });

  test('erases nothing when the server cannot be reached', async () => {
    const app = await requestDeletion('provider');
    await app.setOnline(false);
    await answerDialog('Delete');
    expect(await screen.findByText('Account not deleted')).toBeOnTheScreen();
    expect(listUserKeys(app)).not.toEqual([]);
  });

  test('on another device erases the data, files and reminders of this one', async () => {
    const app = await renderApp({ server: createServerWithRecords() });
    const file = { userId: app.server.provider.id, path: 'card.pdf' };
    await app.device.files.copyIn('data:,card', file);
    await app.device.reminders.schedule({
      id: 'a',
      certificationId: 'a',
      triggerTime: Infinity,
      title: '',
      body: '',
    });
    app.server.database.users.delete(app.server.provider.id);
    await app.sync();
    await screen.findByText('Account deleted');
    expect([
      listUserKeys(app),
      app.device.files.exists(file),
      await app.device.reminders.listScheduledIds(),
    ]).toEqual([[], false, []]);
  });
});
