import { mapboxState, resetMapbox } from '@test/support/native/mapbox';
import { nativePacks } from '@test/support/native/mapboxOffline';

import { createPhoneOfflineMaps } from '../offlineMaps';

jest.mock('@rnmapbox/maps', () => jest.requireActual('@test/support/native/mapbox'));

const BOUNDS = { northEast: { lat: 38.5, lng: 27.2 }, southWest: { lat: 38.4, lng: 27.1 } };
const CONFIG = { map_style_url: null, mapbox_token: 'pk.test' };
const LABEL = { id: 'area', savedAt: '2026-07-01T10:00:00.000Z', title: 'Forest fire' };

let adapter;

function createCounts(completedResourceCount, requiredResourceCount) {
  return {
    completedResourceCount,
    completedResourceSize: completedResourceCount * 1000,
    requiredResourceCount,
  };
}

function storeCounts(counts) {
  for (const pack of nativePacks.values()) {
    pack.counts = counts;
  }
}

async function readArea() {
  const [area] = await adapter.listAreas(CONFIG);
  return area;
}

beforeEach(async () => {
  resetMapbox();
  adapter = createPhoneOfflineMaps();
  await adapter.saveArea(LABEL, BOUNDS, CONFIG);
});

test('the token is set and telemetry is off although no map has mounted', () => {
  expect(mapboxState).toMatchObject({ accessToken: 'pk.test', isTelemetryEnabled: false });
});

test('bounds are northeast first, and longitude first', () => {
  expect(nativePacks.get('area-0').options.bounds).toEqual([
    [27.2, 38.5],
    [27.1, 38.4],
  ]);
});

test('an area has a pack for the style of each color scheme', () => {
  expect([...nativePacks.values()].map(({ options }) => options.styleURL)).toEqual([
    'mapbox://styles/mapbox/dark-v11',
    'mapbox://styles/mapbox/streets-v12',
  ]);
});

test('a custom style is downloaded once', async () => {
  nativePacks.clear();
  await adapter.saveArea(LABEL, BOUNDS, { ...CONFIG, map_style_url: 'mapbox://styles/brigade/a' });
  expect(nativePacks.size).toBe(1);
});

test('progress and size combine the events of both packs', async () => {
  nativePacks.get('area-0').onProgress({}, createCounts(3, 4));
  nativePacks.get('area-1').onProgress({}, createCounts(1, 4));
  expect(await readArea()).toEqual({
    ...LABEL,
    progress: 0.5,
    sizeBytes: 4000,
    status: 'downloading',
  });
});

test('0 of 0 resources is not complete', async () => {
  storeCounts(createCounts(0, 0));
  expect(await readArea()).toMatchObject({ progress: 0, status: 'downloading' });
});

test('an area completes without a final progress event', async () => {
  nativePacks.get('area-1').onProgress({}, createCounts(1, 4));
  storeCounts(createCounts(4, 4));
  expect(await readArea()).toMatchObject({ progress: 1, status: 'complete' });
});

test('an error makes the area incomplete although its tiles are stored', async () => {
  nativePacks.get('area-0').onError();
  storeCounts(createCounts(4, 4));
  expect(await readArea()).toMatchObject({ status: 'incomplete' });
});

test('a download that a restart interrupted is incomplete', async () => {
  storeCounts(createCounts(1, 4));
  adapter = createPhoneOfflineMaps();
  expect(await readArea()).toMatchObject({ progress: 0.25, status: 'incomplete' });
});

test('resuming restarts a failed download', async () => {
  nativePacks.forEach((pack) => pack.onError());
  await adapter.resumeArea(LABEL.id);
  expect(nativePacks.get('area-0').loadCount).toBe(2);
  expect(await readArea()).toMatchObject({ status: 'downloading' });
});

test('deleting an area removes only its packs', async () => {
  await adapter.saveArea({ ...LABEL, id: 'other' }, BOUNDS, CONFIG);
  await adapter.deleteArea(LABEL.id);
  expect([...nativePacks.keys()]).toEqual(['other-0', 'other-1']);
});
