import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { showToast } from '../components';
import { advanceClock } from '../domain/entitlement/monotonicClock';
import { i18n } from '../localization/i18n';
import type { Entitlement } from '../services/api/generated';
import { useServices, useSession } from '../store/contexts';
import { ENTITLEMENT } from '../store/entitlement';
import { useStoredValue } from './useCollection';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useRecord } from './useRecords';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** The session's Billing calls. Each stores the entitlement that it receives. */
function useBilling() {
  const { createBilling } = useServices();
  const session = useSession();
  const { updateValue } = useStoredValue(ENTITLEMENT);
  return useMemo(() => {
    const billing = createBilling(session);
    const storeEntitlement = (entitlement: Entitlement) => {
      const clock = {
        serverTimeMs: Date.parse(entitlement.serverTime),
        deviceTimeMs: Date.now(),
      };
      // A slow reply must not replace the entitlement of a later purchase.
      return updateValue((known) =>
        known && Date.parse(known.entitlement.serverTime) > clock.serverTimeMs
          ? known
          : { entitlement, clock },
      );
    };
    return {
      getProducts: () => billing.getProducts(),
      purchase: (productId: string) =>
        billing.purchase(productId).then(storeEntitlement),
      restore: () => billing.restore().then(storeEntitlement),
      // On a failure the last known entitlement stands.
      refresh: () =>
        void billing.getEntitlement().then(storeEntitlement, () => undefined),
      recordElapsedTime: () =>
        void updateValue(
          (known) =>
            known && { ...known, clock: advanceClock(known.clock, Date.now()) },
        ),
    };
  }, [createBilling, session, updateValue]);
}

/** Refreshes on launch, foreground, reconnect, an account change and an interval. */
export function useEntitlementRefresh(): void {
  const { refresh, recordElapsedTime } = useBilling();
  const account = useRecord('account', useSession().userId);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    function updateEntitlement(): void {
      recordElapsedTime();
      if (isForeground && isOnline) {
        refresh();
      }
    }
    updateEntitlement();
    const timer = setInterval(updateEntitlement, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh, recordElapsedTime, account, isForeground, isOnline]);
}

export function usePaywall() {
  const { getProducts, purchase, restore, refresh } = useBilling();
  useEffect(refresh, [refresh]);
  return {
    products: useQuery({ queryKey: ['products'], queryFn: getProducts }),
    checkout: useMutation({
      mutationFn: (request: { productId: string } | 'restore') =>
        request === 'restore' ? restore() : purchase(request.productId),
      onSuccess: () =>
        showToast({ tone: 'success', title: i18n.t('billing.activated') }),
    }),
  };
}
