import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { answerDialog, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function openConsoleRow(name: RegExp) {
  const server = new InMemoryServer();
  server.route('GET /agency', () => ({
    ...server.agency,
    joinCode: 'ABCD2345',
    requiresJoinCode: false,
  }));
  server.route('GET /agency/members', () => [server.admin, server.provider]);
  const app = await renderApp({ server, user: server.admin });
  await press('Admin console');
  await press(name);
  return app;
}

test('sends only the agency field that changed', async () => {
  const { server } = await openConsoleRow(/^Agency details/);
  const updateAgency = jest.fn();
  server.route('PATCH /agency', ({ body }) => updateAgency(body));
  await typeText('Medical control number', '541-555-0111');
  await press('Save');
  expect(updateAgency).toHaveBeenCalledWith({
    medicalControlPhone: '541-555-0111',
  });
});

test('keeps the typed text when saving fails offline', async () => {
  const app = await openConsoleRow(/^Agency details/);
  await typeText('Agency name', 'Lane County EMS');
  await app.setOnline(false);
  await press('Save');
  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('Agency name')).toHaveDisplayValue(
    'Lane County EMS',
  );
});

test('asks before leaving a changed form', async () => {
  await openConsoleRow(/^Agency details/);
  await typeText('Agency name', 'Lane County EMS');
  await press('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('shares the join code', async () => {
  const { device } = await openConsoleRow(/^Members/);
  await press('Share');
  expect(device.links.shareMessage).toHaveBeenCalledWith(
    expect.stringContaining('ABCD-2345'),
  );
});

test('makes a provider an admin after confirmation', async () => {
  const { server } = await openConsoleRow(/^Members/);
  const setRole = jest.fn();
  server.route('PUT /agency/members/:id', ({ params, body }) =>
    setRole(params.id, body),
  );
  await press(/^provider@/);
  await press('Make admin');
  await answerDialog('Change role');
  expect(setRole).toHaveBeenCalledWith(server.provider.id, { role: 'admin' });
});

test('warns the last admin before they give up the role', async () => {
  await openConsoleRow(/^Members/);
  await press(/^admin@/);
  await press('Remove admin role');
  expect(await screen.findByText(/only admin/)).toBeOnTheScreen();
});
