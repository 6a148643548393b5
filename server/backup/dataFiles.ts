import { closeSync, constants, copyFileSync, fsyncSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

// A backup has the same layout as DATA_DIR.
export const DATABASE_FILE_NAME = 'kerteriz.sqlite';
export const PHOTOS_DIRECTORY_NAME = 'photos';

/** Makes a file, or a directory's entries, survive a power failure. */
export function flushPath(entryPath: string): void {
  // Windows cannot fsync a directory or a read-only handle.
  if (process.platform === 'win32') {
    return;
  }
  const descriptor = openSync(entryPath, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Copies and flushes the files. `relativePaths` apply to both directories. */
export function copyFiles(
  sourceDirectory: string,
  outputDirectory: string,
  relativePaths: string[],
): void {
  const changedDirectories = new Set<string>();
  for (const relativePath of relativePaths) {
    const outputPath = path.join(outputDirectory, relativePath);
    mkdirSync(path.dirname(outputPath), { mode: 0o700, recursive: true });
    copyFileSync(path.join(sourceDirectory, relativePath), outputPath, constants.COPYFILE_FICLONE);
    flushPath(outputPath);
    const directory = path.dirname(relativePath);
    changedDirectories.add(directory).add(path.dirname(directory));
  }
  for (const directory of changedDirectories) {
    flushPath(path.join(outputDirectory, directory));
  }
}
