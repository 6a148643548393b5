import type { CollectionName, RowByCollection } from '@domain/sync';
import { selectRow, selectRows, selectRowTable } from '@/store/selectors/rows';
import type { RowTable } from '@/types/rows';

import { useStoreSelector } from '../runtime/useStoreSelector';

// All of these show the server's rows with the member's unsent writes laid over them.

export function useRows<Name extends CollectionName>(name: Name): readonly RowByCollection[Name][] {
  return useStoreSelector((state) => selectRows(state, name));
}

export function useRow<Name extends CollectionName>(
  name: Name,
  id: null | string | undefined,
): RowByCollection[Name] | undefined {
  return useStoreSelector((state) => selectRow(state, name, id));
}

/** For lookups by id. Includes tombstones. */
export function useRowTable<Name extends CollectionName>(name: Name): RowTable<Name> {
  return useStoreSelector((state) => selectRowTable(state, name));
}
