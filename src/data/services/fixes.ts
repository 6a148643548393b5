import type { Page, Timestamp } from '@domain/fields';
import type { FixBatchResult, FixInput, PositionFix } from '@domain/fixes';

import type { ApiClient } from '../apiClient';

/** Fetches every page of the member's fixes that were recorded after `after`, oldest first. */
export async function fetchFixesAfter(
  api: ApiClient,
  memberId: string,
  after: Timestamp,
): Promise<PositionFix[]> {
  const { items, next }: Page<PositionFix> = await api.sendRequest({
    method: 'get',
    params: { after, member_id: memberId },
    url: '/fixes',
  });
  return next === null ? items : [...items, ...(await fetchFixesAfter(api, memberId, next))];
}

export function postFixes(api: ApiClient, fixes: FixInput[]): Promise<FixBatchResult> {
  return api.sendRequest({ data: { fixes }, method: 'post', url: '/fixes' });
}
