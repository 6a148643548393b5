import { existsSync } from 'node:fs';
import { opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS, toTimestamp } from '@domain/time';
import { deleteInBatches } from '@server/core/batches';
import type { ReadContext, Services } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { readAsSystem } from '@server/core/transactions';
import { getPhotoDirectory } from '@server/dataDirectory';

/** A device keeps its copy until the report is stored, so even after this it can upload it again. */
const UNATTACHED_PHOTO_LIFETIME_MS = 90 * DAY_MS;
/** A file is written before its row, so a recent file without one may be an upload in progress. */
const ORPHAN_FILE_LIFETIME_MS = DAY_MS;

function isFileReferenced({ db }: ReadContext, fileName: string): boolean {
  return db.queryValue('SELECT 1 FROM photos WHERE file_name = ?', fileName) !== undefined;
}

async function deleteOrphanFiles(services: Services, orgId: string): Promise<void> {
  const directory = getPhotoDirectory(services.config, orgId);
  if (!existsSync(directory)) {
    return;
  }
  // opendir reads a few entries per turn of the event loop, so requests are served in between.
  for await (const { name } of await opendir(directory)) {
    if (readAsSystem(services, orgId, (context) => isFileReferenced(context, name))) {
      continue;
    }
    const filePath = path.join(directory, name);
    const { mtimeMs } = await stat(filePath);
    if (services.clock.now() - mtimeMs > ORPHAN_FILE_LIFETIME_MS) {
      await rm(filePath);
    }
  }
}

export const photoCleanupJob: Job = {
  name: 'delete-unattached-photos',
  intervalMs: DAY_MS,
  run: async (services, orgId) => {
    const cutoff = toTimestamp(services.clock.now() - UNATTACHED_PHOTO_LIFETIME_MS);
    await deleteInBatches(services, orgId, 'photos', 'is_attached = 0 AND uploaded_at < ?', cutoff);
    await deleteOrphanFiles(services, orgId);
  },
};
