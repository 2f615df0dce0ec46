import { screen } from '@testing-library/react-native';

import { createHospital } from '../factories/hospital';
import { createMedication } from '../factories/medications';
import { createProtocol } from '../factories/protocols';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { openTab, press, typeText } from '../support/actions';
import { createDevice } from '../support/device';
import { renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Search protocols, drugs and hospitals';

function createServerWithRecords() {
  const server = new InMemoryServer();
  server.publish('protocol', createProtocol());
  server.publish('medication', createMedication({ name: 'Midazolam' }));
  server.publish('hospital', createHospital());
  return server;
}

test.each([
  ['versed', /^Midazolam/],
  ['versed', /^Seizures/],
  ['alder', /^Alder General/],
])('offline, a search for %s finds %s', async (query, name) => {
  const app = await renderApp({ server: createServerWithRecords() });
  await app.setOnline(false);
  await typeText(SEARCH_LABEL, query);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('shows the days left in the trial', async () => {
  await renderApp();
  expect(screen.getByText('14 days left in your trial')).toBeOnTheScreen();
});

test('shows the age of the offline copy', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  expect(screen.getByText('Offline, synced just now')).toBeOnTheScreen();
});

test('calls medical control in one tap', async () => {
  const { device } = await renderApp();
  await press('Call medical control');
  expect(device.links.open).toHaveBeenCalledWith('tel:5415550100');
});

test('Dosing works after another screen has crashed', async () => {
  const server = createServerWithRecords();
  const device = createDevice(server);
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  Object.defineProperty(device, 'location', {
    get() {
      throw new Error('The location service is broken');
    },
  });
  await renderApp({ server, device });
  await openTab('Hospitals');
  await screen.findByText('This screen hit a problem');
  await openTab('Dosing');
  expect(
    await screen.findByRole('heading', { name: 'Dosing' }),
  ).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('Home and Dosing work while the encryption key cannot be read', async () => {
  const app = await renderApp({ server: createServerWithRecords() });
  const readSecret = app.device.secrets.get;
  app.device.secrets.get = (key) =>
    key === 'credentials'
      ? readSecret(key)
      : Promise.reject(new Error('The keystore is unavailable'));
  await app.restart();
  await openTab('Dosing');
  await press('No weight');
  expect(
    await screen.findByRole('button', { name: /^Midazolam/ }),
  ).toBeOnTheScreen();
});
