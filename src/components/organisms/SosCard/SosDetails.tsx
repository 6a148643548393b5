import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findSosPosition, type Sos } from '@domain/sos';
import { SECOND_MS } from '@domain/time';
import { isPositionStale } from '@domain/units';
import { AppText } from '@/components/atoms/AppText';
import { InfoLine } from '@/components/atoms/InfoLine';
import { EmergencyNotice } from '@/components/molecules/EmergencyNotice';
import { NavigateButton } from '@/components/organisms/NavigateButton';
import { SosStatusBanner } from '@/components/organisms/SosBanner/SosStatusBanner';
import { TargetMap } from '@/components/organisms/TargetMap';
import { useSosSummary } from '@/hooks/sos/useSosSummary';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';
import { useLiveUnit } from '@/hooks/units/useLiveUnits';

type Props = { hasMap: boolean; sos: Sos };

const MAP_HEIGHT = 160;

export function SosDetails({ hasMap, sos }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatCoordinates } = useFormatters();
  const nowMs = useNow(SECOND_MS);
  const { isOwn, status } = useSosSummary(sos);
  const position = findSosPosition(sos, useLiveUnit(sos.member_id));
  return (
    <>
      <SosStatusBanner sos={sos} />
      {status === 'unsent' && <AppText color="mutedText">{t('sos.retrying')}</AppText>}
      <InfoLine
        icon={Clock}
        text={t('sos.raised', { age: formatAge(nowMs - Date.parse(sos.raised_at)) })}
      />
      {position ? (
        <InfoLine
          color={isPositionStale(position.recordedAtMs, nowMs) ? 'warning' : undefined}
          icon={MapPin}
          text={`${t('sos.position', { age: formatAge(nowMs - position.recordedAtMs) })}\n${formatCoordinates(position)}`}
        />
      ) : (
        <InfoLine color="warning" icon={MapPinOff} text={t('sos.noPosition')} />
      )}
      {position && !isOwn && (
        <>
          {hasMap && <TargetMap height={MAP_HEIGHT} target={position} />}
          <NavigateButton target={position} />
        </>
      )}
      <EmergencyNotice />
    </>
  );
}
