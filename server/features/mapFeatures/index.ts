import { featureInputSchema, featurePatchSchema, mapFeatureSchema } from '@domain/mapFeatures';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { createFeature, deleteFeature, updateFeature } from './mapFeatures';

export const featuresCollection: Collection<'features'> = {
  name: 'features',
  audience: { kind: 'organization' },
  booleanColumns: ['is_hazard'],
  jsonColumns: ['coords'],
  snapshot: { condition: 'deleted_at IS NULL', recentCount: 0 },
  sortColumn: 'created_at',
};

export const mapFeaturesFeature: Feature = {
  routes: [
    defineListRoute('features', {
      path: '/features',
      condition: 'deleted_at IS NULL',
      filterColumns: ['kind', 'operation_id'],
    }),
    defineGetRoute('features', '/features/:id'),
    defineRoute({
      method: 'post',
      path: '/features',
      summary: 'Add a marker or a perimeter to the map',
      access: 'dispatcher',
      body: featureInputSchema,
      replies: { 200: mapFeatureSchema, 201: mapFeatureSchema },
      handle: ({ body, runWrite }) => runWrite((context) => createFeature(context, body)),
    }),
    defineRoute({
      method: 'patch',
      path: '/features/:id',
      summary: 'Change, move or redraw a marker or a perimeter',
      access: 'dispatcher',
      body: featurePatchSchema,
      replies: { 200: mapFeatureSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => updateFeature(context, id, body)),
    }),
    defineRoute({
      method: 'delete',
      path: '/features/:id',
      summary: 'Soft-delete a marker or a perimeter, as its creator or a dispatcher',
      access: 'field',
      replies: { 200: mapFeatureSchema },
      handle: ({ id, runWrite }) => runWrite((context) => deleteFeature(context, id)),
    }),
  ],
};
