import type { LayerFeature } from '@domain/layers';
import type { ApiClient } from '@/data/apiClient';
import { getLayerGeoJson } from '@/data/services/layers';
import type { KeyValueStorage } from '@/platform/types';

const KEY_PREFIX = 'layer/';
/** At three bytes a character at most, a chunk stays below Android's row limit of 2 MB. */
const CHUNK_LENGTH = 500_000;

export interface LayerContent {
  features: LayerFeature[];
  /** False if the device could not store the features for offline use. */
  isCached: boolean;
  layerId: string;
}

function getChunkKey(layerId: string, index: number): string {
  return `${KEY_PREFIX}${layerId}/${index}`;
}

function isLayerKey(key: string, layerId: string): boolean {
  return key.startsWith(`${KEY_PREFIX}${layerId}/`);
}

async function readFeatures(
  storage: KeyValueStorage,
  layerId: string,
): Promise<LayerFeature[] | null> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter((key) => isLayerKey(key, layerId));
  const chunkByKey = await storage.getMany(keys);
  const json = keys.map((_, index) => chunkByKey[getChunkKey(layerId, index)]).join('');
  return json === '' ? null : (JSON.parse(json) as LayerFeature[]);
}

function writeFeatures(
  storage: KeyValueStorage,
  layerId: string,
  features: LayerFeature[],
): Promise<void> {
  // Escaped, because UTF-8 storage would corrupt a surrogate pair that spans two chunks.
  const json = JSON.stringify(features).replace(
    /[\uD800-\uDFFF]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16)}`,
  );
  const chunkByKey: Record<string, string> = {};
  for (let index = 0; index * CHUNK_LENGTH < json.length; index += 1) {
    chunkByKey[getChunkKey(layerId, index)] = json.slice(
      index * CHUNK_LENGTH,
      (index + 1) * CHUNK_LENGTH,
    );
  }
  return storage.setMany(chunkByKey);
}

/** A layer's features never change, so a readable cached copy needs no request. */
export async function loadLayerContent(
  api: ApiClient,
  storage: KeyValueStorage,
  layerId: string,
): Promise<LayerContent> {
  const cachedFeatures = await readFeatures(storage, layerId).catch(() => null);
  if (cachedFeatures) {
    return { features: cachedFeatures, isCached: true, layerId };
  }
  const { features } = await getLayerGeoJson(api, layerId);
  const [{ status }] = await Promise.allSettled([writeFeatures(storage, layerId, features)]);
  return { features, isCached: status === 'fulfilled', layerId };
}

export async function deleteCachedLayers(
  storage: KeyValueStorage,
  keptLayers: readonly { id: string }[] = [],
): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter(
    (key) => key.startsWith(KEY_PREFIX) && !keptLayers.some(({ id }) => isLayerKey(key, id)),
  );
  if (keys.length > 0) {
    await storage.removeMany(keys);
  }
}
