import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { PaywallScreen } from './PaywallScreen';

/** Shows the Paywall instead of a screen that is opened after expiry. A screen in use stays. */
export function PaywallGate({ children }: { children: ReactNode }) {
  const isExpired = useAccess().access.state === 'expired';
  const isFocused = useIsFocused();
  const [isLocked, setIsLocked] = useState(isExpired);
  const shouldLock = isExpired && (isLocked || !isFocused);
  if (shouldLock !== isLocked) {
    setIsLocked(shouldLock);
  }
  return shouldLock ? <PaywallScreen /> : children;
}
