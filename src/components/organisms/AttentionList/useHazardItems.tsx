import { HazardEntryCard } from '@/components/organisms/HazardEntryCard';
import { useRows } from '@/hooks/rows/useRows';

import type { AttentionItem } from './attentionItem';

export function useHazardItems(): AttentionItem[] {
  return useRows('hazard_entries')
    .filter(({ acknowledged_at, ended_at }) => acknowledged_at === null && ended_at === null)
    .map((entry) => ({
      card: <HazardEntryCard entry={entry} />,
      id: entry.id,
      kind: 'hazard',
      since: entry.entered_at,
    }));
}
