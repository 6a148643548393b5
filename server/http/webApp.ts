import path from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';

import type { Config } from '@server/config';

import { createWebAppHeaderMiddleware } from './securityHeaders';

/** Serves the browser build under /app/. Any other path there is a screen's address. */
export function createWebAppRouter(directory: string, config: Config): Router {
  const router = Router({ strict: true });
  const headerMiddleware = createWebAppHeaderMiddleware(config);
  router.get(['/', '/app'], ...headerMiddleware, (_request, response) => {
    response.redirect('/app/');
  });
  router.use('/app', ...headerMiddleware, compression());
  // Asset names contain a content hash.
  router.use(
    '/app/assets',
    express.static(path.join(directory, 'assets'), { immutable: true, maxAge: '1y' }),
    (_request, _response, next) => {
      next('router');
    },
  );
  router.use('/app', express.static(directory, { index: false }));
  router.get('/app/{*screenPath}', (_request, response) => {
    response.sendFile('index.html', { headers: { 'Cache-Control': 'no-cache' }, root: directory });
  });
  return router;
}
