import type { ReactElement } from 'react';

import { RollCallPrompt } from '@/components/organisms/RollCallPrompt';
import { useDueAnswer } from '@/hooks/rollCalls/useRollCalls';
import { useRow } from '@/hooks/rows/useRows';

export function useRollCallInterruption(): null | ReactElement {
  const answer = useDueAnswer();
  const rollCall = useRow('roll_calls', answer?.roll_call_id);
  return answer && rollCall ? (
    <RollCallPrompt answer={answer} key={answer.id} rollCall={rollCall} />
  ) : null;
}
