import type { ReactElement } from 'react';

import { LocationDisclosure } from '@/components/molecules/LocationDisclosure';
import { useLocationDisclosure } from '@/hooks/sharing/useLocationDisclosure';

export function useLocationDisclosureInterruption(): null | ReactElement {
  const { answerDisclosure, isPending } = useLocationDisclosure();
  return isPending ? (
    <LocationDisclosure
      key="location-disclosure"
      onAnswer={(isAccepted) => void answerDisclosure(isAccepted)}
    />
  ) : null;
}
