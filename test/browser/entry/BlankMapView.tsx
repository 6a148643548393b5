import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '@/platform/map';

/** Takes the map's space without MapLibre, whose software WebGL doubles the cost of a page. */
export function BlankMapView({ accessibilityLabel }: MapViewProps) {
  return <View aria-label={accessibilityLabel} role="region" style={styles.map} />;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
