import { convertLayerFile } from '@server/features/layers/parsing/convertLayerFile';

import { serveJob } from '../serveJob';

serveJob(convertLayerFile);
