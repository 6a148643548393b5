import { useMemo } from 'react';

import type { Operation } from '@domain/operations';
import { useRows } from '@/hooks/rows/useRows';

/** The most urgent first, then the newest. */
export function useOpenOperations(): Operation[] {
  const operations = useRows('operations');
  return useMemo(
    () =>
      operations
        .filter(({ status }) => status === 'open')
        .sort(
          (a, b) => a.priority - b.priority || Date.parse(b.opened_at) - Date.parse(a.opened_at),
        ),
    [operations],
  );
}

/** The most recently opened first. History pages have the same order, so each one appends. */
export function useClosedOperations(): Operation[] {
  const operations = useRows('operations');
  return useMemo(
    () =>
      operations
        .filter(({ status }) => status === 'closed')
        .sort((a, b) => Date.parse(b.opened_at) - Date.parse(a.opened_at)),
    [operations],
  );
}
