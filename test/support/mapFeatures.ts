import { randomUUID } from 'node:crypto';

import { getSuccessBody, START } from './apiClient';

/** The corners of a regular polygon around `START`, as [lat, lng] pairs. */
export function buildCorners(cornerCount) {
  return Array.from({ length: cornerCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / cornerCount;
    return [START.lat + 0.003 * Math.sin(angle), START.lng + 0.006 * Math.cos(angle)];
  });
}

export function buildMarkerInput(overrides = {}) {
  return {
    coords: [[START.lat, START.lng]],
    id: randomUUID(),
    kind: 'marker',
    label: 'North gate',
    ...overrides,
  };
}

export function buildPerimeterInput(overrides = {}) {
  return {
    coords: buildCorners(4),
    id: randomUUID(),
    kind: 'perimeter',
    label: 'Hot zone',
    ...overrides,
  };
}

export async function createFeature(dispatcher, input) {
  return getSuccessBody(await dispatcher.post('/features', input));
}
