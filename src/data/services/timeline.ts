import { MAX_PAGE_SIZE, type Page } from '@domain/fields';
import type { TimelineEntry } from '@domain/timeline';

import type { ApiClient } from '../apiClient';

/** Every entry whose id is above `afterId`, in the order of arrival. */
export async function fetchTimelineEntries(
  api: ApiClient,
  operationId: string,
  afterId = 0,
): Promise<TimelineEntry[]> {
  const entries: TimelineEntry[] = [];
  let after: null | string = String(afterId);
  while (after !== null) {
    const page: Page<TimelineEntry> = await api.sendRequest({
      params: { after, limit: MAX_PAGE_SIZE, order: 'received' },
      url: `/operations/${encodeURIComponent(operationId)}/timeline`,
    });
    entries.push(...page.items);
    after = page.next;
  }
  return entries;
}
