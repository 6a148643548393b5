import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '@server/core/apiError';
import type { Services } from '@server/core/context';
import { getPhotoDirectory } from '@server/dataDirectory';

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot fsync a directory.
  if (process.platform !== 'win32') {
    const handle = await open(directory, 'r');
    await handle.sync().finally(() => handle.close());
  }
}

/**
 * Resolves with the new file's path once it would survive a power failure. The name is random, so
 * that simultaneous uploads of one id cannot overwrite each other.
 */
export async function writePhotoFile(
  { config, logger }: Services,
  orgId: string,
  bytes: Buffer,
): Promise<string> {
  const directory = getPhotoDirectory(config, orgId);
  const filePath = path.join(directory, `${randomUUID()}.jpg`);
  try {
    await mkdir(directory, { mode: 0o700, recursive: true });
    await writeFile(filePath, bytes, { flush: true, mode: 0o600 });
    await Promise.all([directory, path.dirname(directory), config.DATA_DIR].map(syncDirectory));
    return filePath;
  } catch (error) {
    logger.error({ err: error, filePath }, 'Photo write failed');
    await Promise.allSettled([rm(filePath)]);
    throw new ApiError('storage_unavailable', 'The photo file was not stored');
  }
}
