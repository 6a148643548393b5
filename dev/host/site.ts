import path from 'node:path';
import express, { type Express, type Router } from 'express';

/** Serves one entry of the browser build, its assets, and the control routes under /demo. */
export function createSite(
  entryName: 'frame' | 'page',
  buildDirectory: string,
  controlRouter: Router,
): Express {
  const site = express();
  site.use('/demo', controlRouter);
  site.use('/app', express.static(buildDirectory, { index: false }));
  site.get(entryName === 'page' ? '/' : '/app/{*screenPath}', (_request, response) => {
    response.sendFile('index.html', { root: path.join(buildDirectory, entryName) });
  });
  return site;
}
