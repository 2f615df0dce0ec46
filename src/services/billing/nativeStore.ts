import type { Purchase } from '../api/generated';

/** The native module in modules/store-billing. It grants nothing; the server does. */
export interface NativeStore {
  name: Purchase['store'];
  getPrices(productIds: string[]): Promise<{ id: string; price: string }[]>;
  purchase(
    productId: string,
    accountId: string,
  ): Promise<
    | { status: 'purchased'; reference: string }
    | { status: 'cancelled' | 'pending' }
  >;
  /** With `shouldRefresh`, the store may ask the user to sign in. */
  listPurchases(shouldRefresh: boolean): Promise<string[]>;
}
