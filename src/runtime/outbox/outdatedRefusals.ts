import { getWriteDefinition } from '@/data/writes';
import type { RootState } from '@/store/createStore';

/**
 * The id of a refused item that the server has stored after all. A delayed earlier attempt can
 * arrive once the reason for the refusal is gone.
 */
export function selectOutdatedRefusalId({ cache, outbox }: RootState): string | undefined {
  return outbox.items.find(
    ({ error_code, kind, payload, state }) =>
      state === 'refused' &&
      // With this code, the row is another member's.
      error_code !== 'id_taken' &&
      getWriteDefinition(kind).hasCreatedRow?.(cache.replica.rows, payload),
  )?.id;
}
