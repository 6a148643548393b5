import express, { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { z } from 'zod';

import { emailSchema } from '@domain/auth';
import { latitudeSchema, longitudeSchema } from '@domain/fields';
import { PUSH_CATEGORIES } from '@domain/pushes';

import { FRAME_NAMES } from '../control/demoState';
import type { Streets } from '../streets/loadStreets';
import type { Backend } from './backend';
import type { DemoStore } from './demoStore';

const framePatchSchema = z
  .object({
    accountRequestId: z.uuid(),
    driveStatus: z.enum(['arrived', 'driving', 'no_target', 'parked']),
    email: emailSchema.nullable(),
    isDriveRequested: z.boolean(),
    isLocationDenied: z.boolean(),
    isOffline: z.boolean(),
    pushCategory: z.enum(PUSH_CATEGORIES).nullable(),
  })
  .partial();

const gpsRequestSchema = z.object({
  destination: z.object({ lat: latitudeSchema, lng: longitudeSchema }).nullable(),
  email: emailSchema,
});

// Another site's page cannot send JSON here without a preflight, which these routes never grant.
const requireJsonBody: RequestHandler = (request, response, next) => {
  if (request.method === 'GET' || request.is('json')) {
    next();
  } else {
    response.status(415).json({ error: 'Content-Type must be application/json' });
  }
};

const handleInvalidInput: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) {
    response.status(400).json({ error: z.prettifyError(error) });
  } else {
    next(error);
  }
};

/** The routes behind the page's controls and the frames' stand-ins. */
export function createControlRouter(store: DemoStore, backend: Backend, streets: Streets): Router {
  const streetsJson = Buffer.from(JSON.stringify(streets));
  return Router()
    .use(requireJsonBody, express.json())
    .get('/streets', (_request, response) => {
      response.type('json').set('Cache-Control', 'max-age=3600').end(streetsJson);
    })
    .get('/state', (_request, response) => {
      response.writeHead(200, { 'Cache-Control': 'no-store', 'Content-Type': 'text/event-stream' });
      const unsubscribe = store.watchState((state) => {
        response.write(`data: ${JSON.stringify(state)}\n\n`);
      });
      response.once('close', unsubscribe);
    })
    .patch('/frames/:name', (request, response) => {
      const name = z.enum(FRAME_NAMES).parse(request.params.name);
      store.updateFrame(name, framePatchSchema.parse(request.body));
      response.sendStatus(204);
    })
    .post('/gps', (request, response) => {
      response.json(backend.fleet.sampleGps(gpsRequestSchema.parse(request.body)));
    })
    .post('/reset', async (_request, response) => {
      await backend.resetData();
      response.sendStatus(204);
    })
    .post('/sos', async (_request, response) => {
      await backend.raiseSos();
      response.sendStatus(204);
    })
    .use(handleInvalidInput);
}
