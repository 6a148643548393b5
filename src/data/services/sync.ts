import type { ClientConfig } from '@domain/clientConfig';
import type { SyncPage } from '@domain/sync';
import { MINUTE_MS } from '@domain/time';

import type { ApiClient } from '../apiClient';

// A snapshot can be large, and a weak link must still be able to finish it.
const SYNC_TIMEOUT_MS = 2 * MINUTE_MS;

export function fetchSyncPage(api: ApiClient, cursor: null | string): Promise<SyncPage> {
  return api.sendRequest({ params: { cursor }, timeout: SYNC_TIMEOUT_MS, url: '/sync' });
}

export function fetchClientConfig(api: ApiClient): Promise<ClientConfig> {
  return api.sendRequest({ url: '/config' });
}
