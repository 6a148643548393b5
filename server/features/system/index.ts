import { z } from 'zod';

import { clientConfigSchema } from '@domain/clientConfig';
import { automaticBackupExpiryJob } from '@server/backup/expiry';
import { definePublicRoute, defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { expiryJob } from './housekeeping';

export const systemFeature: Feature = {
  jobs: [expiryJob, automaticBackupExpiryJob],
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/health',
      summary: 'Answer 200 when the database answers',
      replies: { 200: z.object({ status: z.literal('ok') }) },
      handle: ({ services }) => {
        services.db.queryValue('SELECT count(*) FROM sqlite_schema');
        return { status: 'ok' as const };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/config',
      summary: 'Read the map settings',
      access: 'field',
      replies: { 200: clientConfigSchema },
      handle: ({ services: { config } }) => ({
        map_style_url: config.MAP_STYLE_URL ?? null,
        mapbox_token: config.MAPBOX_TOKEN ?? null,
      }),
    }),
  ],
};
