import { toPhotoPath, type Photo } from '@domain/photos';
import { SECOND_MS } from '@domain/time';

import type { ApiClient } from '../apiClient';

const BASE_TIMEOUT_MS = 30 * SECOND_MS;
/** 100 kbit/s: half of a 200 kbit/s link, which fixes and messages share. */
const MIN_UPLOAD_BYTES_PER_SECOND = 12_500;

/** `onProgress` receives the sent fraction, from 0 to 1. */
export function putPhoto(
  api: ApiClient,
  id: string,
  bytes: ArrayBuffer,
  onProgress?: (fraction: number) => void,
): Promise<Photo> {
  return api.sendRequest({
    data: bytes,
    headers: { 'Content-Type': 'image/jpeg' },
    method: 'put',
    onUploadProgress: ({ loaded }) => onProgress?.(loaded / bytes.byteLength),
    timeout:
      BASE_TIMEOUT_MS + Math.ceil(bytes.byteLength / MIN_UPLOAD_BYTES_PER_SECOND) * SECOND_MS,
    url: toPhotoPath(id),
  });
}
