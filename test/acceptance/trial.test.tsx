import { screen } from '@testing-library/react-native';

import { openTab, press } from '../support/actions';
import { createServerWithExpiredTrial } from '../support/expiredTrial';
import { renderApp } from '../support/renderApp';
import { createShiftWithNote } from '../sync/syncDevice';

test('acceptance check 11: shows the Paywall for Dosing after the trial and keeps Shifts readable', async () => {
  const server = createServerWithExpiredTrial();
  const start = new Date().toISOString();
  const end = new Date(Date.now() + 60 * 60 * 1000).toISOString();
  const shift = {
    ...createShiftWithNote('Medic 7'),
    id: 'shift',
    start,
    end,
    updatedAt: start,
  };
  server.database.publish(server.provider.id, 'shift', shift.id, shift);
  await renderApp({ server });

  await openTab('Dosing');
  expect(
    await screen.findByRole('button', { name: 'Purchase' }),
  ).toBeOnTheScreen();

  await openTab('Home');
  await press('Shifts');
  expect(await screen.findByText(/Medic 7/)).toBeOnTheScreen();
});
