import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildRoadGraph, hasRoadGraph } from '@server/routing/roadGraph';

import { loadStreets } from '../streets/loadStreets';
import { buildOsmXml } from './buildOsmXml';

/** Builds a graph of the demo's streets unless one exists. Rejects where Valhalla cannot run. */
export async function ensureDemoRoadGraph(outputDirectory: string): Promise<void> {
  if (hasRoadGraph(outputDirectory)) {
    return;
  }
  const extractDirectory = await mkdtemp(path.join(tmpdir(), 'kerteriz-streets-'));
  try {
    const extractFile = path.join(extractDirectory, 'streets.osm');
    await writeFile(extractFile, buildOsmXml(loadStreets()));
    await buildRoadGraph(extractFile, outputDirectory);
  } finally {
    await rm(extractDirectory, { force: true, recursive: true });
  }
}
