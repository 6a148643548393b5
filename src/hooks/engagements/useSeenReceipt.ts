import { useEffect } from 'react';

import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';

/** Reports the offer as seen once the calling component is mounted with the app in the foreground. */
export function useSeenReceipt(offerId: string): void {
  const { sessions } = useRuntime();
  const isForeground = useStoreSelector((state) => state.deviceStatus.isForeground);
  useEffect(() => {
    if (isForeground) {
      sessions.findSession()?.offerReceipts.markSeen(offerId);
    }
  }, [isForeground, offerId, sessions]);
}
