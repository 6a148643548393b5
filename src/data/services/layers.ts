import type {
  ImportedLayer,
  Layer,
  LayerGeoJson,
  LayerImportQuery,
  LayerPreview,
} from '@domain/layers';
import { MINUTE_MS } from '@domain/time';

import type { ApiClient, ApiRequest } from '../apiClient';

/** Enough for the largest file at 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * MINUTE_MS;

export interface LayerFile {
  bytes: ArrayBuffer;
  fileName: string;
  layerId: string;
}

function createUploadRequest(
  { bytes, fileName, layerId }: LayerFile,
  query: Omit<LayerImportQuery, 'name'>,
): ApiRequest {
  return {
    data: bytes,
    headers: { 'Content-Type': 'application/octet-stream' },
    method: 'put',
    params: { ...query, name: fileName },
    timeout: TRANSFER_TIMEOUT_MS,
    url: `/layers/${layerId}`,
  };
}

export function previewLayer(api: ApiClient, file: LayerFile): Promise<LayerPreview> {
  return api.sendRequest(createUploadRequest(file, { preview: '1' }));
}

/** Resolves with the row alone, because the rest of the reply must not enter the device's cache. */
export async function putLayer(api: ApiClient, file: LayerFile, layerName: string): Promise<Layer> {
  const { content_id, count, created_at, created_by, deleted_at, id, name, org_id, seq } =
    await api.sendRequest<ImportedLayer>(createUploadRequest(file, { layer_name: layerName }));
  return { content_id, count, created_at, created_by, deleted_at, id, name, org_id, seq };
}

export function getLayerGeoJson(api: ApiClient, id: string): Promise<LayerGeoJson> {
  return api.sendRequest({ timeout: TRANSFER_TIMEOUT_MS, url: `/layers/${id}` });
}

export function patchLayer(api: ApiClient, id: string, name: string): Promise<Layer> {
  return api.sendRequest({ data: { name }, method: 'patch', url: `/layers/${id}` });
}

export function deleteLayer(api: ApiClient, id: string): Promise<Layer> {
  return api.sendRequest({ method: 'delete', url: `/layers/${id}` });
}
