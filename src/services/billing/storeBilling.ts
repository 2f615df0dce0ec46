import type { ApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import {
  confirmPurchase,
  type Entitlement,
  getEntitlement,
} from '../api/generated';
import {
  type Billing,
  BillingError,
  type Product,
  PRODUCT_PERIODS,
} from './billing';
import type { NativeStore } from './nativeStore';

const QUERY_TIMEOUT_MS = 15_000;
// The user may be entering a password or a card in the store's own sheet.
const INTERACTIVE_TIMEOUT_MS = 120_000;

export class StoreBilling implements Billing {
  constructor(
    /** Null in a build without the native module. */
    private readonly nativeStore: NativeStore | null,
    private readonly session: { client: ApiClient; userId: string },
  ) {}

  async getProducts(): Promise<Product[]> {
    const prices = await this.callStore(
      (store) => store.getPrices(Object.keys(PRODUCT_PERIODS)),
      QUERY_TIMEOUT_MS,
    );
    const products = Object.entries(PRODUCT_PERIODS).flatMap(([id, period]) =>
      prices
        .filter((price) => price.id === id)
        .map(({ price }) => ({ id, period, price })),
    );
    if (products.length === 0) {
      throw new BillingError('unavailable');
    }
    return products;
  }

  async purchase(productId: string): Promise<Entitlement> {
    const result = await this.callStore(
      (store) => store.purchase(productId, this.session.userId),
      INTERACTIVE_TIMEOUT_MS,
    );
    if (result.status !== 'purchased') {
      throw new BillingError(result.status);
    }
    const entitlement = await this.confirm(result.reference);
    if (entitlement.state !== 'active') {
      throw new BillingError('pending');
    }
    return entitlement;
  }

  async restore(): Promise<Entitlement> {
    const entitlement = await this.fetchEntitlement();
    // A subscription bought in the other store is known only to the server.
    return entitlement.state === 'active'
      ? entitlement
      : this.confirmOwnedPurchases(true);
  }

  async getEntitlement(): Promise<Entitlement> {
    const entitlement = await this.fetchEntitlement();
    // Finds a purchase that was pending, or that the server did not receive.
    return entitlement.state === 'active'
      ? entitlement
      : this.confirmOwnedPurchases(false).catch(() => entitlement);
  }

  private async fetchEntitlement(): Promise<Entitlement> {
    return (await getEntitlement({ client: this.session.client })).data;
  }

  private async confirmOwnedPurchases(
    shouldRefresh: boolean,
  ): Promise<Entitlement> {
    const references = await this.callStore(
      (store) => store.listPurchases(shouldRefresh),
      shouldRefresh ? INTERACTIVE_TIMEOUT_MS : QUERY_TIMEOUT_MS,
    );
    for (const reference of references) {
      const entitlement = await this.confirm(reference);
      if (entitlement.state === 'active') {
        return entitlement;
      }
    }
    throw new BillingError('nothingToRestore');
  }

  private async confirm(reference: string): Promise<Entitlement> {
    const body = { store: this.requireStore().name, reference };
    try {
      return (await confirmPurchase({ client: this.session.client, body }))
        .data;
    } catch (cause) {
      throw new BillingError(
        getErrorCode(cause) === 'purchase_conflict'
          ? 'otherAccount'
          : 'unconfirmed',
        { cause },
      );
    }
  }

  private requireStore(): NativeStore {
    if (!this.nativeStore) {
      throw new BillingError('unavailable');
    }
    return this.nativeStore;
  }

  private callStore<Result>(
    call: (store: NativeStore) => Promise<Result>,
    timeoutMs: number,
  ): Promise<Result> {
    const store = this.requireStore();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new BillingError('timeout')),
        timeoutMs,
      );
      call(store)
        .then(resolve, (cause: unknown) =>
          reject(new BillingError('refused', { cause })),
        )
        .finally(() => clearTimeout(timer));
    });
  }
}
