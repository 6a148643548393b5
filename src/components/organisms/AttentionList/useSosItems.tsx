import { SosCard } from '@/components/organisms/SosCard';
import { useOpenSos } from '@/hooks/sos/useOpenSos';

import type { AttentionItem } from './attentionItem';

export function useSosItems(): AttentionItem[] {
  return useOpenSos().receivedSos.map((sos) => ({
    card: <SosCard sos={sos} />,
    id: sos.id,
    kind: 'sos',
    since: sos.raised_at,
  }));
}
