import { selectUnsentItems } from '@/store/selectors/outbox';
import type { OutboxItem } from '@/store/slices/outbox';

import { useAppSelector } from '../runtime/useAppSelector';

/** Oldest first. Fixes are counted apart. */
export function useUnsentItems(): readonly OutboxItem[] {
  return useAppSelector(selectUnsentItems);
}

export function useUnsentFixCount(): number {
  return useAppSelector((state) => state.outbox.fixCount);
}
