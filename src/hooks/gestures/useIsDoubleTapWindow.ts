import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 500;

/** True briefly after mounting and after `contentKey` changes, when a tap was aimed at earlier content. */
export function useIsDoubleTapWindow(contentKey: string): boolean {
  const [stableKey, setStableKey] = useState<null | string>(null);
  useEffect(() => {
    const timer = setTimeout(() => setStableKey(contentKey), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return stableKey !== contentKey;
}
