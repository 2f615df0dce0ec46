import { useEffect, useState } from 'react';

import { useServices } from '../store/contexts';

/** False without a network. With one, a request can still fail as `offline`. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
