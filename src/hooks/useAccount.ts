import { useSession } from '../store/contexts';
import { useRecord, useRecords } from './useRecords';

export function useAccount() {
  const { userId } = useSession();
  const account = useRecord('account', userId);
  const [agency] = useRecords('agency');
  const agencyId = account?.agencyId ?? null;
  return {
    userId,
    email: account?.email ?? '',
    agencyId,
    /** Undefined without an agency, and until the first sync. */
    agency,
    isAdmin: agencyId !== null && account?.role === 'admin',
  };
}
