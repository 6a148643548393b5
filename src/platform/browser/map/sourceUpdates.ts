import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';

const MAX_UNTHROTTLED_FEATURE_COUNT = 200;
/** Large sources may occupy a third of the time. */
const PAUSE_PER_REDRAW_RATIO = 2;
const MAX_PAUSE_MS = 4000;
/** A map that is moving or loading tiles does not become idle. */
const IDLE_TIMEOUT_MS = 1500;

/** Holds an entry for each source that is redrawing or paused. */
const latestDataBySource = new WeakMap<GeoJSONSource, FeatureCollection>();

function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** After drawing a large source, pauses in proportion to the cost, then draws only the latest `data`. */
export async function updateSource(
  map: MapLibreMap,
  sourceId: string,
  data: FeatureCollection,
): Promise<void> {
  const source = map.getSource<GeoJSONSource>(sourceId);
  if (source === undefined) {
    return;
  }
  if (latestDataBySource.has(source)) {
    latestDataBySource.set(source, data);
    return;
  }
  void source.setData(data);
  if (data.features.length <= MAX_UNTHROTTLED_FEATURE_COUNT) {
    return;
  }

  latestDataBySource.set(source, data);
  const startMs = performance.now();
  await Promise.race([map.once('idle'), waitMs(IDLE_TIMEOUT_MS)]);
  await waitMs(Math.min(MAX_PAUSE_MS, (performance.now() - startMs) * PAUSE_PER_REDRAW_RATIO));
  const latestData = latestDataBySource.get(source) ?? data;
  latestDataBySource.delete(source);
  if (latestData !== data) {
    void updateSource(map, sourceId, latestData);
  }
}

/** Call it when a new style has set the source's data, so that no older data is drawn afterwards. */
export function replacePendingData(
  map: MapLibreMap,
  sourceId: string,
  data: FeatureCollection,
): void {
  const source = map.getSource<GeoJSONSource>(sourceId);
  if (source && latestDataBySource.has(source)) {
    latestDataBySource.set(source, data);
  }
}
