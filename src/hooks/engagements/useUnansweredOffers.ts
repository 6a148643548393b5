import type { Engagement } from '@domain/engagements';
import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import {
  selectOverdueGroups,
  selectUnansweredOfferByTaskId,
  type OverdueGroup,
} from '@/store/selectors/paging';

export type { OverdueGroup };

export function useUnansweredTaskOffer(taskId: string): Engagement | undefined {
  return useAppSelector((state) => selectUnansweredOfferByTaskId(state).get(taskId));
}

export function useOverdueGroups(): readonly OverdueGroup[] {
  return useAppSelector(selectOverdueGroups);
}
