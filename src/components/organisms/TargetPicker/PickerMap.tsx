import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import { MapFrame } from '@/components/atoms/MapFrame';
import { MapUnavailable } from '@/components/molecules/MapUnavailable';
import { MapCanvas } from '@/components/organisms/MapCanvas';
import { usePerimetersSource } from '@/hooks/map/sources/usePerimetersSource';
import { usePinSource } from '@/hooks/map/sources/usePinSource';
import { usePickerCamera } from '@/hooks/map/usePickerCamera';

type Props = {
  /** Null leaves the camera where it is. */
  center: Coordinates | null;
  onPress: (coordinates: Coordinates) => void;
  pin: Coordinates | null;
};

const MAP_HEIGHT = 240;

export function PickerMap({ center, onPress, pin }: Props): ReactElement {
  const { t } = useTranslation();
  const camera = usePickerCamera(center);
  const sources = [usePerimetersSource(), usePinSource(pin)];
  return (
    <MapFrame height={MAP_HEIGHT}>
      <MapCanvas
        accessibilityLabel={t('map.picker.map')}
        camera={camera}
        fallback={<MapUnavailable hint={t('map.picker.typeInstead')} />}
        onPress={({ coordinates }) => onPress(coordinates)}
        sources={sources}
      />
    </MapFrame>
  );
}
