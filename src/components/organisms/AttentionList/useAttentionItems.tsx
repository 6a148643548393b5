import { useHasRole } from '@/hooks/session/useCurrentMember';

import { compareByUrgency, type AttentionItem } from './attentionItem';
import { useAlertItems } from './useAlertItems';
import { useBackupItems } from './useBackupItems';
import { useHazardItems } from './useHazardItems';
import { useLostContactItems } from './useLostContactItems';
import { usePagingItems } from './usePagingItems';
import { useRollCallItems } from './useRollCallItems';
import { useSosItems } from './useSosItems';

/** Most urgent first. Empty for a field member. */
export function useAttentionItems(): AttentionItem[] {
  const isDispatcher = useHasRole('dispatcher');
  const items = [
    // One hook per feature, in any order.
    usePagingItems(),
    useBackupItems(),
    useSosItems(),
    useAlertItems(),
    useRollCallItems(),
    useHazardItems(),
    useLostContactItems(),
  ].flat();
  return isDispatcher ? items.sort(compareByUrgency) : [];
}
