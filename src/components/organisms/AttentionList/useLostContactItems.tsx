import { LostContactCard } from '@/components/organisms/LostContactCard';
import { useRows } from '@/hooks/rows/useRows';

import type { AttentionItem } from './attentionItem';

export function useLostContactItems(): AttentionItem[] {
  return useRows('units').flatMap(({ contact_lost_at: since, id }): AttentionItem[] =>
    since ? [{ card: <LostContactCard memberId={id} />, id, kind: 'lost_contact', since }] : [],
  );
}
