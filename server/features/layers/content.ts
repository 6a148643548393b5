import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { DAY_MS, toTimestamp } from '@domain/time';
import type { Services } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';

// Each function here handles one chunk per transaction, so that live traffic runs in between.
const CHUNK_BYTES = 256 * 1024;
/** Chunks are written before their layer's row, so recent ones may be an import in progress. */
const ORPHAN_CONTENT_LIFETIME_MS = DAY_MS;

/** Resolves with the new content's id. */
export async function writeContent(
  services: Services,
  orgId: string,
  bytes: Uint8Array,
): Promise<string> {
  const contentId = randomUUID();
  for (let index = 0; index * CHUNK_BYTES < bytes.length; index += 1) {
    const chunk = Buffer.from(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES));
    await writeAsSystem(services, orgId, ({ db, now }) =>
      db.execute(
        `INSERT INTO main.layer_chunks (org_id, content_id, chunk_index, created_at, bytes)
         VALUES (@orgId, @contentId, @index, @now, @chunk)`,
        { chunk, contentId, index, now, orgId },
      ),
    );
  }
  return contentId;
}

function listChunkIndexes(services: Services, orgId: string, contentId: string): number[] {
  return readAsSystem(services, orgId, ({ db }) =>
    db.queryColumn<number>(
      'SELECT chunk_index FROM layer_chunks WHERE content_id = ? ORDER BY chunk_index',
      contentId,
    ),
  );
}

export async function* readContent(
  services: Services,
  orgId: string,
  contentId: string,
): AsyncGenerator<Uint8Array> {
  for (const index of listChunkIndexes(services, orgId, contentId)) {
    const chunk = readAsSystem(services, orgId, ({ db }) =>
      db.queryValue<Buffer>(
        'SELECT bytes FROM layer_chunks WHERE content_id = ? AND chunk_index = ?',
        contentId,
        index,
      ),
    );
    if (chunk === undefined) {
      throw new Error(`content_id ${contentId} was deleted while it was being read`);
    }
    yield chunk;
    await setImmediate();
  }
}

export async function deleteContent(
  services: Services,
  orgId: string,
  contentId: string,
): Promise<void> {
  for (const index of listChunkIndexes(services, orgId, contentId)) {
    await writeAsSystem(services, orgId, ({ db }) =>
      db.execute(
        'DELETE FROM main.layer_chunks WHERE org_id = ? AND content_id = ? AND chunk_index = ?',
        orgId,
        contentId,
        index,
      ),
    );
  }
}

/** Removes what an interrupted import or deletion left behind. */
export const orphanContentJob: Job = {
  name: 'delete-orphan-layer-content',
  intervalMs: DAY_MS,
  run: async (services, orgId) => {
    const contentIds = readAsSystem(services, orgId, ({ db }) =>
      db.queryColumn<string>(
        `SELECT DISTINCT content_id FROM layer_chunks WHERE created_at < ?
         AND content_id NOT IN (SELECT content_id FROM layers WHERE deleted_at IS NULL)`,
        toTimestamp(services.clock.now() - ORPHAN_CONTENT_LIFETIME_MS),
      ),
    );
    for (const contentId of contentIds) {
      await deleteContent(services, orgId, contentId);
    }
  },
};
