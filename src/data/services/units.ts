import type { Page } from '@domain/fields';
import type { Unit } from '@domain/units';

import type { ApiClient } from '../apiClient';

export function fetchUnits(api: ApiClient): Promise<Page<Unit>> {
  return api.sendRequest({ url: '/units' });
}
