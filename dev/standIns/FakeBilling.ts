import type { ApiClient } from '../../src/services/api/client';
import type { Entitlement } from '../../src/services/api/generated';
import type { CreateBilling } from '../../src/services/billing/billing';
import type { NativeStore } from '../../src/services/billing/nativeStore';
import { StoreBilling } from '../../src/services/billing/storeBilling';

export const STORE_BEHAVIORS = [
  'succeed',
  'cancel',
  'pend',
  'refuse',
  'hang',
] as const;

const PRICES = [
  { id: 'jumpbag.monthly', price: '$7.99' },
  { id: 'jumpbag.yearly', price: '$59.99' },
];

/** The release Billing over a fake store, whose purchases the dev server honors. */
export class FakeBilling {
  /** What the store does with each call. `cancel` and `pend` apply to a purchase. */
  behavior: (typeof STORE_BEHAVIORS)[number] = 'succeed';
  /** The purchases of the store account. */
  references: string[] = [];

  private client: ApiClient | undefined;

  readonly store: NativeStore = {
    name: 'appStore',
    getPrices: () => this.answer(() => PRICES),
    listPurchases: () => this.answer(() => this.references),
    purchase: (productId, accountId) =>
      this.answer(() => {
        if (this.behavior !== 'succeed') {
          return { status: this.behavior === 'pend' ? 'pending' : 'cancelled' };
        }
        const reference = `${productId}:${accountId}`;
        this.references = [reference];
        return { status: 'purchased', reference };
      }),
  };

  readonly createBilling: CreateBilling = (session) => {
    this.client = session.client;
    return new StoreBilling(this.store, session);
  };

  setBehavior(behavior: FakeBilling['behavior']): void {
    this.behavior = behavior;
  }

  /** Sets the state of the signed-in user on the server. */
  async setState(state: Entitlement['state']): Promise<void> {
    this.references = [];
    await this.client?.put({
      url: `/dev/entitlement/${state}`,
      security: [{ type: 'http', scheme: 'bearer' }],
    });
  }

  private async answer<Result>(getResult: () => Result): Promise<Result> {
    if (this.behavior === 'refuse') {
      throw new Error('The fake store is set to refuse');
    }
    return this.behavior === 'hang' ? new Promise(() => {}) : getResult();
  }
}
