import { screen } from '@testing-library/react-native';

import { createProtocol } from '../../factories/protocols';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { openTab, press } from '../../support/actions';
import {
  createServerWithExpiredTrial,
  DAY_MS,
} from '../../support/expiredTrial';
import { renderApp } from '../../support/renderApp';

const EXPIRED_HEADLINE = 'Your trial or subscription has ended';

afterEach(() => jest.restoreAllMocks());

async function openPaywall() {
  const app = await renderApp({ server: createServerWithExpiredTrial() });
  await openTab('Protocols');
  await screen.findByText('$59.99 a year');
  return app;
}

function shiftClock(dayCount: number) {
  const shiftedTime = new Date().getTime() + dayCount * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(shiftedTime);
}

const isPaywallShown = () => screen.queryByText('Restore purchases') !== null;

test('a purchase unlocks the screen that was opened', async () => {
  await openPaywall();
  await press(/Monthly/, 'radio');
  await press('Purchase');
  expect(screen.getByRole('heading', { name: 'Protocols' })).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['pend', 'Waiting for approval'],
  ['refuse', 'The store refused the request'],
] as const)(
  'when the store is set to %s, the Paywall says so',
  async (behavior, expected) => {
    const { device } = await openPaywall();
    device.billing.setBehavior(behavior);
    await press('Purchase');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('a purchase that the server has not confirmed unlocks nothing', async () => {
  const { server } = await openPaywall();
  server.failRoute('POST /purchases', 503, 'unavailable');
  await press('Purchase');
  expect(
    await screen.findByText(/couldn’t confirm the purchase/),
  ).toBeOnTheScreen();
});

test('a purchase that the server missed is confirmed at the next launch', async () => {
  const app = await openPaywall();
  await app.setOnline(false);
  await press('Purchase');
  screen.unmount();
  app.device.network.setOnline(true);
  await renderApp({ ...app, user: null });
  await openTab('Protocols');
  expect(isPaywallShown()).toBe(false);
});

test('restoring without a purchase says that there is nothing to restore', async () => {
  await openPaywall();
  await press('Restore purchases');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('restoring a purchase of the store account unlocks the screen', async () => {
  const { device, server } = await openPaywall();
  device.billing.references = [`jumpbag.yearly:${server.provider.id}`];
  await press('Restore purchases');
  expect(isPaywallShown()).toBe(false);
});

test('a protocol on screen stays when the trial ends', async () => {
  const server = new InMemoryServer();
  server.publish('protocol', createProtocol());
  const app = await renderApp({ server });
  await openTab('Protocols');
  await press(/^Seizures/);
  await app.device.billing.setState('expired');
  await app.sync();
  expect(screen.getByText(/Check blood glucose/)).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText(EXPIRED_HEADLINE)).toBeOnTheScreen();
});

test('turning the clock back offline does not restore the trial', async () => {
  const app = await openPaywall();
  await app.setOnline(false);
  shiftClock(-10);
  await app.restart();
  await openTab('Dosing');
  expect(isPaywallShown()).toBe(true);
});

describe('a subscriber who is offline after the 30 paid days', () => {
  async function launchAfterDays(dayCount: number) {
    const app = await openPaywall();
    await press('Purchase');
    await app.setOnline(false);
    shiftClock(dayCount);
    await app.restart();
  }

  test('sees a banner and keeps access for 7 days', async () => {
    await launchAfterDays(36.5);
    expect(
      screen.getByText('Renewal not confirmed: 1 day left'),
    ).toBeOnTheScreen();
    await openTab('Dosing');
    expect(isPaywallShown()).toBe(false);
  });

  test('is locked after them', async () => {
    await launchAfterDays(37.5);
    await openTab('Dosing');
    expect(isPaywallShown()).toBe(true);
  });
});
