import { execFile } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { create as createArchive } from 'tar';

import { createBuildConfig } from './valhallaConfig';
import { findTileBuilder } from './valhallaPackage';

export function getRoadGraphFile(graphDirectory: string): string {
  return path.resolve(graphDirectory, 'tiles.tar');
}

export function hasRoadGraph(graphDirectory: string): boolean {
  return existsSync(getRoadGraphFile(graphDirectory));
}

/** Returns the paths of the tiles, relative to `tileDirectory`. */
async function buildTiles(extractFile: string, tileDirectory: string): Promise<string[]> {
  const tileBuilder = await findTileBuilder();
  const configFile = path.join(tileDirectory, 'config.json');
  await writeFile(configFile, JSON.stringify(createBuildConfig(tileDirectory)));
  try {
    await promisify(execFile)(tileBuilder, ['--config', configFile, path.resolve(extractFile)], {
      cwd: tileDirectory,
    });
  } catch (error) {
    const { code, signal, stderr } = error as {
      code: unknown;
      signal?: null | string;
      stderr: string;
    };
    throw new Error(
      `Cannot build a road graph from ${extractFile}: expected a complete OpenStreetMap extract (.osm.pbf or .osm) that contains roads.\n` +
        `Valhalla exited with ${signal ?? String(code)}. ${stderr}`.trim(),
      { cause: error },
    );
  }
  const fileNames = await readdir(tileDirectory, { recursive: true });
  return fileNames.filter((fileName) => fileName.endsWith('.gph'));
}

/**
 * The graph is one archive, replaced by an atomic rename. So a failed build leaves the previous
 * graph intact, and a running server never reads a mix of tiles from two builds.
 */
export async function buildRoadGraph(extractFile: string, outputDirectory: string): Promise<void> {
  if (!statSync(extractFile, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`No file at ${path.resolve(extractFile)}`);
  }
  await mkdir(outputDirectory, { mode: 0o700, recursive: true });
  const buildDirectory = await mkdtemp(path.resolve(outputDirectory, 'build-'));
  try {
    const tileFiles = await buildTiles(extractFile, buildDirectory);
    if (tileFiles.length === 0) {
      throw new Error(`Cannot build a road graph from ${extractFile}: it contains no roads`);
    }
    const archiveFile = getRoadGraphFile(buildDirectory);
    await createArchive({ cwd: buildDirectory, file: archiveFile, portable: true }, tileFiles);
    await rename(archiveFile, getRoadGraphFile(outputDirectory));
  } finally {
    await rm(buildDirectory, { force: true, recursive: true });
  }
}
