import { createApiClient } from '../api/client';
import type { NativeStore } from './nativeStore';
import { StoreBilling } from './storeBilling';

const session = {
  client: createApiClient({ baseUrl: 'http://localhost' }),
  userId: 'user',
};
const createPendingPromise = () => new Promise<never>(() => {});
const hangingStore: NativeStore = {
  name: 'appStore',
  getPrices: createPendingPromise,
  purchase: createPendingPromise,
  listPurchases: createPendingPromise,
};

afterEach(() => jest.useRealTimers());

test('purchases are unavailable without the native module', async () => {
  await expect(
    new StoreBilling(null, session).getProducts(),
  ).rejects.toMatchObject({ failure: 'unavailable' });
});

test('a purchase that hangs times out', async () => {
  jest.useFakeTimers();
  const result = new StoreBilling(hangingStore, session)
    .purchase('jumpbag.monthly')
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await result).toMatchObject({ failure: 'timeout' });
});
