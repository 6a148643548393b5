import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';

import { ApiError } from '@server/core/apiError';
import { checkNestingDepth } from '@server/limits/nesting';

const MAX_JSON_BODY_BYTES = 512 * 1024;

const parseJson = promisify(
  express.json({
    limit: MAX_JSON_BODY_BYTES,
    type: () => true,
    // The decoder would otherwise replace each invalid byte with U+FFFD, corrupting the text.
    verify: (_request, _response, bytes) => {
      if (!isUtf8(bytes)) {
        throw new ApiError('invalid_input', 'body: expected UTF-8', 'body');
      }
    },
  }),
);

/** A request without a body reads as `{}`. */
export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  checkNestingDepth(request.body);
  return (request.body as unknown) ?? {};
}

/** A request without a body reads as an empty buffer. */
export async function readBinaryBody(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  // The parser receives the whole of an oversized body before it reports the limit.
  if (Number(request.headers['content-length']) > maxBytes) {
    throw new ApiError('payload_too_large', `The request body exceeds ${maxBytes} bytes`);
  }
  await promisify(express.raw({ inflate: false, limit: maxBytes, type: () => true }))(
    request,
    response,
  );
  return (request.body as Buffer | undefined) ?? Buffer.alloc(0);
}
