import { useEffect, useState } from 'react';

// A glove in a moving vehicle often lands twice.
const DOUBLE_TAP_WINDOW_MS = 600;

/** `isBlocked` holds for the length of a double tap after `blockTaps`, and optionally after mount. */
export function useTapGuard({ isBlockedAtMount = false } = {}) {
  const [isBlocked, setIsBlocked] = useState(isBlockedAtMount);
  useEffect(() => {
    if (!isBlocked) {
      return;
    }
    const timer = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isBlocked]);
  return { isBlocked, blockTaps: () => setIsBlocked(true) };
}
