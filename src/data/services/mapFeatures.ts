import type { FeatureInput, FeaturePatch, MapFeature } from '@domain/mapFeatures';

import type { ApiClient } from '../apiClient';

export function postFeature(api: ApiClient, data: FeatureInput): Promise<MapFeature> {
  return api.sendRequest({ data, method: 'post', url: '/features' });
}

export function patchFeature(api: ApiClient, id: string, data: FeaturePatch): Promise<MapFeature> {
  return api.sendRequest({ data, method: 'patch', url: `/features/${id}` });
}

export function deleteFeature(api: ApiClient, id: string): Promise<MapFeature> {
  return api.sendRequest({ method: 'delete', url: `/features/${id}` });
}
