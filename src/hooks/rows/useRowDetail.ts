import type { CollectionName, RowByCollection } from '@domain/sync';
import { fetchRow } from '@/data/services/collections';
import { cacheActions } from '@/store/slices/cache';

import { useApiQuery, type ApiQuery } from '../requests/useApiQuery';
import { useRuntime } from '../runtime/useRuntime';
import { useRow } from './useRows';

interface RowDetail<Row> extends Pick<ApiQuery<Row>, 'error' | 'refetch'> {
  row: Row | undefined;
}

/** A row for a detail screen: from the cache or, if it is too old to be there, from the server. */
export function useRowDetail<Name extends CollectionName>(
  name: Name,
  id: string,
): RowDetail<RowByCollection[Name]> {
  const { store } = useRuntime();
  const row = useRow(name, id);
  const { error, refetch } = useApiQuery(
    [name, id],
    async (api) => {
      store.dispatch(cacheActions.rowsReceived({ [name]: [await fetchRow(api, name, id)] }));
      return null;
    },
    { enabled: row === undefined },
  );
  return { error: row ? null : error, refetch, row };
}
