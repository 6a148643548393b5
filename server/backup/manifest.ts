import { createHash } from 'node:crypto';
import { closeSync, existsSync, openSync, readFileSync, readSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { DATABASE_FILE_NAME, flushPath } from './dataFiles';

const MANIFEST_FILE_NAME = 'manifest.json';
const CHUNK_BYTES = 1024 * 1024;

const relativePathSchema = z.union([
  z.literal(DATABASE_FILE_NAME),
  z.string().regex(/^photos\/[\w-]+\/[\w-]+\.jpg$/),
]);
const manifestSchema = z.object({
  files: z
    .array(z.object({ path: relativePathSchema, sha256: z.string() }))
    .refine((files) => files.some((file) => file.path === DATABASE_FILE_NAME)),
});

/** Reads in chunks, because the database can be larger than memory. */
function hashFile(filePath: string): string {
  const hash = createHash('sha256');
  const chunk = Buffer.allocUnsafe(CHUNK_BYTES);
  const descriptor = openSync(filePath, 'r');
  try {
    let byteCount;
    while ((byteCount = readSync(descriptor, chunk)) > 0) {
      hash.update(chunk.subarray(0, byteCount));
    }
  } finally {
    closeSync(descriptor);
  }
  return hash.digest('hex');
}

function readManifest(directory: string): z.output<typeof manifestSchema> {
  try {
    return manifestSchema.parse(
      JSON.parse(readFileSync(path.join(directory, MANIFEST_FILE_NAME), 'utf8')),
    );
  } catch (error) {
    const { code = 'invalid content' } = error as NodeJS.ErrnoException;
    throw new Error(
      `${directory} is not a complete backup: cannot read ${MANIFEST_FILE_NAME} (${code})`,
      { cause: error },
    );
  }
}

/** The last step of a backup: a directory without a manifest is incomplete. */
export function writeManifest(directory: string, relativePaths: string[]): void {
  const files = relativePaths.map((relativePath) => ({
    path: relativePath,
    sha256: hashFile(path.join(directory, relativePath)),
  }));
  writeFileSync(path.join(directory, MANIFEST_FILE_NAME), JSON.stringify({ files }, null, 2), {
    flush: true,
    mode: 0o600,
  });
  flushPath(directory);
}

/** Returns the relative paths of the backup's files. Throws if one is missing or changed. */
export function verifyManifest(directory: string): string[] {
  const { files } = readManifest(directory);
  for (const file of files) {
    const filePath = path.join(directory, file.path);
    if (!existsSync(filePath)) {
      throw new Error(`The backup is damaged: ${filePath} is missing`);
    }
    if (hashFile(filePath) !== file.sha256) {
      throw new Error(`The backup is damaged: ${filePath} does not match its checksum`);
    }
  }
  return files.map((file) => file.path);
}
