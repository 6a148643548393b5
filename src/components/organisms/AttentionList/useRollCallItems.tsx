import { RollCallCard } from '@/components/organisms/RollCallCard';
import { isAwaitingAnswers, useRollCalls } from '@/hooks/rollCalls/useRollCalls';

import type { AttentionItem } from './attentionItem';

export function useRollCallItems(): AttentionItem[] {
  return useRollCalls()
    .filter(isAwaitingAnswers)
    .map((rollCall) => ({
      card: <RollCallCard rollCall={rollCall} />,
      id: rollCall.id,
      kind: 'roll_call',
      since: rollCall.started_at,
    }));
}
