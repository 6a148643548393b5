import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';

import type { Config } from '@server/config';

// Without includeSubDomains: the server's operator may not control the other hosts of its domain.
const HSTS_HEADER = { 'Strict-Transport-Security': 'max-age=31536000' };

const API_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};
const TLS_API_HEADERS = { ...API_HEADERS, ...HSTS_HEADER };

/** Constants rather than helmet, whose middleware chain would run once per fix. */
export function getApiSecurityHeaders(request: Request): Record<string, string> {
  return request.secure ? TLS_API_HEADERS : API_HEADERS;
}

function listMapSources({ MAP_STYLE_URL }: Config): string[] {
  // A style document names its own tile, glyph and sprite hosts, which the server does not know.
  return MAP_STYLE_URL?.startsWith('http')
    ? [new URL(MAP_STYLE_URL).origin, 'https:']
    : ['https://api.mapbox.com'];
}

const setHstsHeader: RequestHandler = (request, response, next) => {
  if (request.secure) {
    response.set(HSTS_HEADER);
  }
  next();
};

export function createWebAppHeaderMiddleware(config: Config): RequestHandler[] {
  const contentSources = ["'self'", 'blob:', 'data:', ...listMapSources(config)];
  return [
    helmet({
      contentSecurityPolicy: {
        directives: {
          baseUri: ["'none'"],
          connectSrc: contentSources,
          defaultSrc: ["'none'"],
          fontSrc: ["'self'"],
          formAction: ["'none'"],
          frameAncestors: ["'none'"],
          imgSrc: contentSources,
          manifestSrc: ["'self'"],
          scriptSrc: ["'self'"],
          // react-native-web and Reanimated create their style elements at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          workerSrc: ["'self'"],
        },
        useDefaults: false,
      },
      // A URL-restricted Mapbox token is checked against the Referer's origin.
      referrerPolicy: { policy: 'strict-origin' },
      strictTransportSecurity: false,
      xFrameOptions: { action: 'deny' },
    }),
    setHstsHeader,
  ];
}
