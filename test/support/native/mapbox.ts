import { createElement, useImperativeHandle } from 'react';

import { nativePacks } from './mapboxOffline';

// A double of @rnmapbox/maps. Its components render as host elements that keep their props.

function createInitialState() {
  return {
    accessToken: null,
    cameraStops: [],
    isTelemetryEnabled: true,
    /** What a query can find: `{ feature, layerId, x, y }`, in screen points. */
    renderedFeatures: [],
    wasMountedWithTelemetry: false,
  };
}

export const mapboxState = createInitialState();

export function resetMapbox() {
  Object.assign(mapboxState, createInitialState());
  nativePacks.clear();
}

/** Android builds a native MapView for both a map and the telemetry call. It needs a token. */
function assertAccessToken() {
  if (mapboxState.accessToken === null) {
    throw new Error('A MapView was created before setAccessToken resolved');
  }
}

export async function setAccessToken(token) {
  // The native module stores the token on the UI thread, after this call has returned.
  await Promise.resolve();
  mapboxState.accessToken = token;
  return token;
}

export function setTelemetryEnabled(isEnabled) {
  assertAccessToken();
  mapboxState.isTelemetryEnabled = isEnabled;
}

async function queryRenderedFeaturesInRect([top, left, bottom, right], _filter, layerIds) {
  const features = mapboxState.renderedFeatures
    .filter(({ x, y }) => x >= left && x <= right && y >= top && y <= bottom)
    .filter(({ layerId }) => layerIds.length === 0 || layerIds.includes(layerId))
    .map(({ feature }) => feature);
  return { features, type: 'FeatureCollection' };
}

function createMapHandle() {
  assertAccessToken();
  mapboxState.wasMountedWithTelemetry ||= mapboxState.isTelemetryEnabled;
  return { queryRenderedFeaturesInRect };
}

export function MapView({ ref, ...props }) {
  useImperativeHandle(ref, createMapHandle, []);
  return createElement('RNMBXMapView', props);
}

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ setCamera: (stop) => mapboxState.cameraStops.push(stop) }), []);
  return createElement('RNMBXCamera', props);
}

export { offlineManager } from './mapboxOffline';

export const Images = 'RNMBXImages';
export const ShapeSource = 'RNMBXShapeSource';
export const Style = 'RNMBXStyle';
