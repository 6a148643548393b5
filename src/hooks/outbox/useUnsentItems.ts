import { selectUnsentItems } from '@/store/selectors/outbox';
import type { OutboxItem } from '@/store/slices/outbox';

import { useStoreSelector } from '../runtime/useStoreSelector';

/** Oldest first. Fixes are counted apart. */
export function useUnsentItems(): readonly OutboxItem[] {
  return useStoreSelector(selectUnsentItems);
}

export function useUnsentFixCount(): number {
  return useStoreSelector((state) => state.outbox.fixCount);
}
