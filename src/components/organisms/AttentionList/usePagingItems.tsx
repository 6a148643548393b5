import { getOverdueKind } from '@domain/paging';
import { useOverdueGroups } from '@/hooks/engagements/useUnansweredOffers';
import { useTasksByFilter } from '@/hooks/tasks/useTasksByFilter';

import type { AttentionItem } from './attentionItem';
import { DeclinedTaskCard } from './DeclinedTaskCard';
import { OverdueOfferCard } from './OverdueOfferCard';

export function usePagingItems(): AttentionItem[] {
  const overdueItems = useOverdueGroups().map((group): AttentionItem => ({
    card: <OverdueOfferCard group={group} />,
    id: group.subject.id,
    kind: getOverdueKind(group.offers),
    since: group.offers[0].offered_at,
  }));
  const declinedItems = useTasksByFilter().declined.map((task): AttentionItem => ({
    card: <DeclinedTaskCard task={task} />,
    id: task.id,
    kind: 'declined_task',
    since: task.updated_at,
  }));
  return [...overdueItems, ...declinedItems];
}
