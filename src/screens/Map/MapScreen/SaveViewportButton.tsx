import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { SaveAreaSheet } from '@/components/organisms/SaveAreaSheet';
import { useOfflineMaps } from '@/hooks/offlineMaps/useOfflineMaps';
import { useConnection } from '@/hooks/session/useConnection';
import { useFormatters } from '@/hooks/text/useFormatters';
import { displayToast } from '@/hooks/toasts/displayToast';
import type { MapViewport } from '@/platform/map';

type Props = { viewportRef: RefObject<MapViewport | null> };

export function SaveViewportButton({ viewportRef }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const offlineMaps = useOfflineMaps();
  const isOffline = useConnection().status === 'offline';
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  if (offlineMaps === null) {
    return null;
  }

  function openSheet(): void {
    if (viewportRef.current === null) {
      displayToast({ message: t('offlineMaps.mapNotLoaded'), tone: 'warning' });
    }
    setViewport(viewportRef.current);
  }

  return (
    <>
      {!isOffline && (
        <IconButton
          icon={Download}
          label={t('offlineMaps.save')}
          onPress={openSheet}
          variant="surface"
        />
      )}
      {viewport && (
        <SaveAreaSheet
          bounds={viewport}
          defaultTitle={formatCoordinates(viewport.center)}
          offlineMaps={offlineMaps}
          onClose={() => setViewport(null)}
        />
      )}
    </>
  );
}
