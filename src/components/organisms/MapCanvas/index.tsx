import type { ReactElement } from 'react';

import { useMapRenderer } from '@/hooks/map/useMapRenderer';
import { useTheme } from '@/hooks/theme/useTheme';
import type { MapViewProps } from '@/platform/map';

type Props = Omit<MapViewProps, 'colorScheme' | 'config'>;

/** The platform's map view, with the theme and the server's map settings. */
export function MapCanvas(props: Props): ReactElement {
  const { colorScheme } = useTheme();
  const { config, MapView } = useMapRenderer();

  return <MapView {...props} colorScheme={colorScheme} config={config} />;
}
