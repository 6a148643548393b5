import type { Engagement } from '@domain/engagements';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import {
  selectOverdueGroups,
  selectUnansweredOfferByTaskId,
  type OverdueGroup,
} from '@/store/selectors/paging';

export type { OverdueGroup };

export function useUnansweredTaskOffer(taskId: string): Engagement | undefined {
  return useStoreSelector((state) => selectUnansweredOfferByTaskId(state).get(taskId));
}

export function useOverdueGroups(): readonly OverdueGroup[] {
  return useStoreSelector(selectOverdueGroups);
}
