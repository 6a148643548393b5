import { exitWithError } from '@server/exitWithError';

import { ensureDemoRoadGraph } from './ensureDemoRoadGraph';

const [outputDirectory = 'roads'] = process.argv.slice(2);
ensureDemoRoadGraph(outputDirectory).catch(exitWithError);
