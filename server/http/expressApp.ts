import express, { type ErrorRequestHandler, type Express, type Response } from 'express';

import { API_REPLY_HEADER } from '@domain/apiReplies';
import { HTTP_STATUS_BY_ERROR_CODE } from '@domain/errors';
import { ApiError } from '@server/core/apiError';
import type { Services } from '@server/core/context';
import { createErrorBody } from '@server/core/errorReplies';
import { Created } from '@server/core/rowWrites';
import { RateLimitError } from '@server/limits/rateLimit';

import { requireTls } from './requireTls';
import type { Route } from './route';
import { getApiSecurityHeaders } from './securityHeaders';
import { createWebAppRouter } from './webApp';

// A plain end(): Express's json() spends more time on content negotiation than a fix takes to store.
function sendJson(response: Response, status: number, body: unknown): void {
  const json = JSON.stringify(body);
  response.writeHead(status, {
    [API_REPLY_HEADER]: '1',
    'Cache-Control': 'no-store',
    'Content-Length': Buffer.byteLength(json),
    'Content-Type': 'application/json; charset=utf-8',
    ...getApiSecurityHeaders(response.req),
  });
  response.end(json);
}

export function createExpressApp(
  services: Services,
  routes: readonly Route[],
  webAppDirectory?: string,
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', services.config.TRUST_PROXY ?? false);
  if (services.config.isTlsRequired) {
    app.use(requireTls);
  }

  for (const route of routes) {
    app[route.method](route.path, async (request, response) => {
      const result = await route.handleRequest(services, request, response);
      if (response.headersSent) {
        return;
      }
      if (result instanceof Created) {
        sendJson(response, 201, result.row);
      } else {
        sendJson(response, 200, result);
      }
    });
  }
  if (webAppDirectory !== undefined) {
    app.use(createWebAppRouter(webAppDirectory, services.config));
  }
  app.use((request) => {
    throw new ApiError('not_found', `No route for method ${request.method} at this path`);
  });

  const handleError: ErrorRequestHandler = (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    if (error instanceof RateLimitError) {
      response.setHeader('Retry-After', error.retryAfterSeconds);
    }
    const body = createErrorBody(error, services.logger);
    sendJson(response, HTTP_STATUS_BY_ERROR_CODE[body.error.code], body);
  };
  app.use(handleError);
  return app;
}
