import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { SosCard } from '@/components/organisms/SosCard';
import { AppScreen } from '@/components/templates/AppScreen';
import { useConnection } from '@/hooks/session/useConnection';
import { useOpenSos } from '@/hooks/sos/useOpenSos';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

/** Each map holds a graphics context, of which a device has few. */
const MAX_MAP_COUNT = 3;

export function SosScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useConnection();
  const { ownSos, receivedSos } = useOpenSos();
  // A wide window's own map can show one position, and needs no mini maps.
  const mapCount = useIsWideWindow() ? 1 : MAX_MAP_COUNT;
  const emptyStateByStatus = {
    connecting: <SkeletonList />,
    offline: <EmptyState icon={CloudOff} title={t('errors.no_connection')} tone="warning" />,
    online: <EmptyState icon={CircleCheck} title={t('sos.empty')} tone="success" />,
  };
  return (
    <AppScreen hasSosBanner={false} title={t('sos.title')}>
      {ownSos && <SosCard key={ownSos.id} sos={ownSos} />}
      {receivedSos.map((sos, index) => (
        <SosCard hasMap={index < mapCount} key={sos.id} sos={sos} />
      ))}
      {!ownSos && receivedSos.length === 0 && emptyStateByStatus[status]}
    </AppScreen>
  );
}
