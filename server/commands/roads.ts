import { Command } from 'commander';

import { parseConfig } from '@server/config';
import { getRoadGraphDirectory } from '@server/dataDirectory';
import { buildRoadGraph } from '@server/routing/roadGraph';

export const roadsCommand = new Command('roads')
  .description('Build the road graph for ETAs; the server uses it from its next start')
  .argument('<file>', 'an OpenStreetMap extract (.osm.pbf or .osm)')
  .action(async (extractFile: string) => {
    const outputDirectory = getRoadGraphDirectory(parseConfig(process.env));
    await buildRoadGraph(extractFile, outputDirectory);
    process.stdout.write(
      `Built the road graph in ${outputDirectory}. Restart the server to use it.\n`,
    );
  });
