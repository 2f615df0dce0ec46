import { screen } from '@testing-library/react-native';

import { createDraftProtocol, createProtocol } from '../factories/protocols';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { addProtocolRoutes } from '../inMemoryServer/protocolRoutes';
import { answerDialog, openTab, press } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('acceptance check 7: renders a protocol offline, and the assistant asks for a connection', async () => {
  const server = new InMemoryServer();
  server.publish('protocol', createProtocol());
  const app = await renderApp({ server });
  await app.setOnline(false);
  await app.restart();

  await openTab('Protocols');
  await press(/^Seizures/);
  expect(
    screen.getByText('Give midazolam 0.2 mg/kg IM, maximum 10 mg.'),
  ).toBeVisible();

  await press('Ask about this');
  expect(
    await screen.findByText(
      'Assistant needs a connection. Protocols are available offline.',
    ),
  ).toBeVisible();
});

it('acceptance check 12: shows a verified draft to a provider after the next sync', async () => {
  const server = new InMemoryServer();
  addProtocolRoutes(server, createDraftProtocol());
  const { device } = await renderApp({ server });
  await openTab('Protocols');
  expect(await screen.findByText('No protocols yet')).toBeVisible();
  screen.unmount();

  await renderApp({ server, user: server.admin });
  await press(/^Admin console/);
  await press(/^Protocols,/);
  await press(/^Seizures, Draft/);
  await press('Verify');
  await answerDialog('Verify');
  screen.unmount();

  await renderApp({ server, device, user: null });
  await openTab('Protocols');
  expect(
    await screen.findByRole('button', { name: /^Seizures/ }),
  ).toHaveTextContent(/Verified/);
});
