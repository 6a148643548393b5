import type { NextFunction, Request, Response } from 'express';

import { ApiError } from '@server/core/apiError';

// Some proxies send `X-Forwarded-Proto: wss` with a WebSocket upgrade.
const ENCRYPTED_PROTOCOLS = new Set(['https', 'wss']);

/** Refuses a request that neither used TLS itself nor came from a trusted proxy that did. */
export function requireTls(request: Request, _response: Response, next: NextFunction): void {
  // A proxy probes /health directly, and the reply holds no data.
  if (ENCRYPTED_PROTOCOLS.has(request.protocol) || request.url === '/health') {
    next();
  } else {
    next(
      new ApiError(
        'tls_required',
        'Expected TLS, or X-Forwarded-Proto: https from a proxy in TRUST_PROXY',
      ),
    );
  }
}
