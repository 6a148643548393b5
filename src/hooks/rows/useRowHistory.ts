import { useInfiniteQuery } from '@tanstack/react-query';

import type { CollectionName } from '@domain/sync';
import type { RequestError } from '@/data/requestError';
import { fetchRowPage } from '@/data/services/collections';
import { cacheActions } from '@/store/slices/cache';

import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';

interface RowHistory {
  error: null | RequestError;
  hasMore: boolean;
  isLoading: boolean;
  loadMore: () => void;
}

/** Pages rows that the bounded cache may lack into it, newest first. Read them with `useRows`. */
export function useRowHistory(
  name: CollectionName,
  filters: Record<string, string>,
  isEnabled = true,
): RowHistory {
  const { sessions, store } = useRuntime();
  // A snapshot evicts paged-in rows, so paging starts over after each one.
  const snapshotAt = useStoreSelector((state) => state.cache.replica.snapshotAt);
  const query = useInfiniteQuery<{ next: null | string }, RequestError>({
    enabled: isEnabled,
    getNextPageParam: ({ next }) => next,
    initialPageParam: undefined,
    queryFn: async ({ pageParam }) => {
      const { items, next } = await fetchRowPage(sessions.getSession().api, name, {
        ...filters,
        after: pageParam,
      });
      store.dispatch(cacheActions.rowsReceived({ [name]: items }));
      return { next };
    },
    queryKey: ['history', name, filters, snapshotAt],
    // Sync keeps loaded rows current.
    staleTime: Infinity,
  });
  return {
    error: query.error,
    hasMore: query.data === undefined || query.hasNextPage,
    isLoading: query.isFetching,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
