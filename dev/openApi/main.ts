import { writeFileSync } from 'node:fs';

import { OPENAPI_FILE_PATH, renderOpenApiJson } from './openApiFile';

writeFileSync(OPENAPI_FILE_PATH, renderOpenApiJson());
