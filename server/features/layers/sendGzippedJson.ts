import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';

import { API_REPLY_HEADER } from '@domain/apiReplies';
import { getApiSecurityHeaders } from '@server/http/securityHeaders';

/** Streams `chunks` as they are, or inflated if the client does not accept gzip. */
export async function sendGzippedJson(
  request: Request,
  response: Response,
  logger: Logger,
  chunks: AsyncIterable<Uint8Array> | Uint8Array[],
): Promise<undefined> {
  const acceptsGzip = request.acceptsEncodings('gzip') === 'gzip';
  response.writeHead(200, {
    [API_REPLY_HEADER]: '1',
    'Cache-Control': 'no-store',
    'Content-Type': 'application/json; charset=utf-8',
    ...getApiSecurityHeaders(request),
    ...(acceptsGzip && { 'Content-Encoding': 'gzip' }),
  });
  try {
    await (acceptsGzip ? pipeline(chunks, response) : pipeline(chunks, createGunzip(), response));
  } catch (error) {
    // `pipeline` has destroyed the response, so no error reply can follow.
    logger.warn({ err: error }, 'Layer download was interrupted');
  }
}
