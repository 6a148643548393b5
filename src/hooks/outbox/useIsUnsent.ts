import { selectUnsentRowIds } from '@/store/selectors/outbox';

import { useAppSelector } from '../runtime/useAppSelector';

/** True while the row shows a change that the server does not have yet. */
export function useIsUnsent(rowId: string | undefined): boolean {
  return useAppSelector((state) => rowId !== undefined && selectUnsentRowIds(state).has(rowId));
}
