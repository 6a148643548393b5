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
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useHomeCamera } from '@/hooks/organization/useHomeCamera';
import { useOrganizationUpdate } from '@/hooks/organization/useOrganizationWrites';
import type { MapViewport } from '@/platform/map';

const MAP_HEIGHT_RATIO = 0.55;

export function HomeViewPicker(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const camera = useHomeCamera();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { errorMessage, isPending, submitWrite } = useOrganizationUpdate();

  async function saveView(): Promise<void> {
    if (viewport === null) {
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
            disabled={viewport === null}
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
      <MapFrame height={height * MAP_HEIGHT_RATIO}>
        <MapCanvas
          accessibilityLabel={t('organization.homeView.title')}
          camera={camera}
          fallback={<MapUnavailable hint={t('organization.homeView.noMap')} />}
          onViewportChange={setViewport}
          sources={[]}
        />
      </MapFrame>
    </AppScreen>
  );
}
