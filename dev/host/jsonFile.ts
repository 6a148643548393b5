import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Returns undefined if `filePath` does not exist. */
export function readJsonFile(filePath: string): unknown {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : undefined;
}

/** Replaces the file atomically, so that a killed process leaves no partial JSON. */
export function writeJsonFile(filePath: string, value: unknown): void {
  writeFileSync(`${filePath}.tmp`, JSON.stringify(value));
  renameSync(`${filePath}.tmp`, filePath);
}
