import axios from 'axios';
import { fromByteArray } from 'base64-js';

import { MINUTE_MS } from '@domain/time';

import type { PhotoRequest, PhotoSource } from '../photos';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** A data URL is garbage-collected with its last user, whereas an object URL must be revoked. */
export function toPhotoSource(bytes: ArrayBuffer): PhotoSource {
  return { uri: `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}` };
}

/**
 * Downloads into memory. An `img` element cannot send headers, and Android's Image writes every
 * download to a disk cache that ignores Cache-Control and outlives the session.
 */
export async function loadRemoteSource({ headers, uri }: PhotoRequest): Promise<PhotoSource> {
  const { data } = await axios.get<ArrayBuffer>(uri, {
    headers,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return toPhotoSource(data);
}
