import type { FixBatchResult, FixInput } from '@domain/fixes';

import type { ApiClient } from '../apiClient';

export function postFixes(api: ApiClient, fixes: FixInput[]): Promise<FixBatchResult> {
  return api.sendRequest({ data: { fixes }, method: 'post', url: '/fixes' });
}
