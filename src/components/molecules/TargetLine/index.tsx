import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { getTarget } from '@domain/geo';
import type { IncidentDetails } from '@domain/incidents';
import { InfoLine } from '@/components/atoms/InfoLine';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { incident: IncidentDetails };

/** The typed address, if any, over the coordinates. */
export function TargetLine({ incident }: Props): ReactElement {
  const coordinates = useFormatters().formatCoordinates(getTarget(incident));
  return (
    <InfoLine
      icon={MapPin}
      text={incident.address ? `${incident.address}\n${coordinates}` : coordinates}
    />
  );
}
