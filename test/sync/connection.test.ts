import { CanceledError } from 'axios';

import { createApiClient } from '../../src/services/api/client';
import { getAccount } from '../../src/services/api/generated';
import { subscribeToLiveUpdates } from '../../src/services/sync/liveUpdates';
import { retryFailedSyncs } from '../../src/services/sync/retryFailedSyncs';
import { createFakeNetwork } from '../fakes/network';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { createSyncDevice } from './syncDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request without a response times out after 15 s', async () => {
  const client = createApiClient({
    baseUrl: 'http://localhost',
    adapter: ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal?.addEventListener?.('abort', () => reject(new CanceledError())),
      ),
  });
  const result = getAccount({ client }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toMatchObject({ code: 'timeout' });
});

test('a failed sync is retried', async () => {
  const phone = await createSyncDevice(new InMemoryServer());
  retryFailedSyncs(phone.getSession().syncEngine);
  await phone.writeShift('a', 'queued');
  phone.network.setOnline(false);
  await phone.sync();
  phone.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.getState().edits).toEqual([]);
});

describe('live updates', () => {
  function subscribe() {
    const network = createFakeNetwork(new InMemoryServer());
    const openSocket = jest.spyOn(network, 'openSocket');
    const onChange = jest.fn();
    subscribeToLiveUpdates({
      network,
      baseUrl: 'https://localhost',
      token: 'abc',
      onChange,
    });
    return {
      onChange,
      openSocket,
      getSocket: () => openSocket.mock.lastCall![1],
    };
  }

  test('send the token as a message, not in the URL', () => {
    const { openSocket, getSocket } = subscribe();
    const send = jest.fn();
    getSocket().onOpen(send);
    expect([openSocket.mock.lastCall?.[0], send.mock.lastCall]).toEqual([
      'wss://localhost/live',
      ['{"token":"abc"}'],
    ]);
  });

  test('prompt a sync when the server closes them as unauthorized', () => {
    const { onChange, getSocket } = subscribe();
    getSocket().onClose(4401);
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('reconnect after a growing delay', () => {
    const { openSocket, getSocket } = subscribe();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const connectionCounts = [1, 2, 3].map(() => {
      getSocket().onClose(1006);
      jest.advanceTimersByTime(2000);
      return openSocket.mock.calls.length;
    });
    expect(connectionCounts).toEqual([2, 3, 3]);
  });
});
