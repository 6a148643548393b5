import type { HazardEntry } from '@domain/hazards';

import type { ApiClient } from '../apiClient';

export function postHazardAcknowledgement(api: ApiClient, id: string): Promise<HazardEntry> {
  return api.sendRequest({ method: 'post', url: `/hazard-entries/${id}/acknowledge` });
}
