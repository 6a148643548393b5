import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { MapFrame } from '@/components/atoms/MapFrame';
import { Banner } from '@/components/molecules/Banner';
import { MapUnavailable } from '@/components/molecules/MapUnavailable';
import { MapCanvas } from '@/components/organisms/MapCanvas';
import { AppScreen } from '@/components/templates/AppScreen';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useHomeCamera } from '@/hooks/organization/useHomeCamera';
import { useOrganizationUpdate } from '@/hooks/organization/useOrganizationWrites';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';
import { displayToast } from '@/hooks/toasts/displayToast';
import type { MapViewport } from '@/platform/map';

const MAP_HEIGHT_RATIO = 0.55;

/** Saves the viewport of the console's map in a wide window, and of its own map otherwise. */
export function HomeViewPicker(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const camera = useHomeCamera();
  const isWide = useIsWideWindow();
  const { viewportRef } = useMapWorkspace();
  const [ownViewport, setOwnViewport] = useState<MapViewport | null>(null);
  const { errorMessage, isPending, submitWrite } = useOrganizationUpdate();

  async function saveView(): Promise<void> {
    const viewport = isWide ? viewportRef.current : ownViewport;
    if (viewport === null) {
      displayToast({ message: t('organization.homeView.noMap'), tone: 'danger' });
      return;
    }
    const { center, zoom } = viewport;
    const patch = { home_lat: center.lat, home_lng: center.lng, home_zoom: zoom };
    if (await submitWrite(patch, t('organization.saved'))) {
      navigation.goBack();
    }
  }

  return (
    <AppScreen
      footer={
        <>
          {errorMessage !== undefined && <Banner message={errorMessage} tone="danger" />}
          <Button
            disabled={!isWide && ownViewport === null}
            label={t('organization.homeView.save')}
            loading={isPending}
            onPress={() => void saveView()}
            size="large"
          />
        </>
      }
      title={t('organization.homeView.title')}
    >
      <AppText color="mutedText">{t('organization.homeView.hint')}</AppText>
      {!isWide && (
        <MapFrame height={height * MAP_HEIGHT_RATIO}>
          <MapCanvas
            accessibilityLabel={t('organization.homeView.title')}
            camera={camera}
            fallback={<MapUnavailable hint={t('organization.homeView.noMap')} />}
            onViewportChange={setOwnViewport}
            sources={[]}
          />
        </MapFrame>
      )}
    </AppScreen>
  );
}
