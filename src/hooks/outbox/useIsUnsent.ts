import { selectUnsentRowIds } from '@/store/selectors/outbox';

import { useStoreSelector } from '../runtime/useStoreSelector';

/** True while the row shows a change that the server does not have yet. */
export function useIsUnsent(rowId: string | undefined): boolean {
  return useStoreSelector((state) => rowId !== undefined && selectUnsentRowIds(state).has(rowId));
}
