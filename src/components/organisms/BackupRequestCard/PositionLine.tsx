import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRequest } from '@domain/backupRequests';
import { getDistanceMeters, getTarget } from '@domain/geo';
import type { Task } from '@domain/tasks';
import { InfoLine } from '@/components/atoms/InfoLine';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { request: BackupRequest; task: Task };

export function PositionLine({ request, task }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDistance } = useFormatters();
  if (request.position_recorded_at === null) {
    return (
      <InfoLine
        color="mutedText"
        icon={MapPinOff}
        size="small"
        text={t('backup.position.target')}
      />
    );
  }
  const distance = formatDistance(getDistanceMeters(request, getTarget(task)));
  const time = formatClockTime(request.position_recorded_at);
  return (
    <InfoLine
      color="mutedText"
      icon={MapPin}
      size="small"
      text={t('backup.position.fix', { distance, time })}
    />
  );
}
