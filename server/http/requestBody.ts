import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';

const MAX_JSON_BODY_BYTES = 512 * 1024;

const parseJson = promisify(express.json({ limit: MAX_JSON_BODY_BYTES, type: () => true }));

/** A request without a body reads as `{}`. */
export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  return (request.body as unknown) ?? {};
}
