import { Linking, Platform } from 'react-native';

import { openMapsApp } from '../mapsApp';

test.each([
  ['android', 'geo:38.400000,27.100000?q=38.400000,27.100000'],
  ['ios', 'https://maps.apple.com/?daddr=38.400000,27.100000&dirflg=d'],
])('on %s, the URL has latitude first', async (system, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', system);
  await openMapsApp({ lat: 38.4, lng: 27.1 });
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
