import type { Engagement, EngagementEnd, EngagementResponse } from '@domain/engagements';

import type { ApiClient } from '../apiClient';

export function postEngagementResponse(
  api: ApiClient,
  id: string,
  data: EngagementResponse,
): Promise<Engagement> {
  return api.sendRequest({ data, method: 'post', url: `/engagements/${id}/respond` });
}

export function postEngagementEnd(
  api: ApiClient,
  id: string,
  data: EngagementEnd,
): Promise<Engagement> {
  return api.sendRequest({ data, method: 'post', url: `/engagements/${id}/end` });
}
