import { fetchMessagePage } from '@/data/services/messages';
import { cacheActions } from '@/store/slices/cache';

import { useApiQuery, type ApiQuery } from '../requests/useApiQuery';
import { useRuntime } from '../runtime/useRuntime';

const PAGE_SIZE = 50;

/** Loads the page below `beforeOrdinal`, or the latest page, into the cache. `data` is its length. */
export function useMessagePage(channelId: string, beforeOrdinal?: number): ApiQuery<number> {
  const { store } = useRuntime();
  return useApiQuery(['messagePage', channelId, beforeOrdinal], async (api) => {
    const { items } = await fetchMessagePage(api, channelId, {
      before_ordinal: beforeOrdinal,
      limit: PAGE_SIZE,
    });
    store.dispatch(cacheActions.rowsReceived({ messages: items }));
    return items.length;
  });
}
