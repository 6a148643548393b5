import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MapViewProps } from '../../map';
import type { ViewSize } from '../../shared/mapCamera';
import { MAP_BACKGROUND_COLORS } from '../../shared/mapStyle';
import { initializeMapbox } from './initializeMapbox';
import { MapboxView } from './MapboxView';

type SdkStatus = 'failed' | 'pending' | 'ready';

export function PhoneMapView(props: MapViewProps): ReactNode {
  const { colorScheme, config, fallback, isInteractive = true } = props;
  const token = config.mapbox_token;
  const [sdkStatus, setSdkStatus] = useState<SdkStatus>('pending');
  const [size, setSize] = useState<null | ViewSize>(null);

  useEffect(() => {
    if (token !== null) {
      void initializeSdk(token).then(setSdkStatus);
    }
  }, [token]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  };

  if (token === null || sdkStatus === 'failed') {
    return fallback;
  }
  return (
    <View
      onLayout={handleLayout}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.container, { backgroundColor: MAP_BACKGROUND_COLORS[colorScheme] }]}
    >
      {sdkStatus === 'ready' && size !== null && <MapboxView {...props} size={size} />}
    </View>
  );
}

async function initializeSdk(token: string): Promise<SdkStatus> {
  try {
    await initializeMapbox(token);
    return 'ready';
  } catch (error) {
    console.warn('Could not initialize the Mapbox SDK', error);
    return 'failed';
  }
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
