import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the project-relative paths below `directory` that match `pattern`. */
export function listProjectFiles(directory, pattern) {
  return readdirSync(resolveProjectPath(directory), { encoding: 'utf8', recursive: true })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(directory, filePath));
}
