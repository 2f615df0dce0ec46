import type { Entitlement, Purchase } from '../../src/services/api/generated';
import type { Database } from './database';
import { HttpError, type Request, type Router } from './router';

const DAY_MS = 24 * 60 * 60 * 1000;

export function addBillingRoutes(router: Router, database: Database): void {
  const subscriptionsByUserId = new Map<
    string,
    { productId: string; paidThroughAt: string }
  >();
  const getTimeInDays = (dayCount: number) =>
    new Date(database.getTime().getTime() + dayCount * DAY_MS).toISOString();

  function getEntitlement(request: Request): Entitlement {
    const { id, trialEndsAt } = database.authenticate(request);
    const subscription = subscriptionsByUserId.get(id);
    const serverTime = getTimeInDays(0);
    const unpaidState = serverTime < trialEndsAt ? 'trial' : 'expired';
    return {
      state: subscription ? 'active' : unpaidState,
      trialEndsAt,
      productId: null,
      paidThroughAt: null,
      ...subscription,
      serverTime,
    };
  }

  router.route('GET /entitlement', getEntitlement);

  router.route('POST /purchases', (request) => {
    const userId = database.authenticate(request).id;
    const [productId = '', purchaserId] = (
      request.body as Purchase
    ).reference.split(':');
    if (purchaserId !== userId) {
      throw new HttpError(409, 'purchase_conflict');
    }
    subscriptionsByUserId.set(userId, {
      productId,
      paidThroughAt: getTimeInDays(30),
    });
    return getEntitlement(request);
  });

  router.route('PUT /dev/entitlement/:state', (request) => {
    const account = database.authenticate(request);
    const { state } = request.params;
    subscriptionsByUserId.delete(account.id);
    if (state === 'active') {
      subscriptionsByUserId.set(account.id, {
        productId: 'jumpbag.yearly',
        paidThroughAt: getTimeInDays(365),
      });
    }
    database.updateAccount(account, {
      trialEndsAt: getTimeInDays(state === 'trial' ? 14 : -1),
    });
  });
}
