import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { AlertReceipt, AlertTally } from '@domain/alerts';
import type { Page } from '@domain/fields';
import type { RequestError } from '@/data/requestError';
import { fetchAlertReceipts } from '@/data/services/alerts';

import { useRuntime } from '../runtime/useRuntime';

const REFETCH_DELAY_MS = 250;
const RETRY_DELAY_MS = 5000;

interface AlertReceipts {
  error: null | RequestError;
  loadMore: () => void;
  /** Undefined until the first page has loaded. */
  receipts: AlertReceipt[] | undefined;
}

/** Every recipient's receipt, refetched when `tally` changes. Devices replicate only their own. */
export function useAlertReceipts(tally: AlertTally): AlertReceipts {
  const { sessions } = useRuntime();
  const { data, error, fetchNextPage, hasNextPage, isFetching, refetch } = useInfiniteQuery<
    { tallySeq: number } & Page<AlertReceipt>,
    RequestError
  >({
    getNextPageParam: ({ next }) => next,
    initialPageParam: undefined,
    queryFn: async ({ pageParam }) => ({
      ...(await fetchAlertReceipts(sessions.getSession().api, tally.id, { after: pageParam })),
      tallySeq: tally.seq,
    }),
    queryKey: ['alertReceipts', tally.id],
  });
  const isOutdated = error !== null || data?.pages[0]?.tallySeq !== tally.seq;

  useEffect(() => {
    if (!isOutdated || isFetching) {
      return;
    }
    const timer = setTimeout(() => void refetch(), error ? RETRY_DELAY_MS : REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, isFetching, isOutdated, refetch]);

  // A receipt that is acknowledged between two page requests is in both pages.
  const entries = data?.pages.flatMap(({ items }) => items.map((item) => [item.id, item] as const));
  return {
    error,
    loadMore: () => {
      if (hasNextPage) {
        void fetchNextPage();
      }
    },
    receipts: entries && [...new Map(entries).values()],
  };
}
