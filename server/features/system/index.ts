import type { ClientConfig } from '@domain/clientConfig';
import { definePublicRoute, defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { expiryJob } from './housekeeping';

export const systemFeature: Feature = {
  jobs: [expiryJob],
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/health',
      summary: 'Answer 200 when the database answers',
      handle: ({ services }) => {
        services.db.queryValue('SELECT count(*) FROM sqlite_schema');
        return { status: 'ok' };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/config',
      summary: 'Read the map settings',
      access: 'field',
      handle: ({ services: { config } }): ClientConfig => ({
        map_style_url: config.MAP_STYLE_URL ?? null,
        mapbox_token: config.MAPBOX_TOKEN ?? null,
      }),
    }),
  ],
};
