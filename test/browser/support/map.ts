import { expect, type Page } from '@playwright/test';

import type { Coordinates } from '@domain/geo';

import type { MapState } from '../entry/observeMapView';

// `label` is always the map's accessibilityLabel. Of several such maps, the last mounted is used.

/** Waits until the map is mounted and `field` of its state is set, then returns that field. */
async function readMapState<Field extends keyof MapState>(
  page: Page,
  label: string,
  field: Field,
): Promise<MapState[Field]> {
  const readField = () =>
    page.evaluate(
      (query) =>
        [...window.mapStates].findLast((state) => state.label === query.label)?.[query.field],
      { field, label },
    );
  let value;
  await expect(async () => {
    value = await readField();
    expect(value, `${field} of the map labelled "${label}"`).toBeDefined();
  }).toPass();
  return value;
}

/** Returns the GeoJSON features of the source `sourceId`, or of all sources if it is omitted. */
export async function listMapFeatures(page: Page, label: string, sourceId?: string) {
  const sources = await readMapState(page, label, 'sources');
  const selectedSources = sources.filter(({ id }) => sourceId === undefined || id === sourceId);
  return selectedSources.flatMap(({ data }) => data.features);
}

/** Waits until the map has loaded and finished moving to its camera. */
export async function getMapViewport(page: Page, label: string) {
  if (await page.evaluate(() => window.isMapBlank)) {
    throw new Error(`The map labelled "${label}" has no viewport unless hasRealMap is true`);
  }
  return readMapState(page, label, 'viewport');
}

function toMercatorY(lat: number) {
  return Math.asinh(Math.tan((lat * Math.PI) / 180));
}

async function clickMap(page: Page, label: string, { lat, lng }: Coordinates, button) {
  const { northEast, southWest } = await getMapViewport(page, label);
  if (lat < southWest.lat || lat > northEast.lat || lng < southWest.lng || lng > northEast.lng) {
    throw new RangeError(
      `lat ${lat}, lng ${lng} is outside the viewport ${JSON.stringify({ northEast, southWest })}`,
    );
  }
  const map = page.getByRole('region', { exact: true, name: label }).last();
  const { height, width } = await map.boundingBox();
  const topY = toMercatorY(northEast.lat);
  const position = {
    x: (width * (lng - southWest.lng)) / (northEast.lng - southWest.lng),
    y: (height * (topY - toMercatorY(lat))) / (topY - toMercatorY(southWest.lat)),
  };
  await map.click({ button, position });
}

/** MapLibre draws asynchronously, so retry a click on a new feature with `expect().toPass()`. */
export function clickMapAt(page: Page, label: string, coordinates: Coordinates) {
  return clickMap(page, label, coordinates, 'left');
}

/** With a mouse, the map's long press is a right click. */
export function longPressMapAt(page: Page, label: string, coordinates: Coordinates) {
  return clickMap(page, label, coordinates, 'right');
}
