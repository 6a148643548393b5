import path from 'node:path';

import { FEATURES } from '@server/features';

import { version } from '../../package.json';
import { buildOpenApiDocument } from './buildOpenApiDocument';

export const OPENAPI_FILE_PATH = path.join(__dirname, '../../docs/openapi.json');

export function renderOpenApiJson(): string {
  const routes = FEATURES.flatMap((feature) => feature.routes);
  return `${JSON.stringify(buildOpenApiDocument(routes, version), null, 2)}\n`;
}
