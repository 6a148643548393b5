import type { ReactElement } from 'react';

import { useMapRenderer } from '@/hooks/map/useMapRenderer';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapViewProps } from '@/platform/map';

type Props = Omit<MapViewProps, 'colorScheme' | 'config'>;

/** The platform's map view, with the theme and the server's map settings. */
export function MapCanvas(props: Props): ReactElement {
  const { colorScheme } = useAppearance();
  const { config, MapView } = useMapRenderer();

  return <MapView {...props} colorScheme={colorScheme} config={config} />;
}
