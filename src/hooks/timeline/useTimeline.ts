import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { UNSYNCED_SEQ } from '@domain/fields';
import { groupOffers, type TimelineEntry } from '@domain/timeline';
import type { RequestError } from '@/data/requestError';
import { fetchTimelineEntries } from '@/data/services/timeline';

import type { ApiQuery } from '../requests/useApiQuery';
import { useRow } from '../rows/useRows';
import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';

function listNewestFirst(entries: TimelineEntry[]): TimelineEntry[] {
  return groupOffers(entries).sort(
    (a, b) => Date.parse(b.occurred_at) - Date.parse(a.occurred_at) || b.id - a.id,
  );
}

/** An operation's timeline, newest first. Each refetch requests only the entries not yet loaded. */
export function useTimeline(operationId: string): ApiQuery<TimelineEntry[]> {
  const { sessions } = useRuntime();
  const queryClient = useQueryClient();
  // A snapshot may follow a restore, after which entry ids repeat.
  const snapshotAt = useStoreSelector((state) => state.cache.replica.snapshotAt);
  const isStored = useRow('operations', operationId)?.seq !== UNSYNCED_SEQ;
  const { data, error, isLoading, refetch } = useQuery<TimelineEntry[], RequestError>({
    enabled: isStored,
    queryFn: async ({ queryKey }) => {
      const loadedEntries = queryClient.getQueryData<TimelineEntry[]>(queryKey) ?? [];
      const { api } = sessions.getSession();
      const newEntries = await fetchTimelineEntries(api, operationId, loadedEntries.at(-1)?.id);
      return [...loadedEntries, ...newEntries];
    },
    queryKey: ['timeline', operationId, snapshotAt],
    select: listNewestFirst,
    structuralSharing: false,
  });

  useEffect(() => {
    async function loadNewEntries(): Promise<void> {
      // A request in flight may predate the change, so it is awaited and followed by another.
      if (queryClient.isFetching({ queryKey: ['timeline', operationId] }) > 0) {
        await refetch({ cancelRefetch: false });
      }
      await refetch({ cancelRefetch: false });
    }
    return sessions.getSession().subscribeToTimeline(operationId, () => void loadNewEntries());
  }, [operationId, queryClient, refetch, sessions]);

  return { data, error, isLoading, refetch: () => void refetch() };
}
