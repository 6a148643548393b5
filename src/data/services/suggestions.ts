import type { Page } from '@domain/fields';
import type { Coordinates } from '@domain/geo';
import type { Suggestion } from '@domain/suggestions';

import type { ApiClient } from '../apiClient';

export function fetchSuggestions(api: ApiClient, params: Coordinates): Promise<Page<Suggestion>> {
  return api.sendRequest({ params, url: '/suggestions' });
}
