import type { ReactElement } from 'react';

import { StandDownPrompt } from '@/components/organisms/StandDownPrompt';
import { useStandDowns } from '@/hooks/pushes/useStandDowns';

export function useStandDownInterruption(): null | ReactElement {
  const [standDown] = useStandDowns();
  return standDown ? <StandDownPrompt key={standDown.id} standDown={standDown} /> : null;
}
