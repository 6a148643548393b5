import type { ReactElement } from 'react';

import { HazardWarning } from '@/components/organisms/HazardWarning';
import { useHazardStays } from '@/hooks/hazards/useHazardStays';

export function useHazardInterruption(): null | ReactElement {
  const stay = useHazardStays().find(({ isWarningConfirmed }) => !isWarningConfirmed);
  return stay ? <HazardWarning key={stay.zoneId} label={stay.label} zoneId={stay.zoneId} /> : null;
}
