import type { AxiosResponseHeaders } from 'axios';

import { API_REPLY_HEADER } from '@domain/apiReplies';
import type { ExportQuery } from '@domain/exports';
import { MINUTE_MS } from '@domain/time';

import type { ApiClient } from '../apiClient';

/** Covers the server's queue and rendering time as well as the download. */
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

/** An error reply arrives as bytes too. Its `code` is ASCII, and Hermes has no TextDecoder. */
function parseErrorReply(bytes: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  return headers.has(API_REPLY_HEADER)
    ? JSON.parse(String.fromCodePoint(...new Uint8Array(bytes)))
    : bytes;
}

export function fetchExport(
  api: ApiClient,
  operationId: string,
  query: ExportQuery,
): Promise<ArrayBuffer> {
  return api.sendRequest({
    params: query,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
    transformResponse: parseErrorReply,
    url: `/operations/${operationId}/export`,
  });
}
