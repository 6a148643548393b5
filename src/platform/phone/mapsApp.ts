import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@domain/geo';

const COORDINATE_DECIMALS = 6;

/** Passes only coordinates, so that an incident's title and address stay in the organization. */
export async function openMapsApp({ lat, lng }: Coordinates): Promise<void> {
  const point = `${lat.toFixed(COORDINATE_DECIMALS)},${lng.toFixed(COORDINATE_DECIMALS)}`;
  // Without `q`, a geo URI centers the map but sets no destination.
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${point}&dirflg=d`
      : `geo:${point}?q=${point}`,
  );
}
