import { randomUUID } from 'node:crypto';

import type { LatLngPair } from '@domain/geo';
import type { FeatureInput, MarkerIcon } from '@domain/mapFeatures';
import { postFeature } from '@/data/services/mapFeatures';

import { ACCOUNTS } from './accounts';
import { WAREHOUSE_FIRE } from './incidents';
import type { SeedEvent } from './seedContext';

type DemoFeature = Omit<FeatureInput, 'id'>;

const HOT_ZONE: DemoFeature = {
  coords: [
    [57.7012, 11.9668],
    [57.7029, 11.9716],
    [57.7008, 11.9752],
    [57.6983, 11.9728],
    [57.6992, 11.968],
  ],
  kind: 'perimeter',
  label: 'Hot zone',
  operation_id: WAREHOUSE_FIRE.id,
};

// Between the streets, so that no simulated crew drives through it.
const COLLAPSE_ZONE: DemoFeature = {
  coords: [
    [57.70129, 11.96758],
    [57.70181, 11.96758],
    [57.70181, 11.96857],
    [57.70129, 11.96857],
  ],
  is_hazard: true,
  kind: 'perimeter',
  label: 'Collapse risk',
  operation_id: WAREHOUSE_FIRE.id,
};

function defineMarker(
  icon: MarkerIcon,
  label: string,
  address: string,
  position: LatLngPair,
): DemoFeature {
  return { address, coords: [position], icon, kind: 'marker', label };
}

function createFeatureEvent(feature: DemoFeature, minutesAgo: number): SeedEvent {
  return {
    minutesAgo,
    run: ({ getSession }) =>
      postFeature(getSession(ACCOUNTS.deniz).api, { ...feature, id: randomUUID() }),
  };
}

const HYDRANTS = [
  defineMarker('hydrant', 'Hydrant 114', 'Parkgatan', [57.6998, 11.9638]),
  defineMarker('hydrant', 'Hydrant 87', 'Vasagatan', [57.6972, 11.9615]),
  defineMarker('hydrant', 'Hydrant 203', 'Korsvägen', [57.6966, 11.9871]),
];
const COMMAND_POST: DemoFeature = {
  ...defineMarker('command_post', 'Command post', 'Aschebergsgatan', [57.6975, 11.9702]),
  operation_id: WAREHOUSE_FIRE.id,
};

export const MAP_FEATURE_EVENTS: SeedEvent[] = [
  ...HYDRANTS.map((hydrant) => createFeatureEvent(hydrant, 90)),
  createFeatureEvent(COMMAND_POST, 13),
  createFeatureEvent(HOT_ZONE, 11),
  createFeatureEvent(COLLAPSE_ZONE, 7),
];
