import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTarget } from '@domain/geo';
import type { Operation } from '@domain/operations';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { APPEARANCE_BY_INCIDENT_TYPE } from '@/components/molecules/IncidentIcon';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { operation: Operation };

export function OperationSummary({ operation }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatDateTime } = useFormatters();
  const opener = useRow('members', operation.opened_by);

  return (
    <Card>
      <InfoLine
        icon={APPEARANCE_BY_INCIDENT_TYPE[operation.type].icon}
        text={t(`labels.incidentType.${operation.type}`)}
      />
      {operation.address ? <InfoLine icon={MapPin} text={operation.address} /> : null}
      <InfoLine icon={Crosshair} text={formatCoordinates(getTarget(operation))} />
      <InfoLine
        icon={CalendarClock}
        text={t('operations.opened', {
          name: opener?.full_name ?? t('common.formerMember'),
          time: formatDateTime(operation.opened_at),
        })}
      />
    </Card>
  );
}
