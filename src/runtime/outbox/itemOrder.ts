import { getWriteDefinition } from '@/data/writes';
import type { OutboxItem } from '@/store/slices/outbox';

/** The waiting items that no earlier unsent item holds back. A refused item holds back nothing. */
export function listUnblockedItems(items: readonly OutboxItem[]): OutboxItem[] {
  const blockedRowIds = new Set<null | string | undefined>();
  const unblockedItems: OutboxItem[] = [];
  for (const item of items.filter(({ state }) => state === 'waiting' || state === 'unconfirmed')) {
    const { listChangedIds, listReferencedIds } = getWriteDefinition(item.kind);
    const changedIds = listChangedIds(item.payload);
    const requiredIds = [...changedIds, ...(listReferencedIds?.(item.payload) ?? [])];
    if (item.state === 'waiting' && !requiredIds.some((id) => blockedRowIds.has(id))) {
      unblockedItems.push(item);
    }
    for (const id of changedIds) {
      blockedRowIds.add(id);
    }
  }
  return unblockedItems;
}
