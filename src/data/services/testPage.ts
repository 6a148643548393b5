import type { TestPageRequest } from '@domain/testPage';

import type { ApiClient } from '../apiClient';

export function postTestPage(api: ApiClient, data: TestPageRequest): Promise<unknown> {
  return api.sendRequest({ data, method: 'post', url: '/me/test-page' });
}
