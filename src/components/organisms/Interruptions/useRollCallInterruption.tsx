import { useEffect, useState, type ReactElement } from 'react';

import { SECOND_MS } from '@domain/time';
import { RollCallPrompt } from '@/components/organisms/RollCallPrompt';
import { useDueAnswer } from '@/hooks/rollCalls/useRollCalls';
import { useRow } from '@/hooks/rows/useRows';

const POSTPONEMENT_MS = 30 * SECOND_MS;

export function useRollCallInterruption(): null | ReactElement {
  const answer = useDueAnswer();
  const rollCall = useRow('roll_calls', answer?.roll_call_id);
  const [postponedId, setPostponedId] = useState<null | string>(null);

  useEffect(() => {
    if (postponedId === null) {
      return;
    }
    const timer = setTimeout(() => setPostponedId(null), POSTPONEMENT_MS);
    return () => clearTimeout(timer);
  }, [postponedId]);

  if (!answer || !rollCall || answer.id === postponedId) {
    return null;
  }
  return (
    <RollCallPrompt
      answer={answer}
      key={answer.id}
      onPostpone={() => setPostponedId(answer.id)}
      rollCall={rollCall}
    />
  );
}
