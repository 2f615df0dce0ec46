import { type Access, resolveAccess } from '../domain/entitlement/access';
import { advanceClock } from '../domain/entitlement/monotonicClock';
import { useSession } from '../store/contexts';
import { ENTITLEMENT } from '../store/entitlement';
import { useStoredValue } from './useCollection';
import { useNow } from './useNow';
import { useRecord } from './useRecords';

/** What the user may open now, from the last entitlement that the server sent. */
export function useAccess() {
  const { value: known } = useStoredValue(ENTITLEMENT);
  const account = useRecord('account', useSession().userId);
  const now = useNow();
  const entitlement =
    known?.entitlement ??
    (account && {
      trialEndsAt: account.trialEndsAt,
      paidThroughAt: null,
      productId: null,
    });
  const serverTimeMs = known
    ? advanceClock(known.clock, now).serverTimeMs
    : now;
  const access: Access = entitlement
    ? resolveAccess(entitlement, serverTimeMs)
    : { state: 'expired' };
  return { access, entitlement };
}
