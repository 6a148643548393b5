import { MAX_PAGE_SIZE, type Page } from '@domain/fields';
import type { PositionFix } from '@domain/fixes';

import type { ApiClient } from '../apiClient';

const MAX_REPLAY_FIXES = 50_000;

/** `next` is null unless the operation has more than `MAX_REPLAY_FIXES`. */
export async function fetchReplayFixes(
  api: ApiClient,
  operationId: string,
): Promise<Page<PositionFix>> {
  const items: PositionFix[] = [];
  let next: null | string = null;
  do {
    const page: Page<PositionFix> = await api.sendRequest({
      params: { after: next, limit: MAX_PAGE_SIZE },
      url: `/operations/${encodeURIComponent(operationId)}/fixes`,
    });
    items.push(...page.items);
    next = page.next;
  } while (next !== null && items.length < MAX_REPLAY_FIXES);
  return { items, next };
}
