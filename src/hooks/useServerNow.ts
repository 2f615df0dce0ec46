import { useSession } from '../store/contexts';
import { useNow } from './useNow';

/** Like `useNow`, on the server's clock, for comparisons with times that it set. */
export function useServerNow(): number {
  useNow();
  return useSession().checkpoint.getServerTimeMs();
}
