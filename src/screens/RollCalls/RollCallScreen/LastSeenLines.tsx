import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '@domain/time';
import { InfoLine } from '@/components/atoms/InfoLine';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';
import { useLastContactAt } from '@/hooks/units/useLastContactAt';
import { useLiveUnit } from '@/hooks/units/useLiveUnits';

type Props = { memberId: string };

export function LastSeenLines({ memberId }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatCoordinates } = useFormatters();
  const nowMs = useNow(SECOND_MS);
  const lastContactAt = useLastContactAt(memberId);
  // A unit exists only while the member has an accepted engagement.
  const unit = useLiveUnit(memberId);

  return (
    <>
      {unit?.sharing_enabled && unit.lat !== null && unit.lng !== null && unit.recorded_at ? (
        <InfoLine
          icon={MapPin}
          text={t('rollCalls.lastPosition', {
            age: formatAge(nowMs - Date.parse(unit.recorded_at)),
            coordinates: formatCoordinates({ lat: unit.lat, lng: unit.lng }),
          })}
        />
      ) : (
        <InfoLine
          icon={MapPinOff}
          text={t(unit?.sharing_enabled ? 'rollCalls.noPosition' : 'rollCalls.notSharing')}
        />
      )}
      <InfoLine
        icon={Signal}
        text={
          lastContactAt
            ? t('rollCalls.lastContact', { age: formatAge(nowMs - Date.parse(lastContactAt)) })
            : t('rollCalls.noContact')
        }
      />
    </>
  );
}
