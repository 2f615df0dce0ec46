import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';

import { useServices } from '../store/contexts';

/** Keeps the display on while `isEnabled` and the calling screen is focused. */
export function useWakeLock(isEnabled: boolean): void {
  const { wakeLock } = useServices();
  const tag = useId();
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => {
    if (!isActive) {
      return;
    }
    void wakeLock.acquire(tag);
    return () => void wakeLock.release(tag);
  }, [isActive, wakeLock, tag]);
}
