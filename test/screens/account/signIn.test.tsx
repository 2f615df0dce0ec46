import { screen } from '@testing-library/react-native';

import { PASSWORD } from '../../inMemoryServer/InMemoryServer';
import { answerDialog, openTab, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function submitSignIn(email: string, password: string) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await press('Sign in');
}

test('signs in whatever the case and outer spaces of the e-mail', async () => {
  await renderApp({ user: null });
  await submitSignIn(' Provider@Jumpbag.example ', PASSWORD);
  expect(await screen.findByText('Test County EMS')).toBeOnTheScreen();
});

test('names a wrong password under its field', async () => {
  await renderApp({ user: null });
  await submitSignIn('provider@jumpbag.example', 'incorrect');
  expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
});

test('says that signing in needs a connection', async () => {
  const app = await renderApp({ user: null });
  await app.setOnline(false);
  await submitSignIn('provider@jumpbag.example', PASSWORD);
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

test('stays signed in after a restart without a connection', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await app.restart();
  expect(screen.getByText('Test County EMS')).toBeOnTheScreen();
});

test('ignores a token that survived a reinstall', async () => {
  const app = await renderApp();
  app.device.storage.values.clear();
  await app.restart();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('returns to sign-in on a 401 and keeps the stored data', async () => {
  const { server, device, sync } = await renderApp();
  const storedKeys = [...device.storage.values.keys()];
  server.database.userIdsByToken.clear();
  await sync();
  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect([...device.storage.values.keys()]).toEqual(storedKeys);
});

test('deletes the token on sign-out', async () => {
  const { device } = await renderApp();
  await openTab('Settings');
  await press('Sign out');
  await answerDialog('Sign out');
  expect(device.secrets.values.has('credentials')).toBe(false);
});

test('leads a new account through the agency choice to Home', async () => {
  await renderApp({ user: null });
  await press(/Create an account/);
  await typeText('E-mail', 'new@jumpbag.example');
  await typeText('Password', PASSWORD);
  await press('Create account');
  await press(/Test County EMS/, 'radio');
  await press('Continue');
  expect(await screen.findByLabelText('Home tab')).toBeOnTheScreen();
});

test('joins an unlisted agency by its code', async () => {
  const { server } = await renderApp({ user: null });
  const agency = server.database.addAgency('Ridge Fire', 'Oregon', false);
  server.database.addUser('new@jumpbag.example', PASSWORD);
  await submitSignIn('new@jumpbag.example', PASSWORD);
  await press(/Enter a join code/);
  await typeText('Join code', agency.joinCode);
  await press('Join agency');
  expect(await screen.findByText('Ridge Fire')).toBeOnTheScreen();
});
