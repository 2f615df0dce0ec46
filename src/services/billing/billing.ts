import type { ApiClient } from '../api/client';
import type { Entitlement } from '../api/generated';

export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export type BillingFailure =
  | 'cancelled'
  | 'pending'
  | 'refused'
  | 'timeout'
  | 'unavailable'
  | 'nothingToRestore'
  | 'otherAccount'
  | 'unconfirmed';

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    options?: ErrorOptions,
  ) {
    super(`Billing call failed: ${failure}`, options);
  }
}

/** Every entitlement that it returns is the server's. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export type CreateBilling = (session: {
  client: ApiClient;
  userId: string;
}) => Billing;

export const PRODUCT_PERIODS: Record<string, Product['period']> = {
  'jumpbag.yearly': 'yearly',
  'jumpbag.monthly': 'monthly',
};
