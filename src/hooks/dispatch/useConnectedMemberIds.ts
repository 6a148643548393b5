import { useMemo } from 'react';

import { SECOND_MS } from '@domain/time';
import { fetchPresence } from '@/data/services/paging';
import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';
import { useApiQuery } from '@/hooks/requests/useApiQuery';
import { useConnection } from '@/hooks/session/useConnection';

const REFETCH_INTERVAL_MS = 3 * SECOND_MS;

/** Null while presence is unknown, as it is offline. For dispatchers only. */
export function useConnectedMemberIds(): null | ReadonlySet<string> {
  const isOnline = useConnection().status === 'online';
  const isVisible = useIsScreenVisible();
  const { data, error } = useApiQuery(['presence'], fetchPresence, {
    enabled: isOnline && isVisible,
    refetchInterval: REFETCH_INTERVAL_MS,
    staleTime: 0,
  });
  const presence = isOnline && error === null ? data : undefined;
  return useMemo(() => (presence ? new Set(presence.connected_member_ids) : null), [presence]);
}
