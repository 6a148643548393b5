import { renderExport } from '@server/features/exports/renderExport';

import { serveJob } from '../serveJob';

serveJob(renderExport);
