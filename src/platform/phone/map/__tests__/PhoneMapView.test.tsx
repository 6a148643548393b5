import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { mapboxState, resetMapbox, ShapeSource } from '@test/support/native/mapbox';

import { PhoneMapView } from '../PhoneMapView';

const POINT = { lat: 57.7, lng: 11.97 };
const GEOMETRY = { coordinates: [11.97, 57.7], type: 'Point' };
const UNIT_SOURCE = {
  data: { features: [], type: 'FeatureCollection' },
  id: 'units',
  isPressable: true,
  layers: [{ id: 'unit-circles', type: 'circle' }],
};

function createMapElement(props = {}) {
  return (
    <PhoneMapView
      accessibilityLabel="Map"
      camera={{ center: POINT, kind: 'center' }}
      colorScheme="light"
      config={{ map_style_url: null, mapbox_token: 'pk.test' }}
      fallback={<Text>No map</Text>}
      sources={[]}
      {...props}
    />
  );
}

async function renderMap(props?) {
  render(createMapElement(props));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 700, width: 390 } } });
  return screen.findByLabelText('Map');
}

beforeEach(resetMapbox);

test('without a token, the fallback replaces the map', () => {
  render(createMapElement({ config: { map_style_url: null, mapbox_token: null } }));
  expect(screen.getByText('No map')).toBeOnTheScreen();
});

test('telemetry is off before the map mounts', async () => {
  await renderMap();
  expect(mapboxState).toMatchObject({ isTelemetryEnabled: false, wasMountedWithTelemetry: false });
});

test('a long press converts from GeoJSON order', async () => {
  const onLongPress = jest.fn();
  fireEvent(await renderMap({ onLongPress }), 'longPress', { geometry: GEOMETRY });
  expect(onLongPress).toHaveBeenCalledWith(POINT);
});

test('a press reports only the features within the hit radius', async () => {
  const onPress = jest.fn();
  mapboxState.renderedFeatures = [
    { feature: { properties: { id: 'near' } }, layerId: 'unit-circles', x: 110, y: 310 },
    { feature: { properties: { id: 'far' } }, layerId: 'unit-circles', x: 300, y: 100 },
  ];
  fireEvent(await renderMap({ onPress, sources: [UNIT_SOURCE] }), 'press', {
    geometry: GEOMETRY,
    properties: { screenPointX: 100, screenPointY: 300 },
  });
  await waitFor(() =>
    expect(onPress).toHaveBeenCalledWith({
      coordinates: POINT,
      hits: [{ featureId: 'near', sourceId: 'units' }],
    }),
  );
});

test('a source has no onPress, which would consume the presses of the map', async () => {
  const map = await renderMap({ onPress: jest.fn(), sources: [UNIT_SOURCE] });
  const source = map.findByType(ShapeSource);
  expect(source.props.onPress).toBeUndefined();
});

test('a new camera object moves the view even if its values are equal', async () => {
  await renderMap();
  screen.rerender(createMapElement());
  expect(mapboxState.cameraStops).toMatchObject([{ centerCoordinate: GEOMETRY.coordinates }]);
});

test('a style that fails to load gives way to styleJSON, which styleURL would override', async () => {
  const map = await renderMap();
  fireEvent(map, 'mapLoadingError');
  expect(map).toHaveProp('styleJSON');
  expect(map).not.toHaveProp('styleURL');
});

test('a tile error keeps the loaded style', async () => {
  const map = await renderMap();
  fireEvent(map, 'didFinishLoadingStyle');
  fireEvent(map, 'mapLoadingError');
  expect(map).toHaveProp('styleURL');
});
