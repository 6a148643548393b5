import {
  importedLayerSchema,
  layerGeoJsonSchema,
  layerImportQuerySchema,
  layerPatchSchema,
  layerPreviewSchema,
  layerSchema,
  MAX_LAYER_FILE_BYTES,
} from '@domain/layers';
import type { Collection } from '@server/core/collection';
import { getRow } from '@server/core/rowReads';
import { Created, updateRow } from '@server/core/rowWrites';
import { defineListRoute } from '@server/http/collectionRoutes';
import { readBinaryBody } from '@server/http/requestBody';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { deleteContent, orphanContentJob, readContent, writeContent } from './content';
import { runConversionJob } from './conversionJob';
import { createLayer, findHome, requireFeatures } from './layers';
import { sendGzippedJson } from './sendGzippedJson';

export const layersCollection: Collection<'layers'> = {
  name: 'layers',
  audience: { kind: 'organization' },
  snapshot: { condition: 'deleted_at IS NULL', recentCount: 0 },
  sortColumn: 'created_at',
};

export const layersFeature: Feature = {
  jobs: [orphanContentJob],
  routes: [
    defineListRoute('layers', { path: '/layers', condition: 'deleted_at IS NULL' }),
    defineRoute({
      method: 'put',
      path: '/layers/:id',
      summary: 'Import a GPX, KML, KMZ, GeoJSON or CSV file as a layer, or preview it',
      access: 'dispatcher',
      query: layerImportQuerySchema,
      bodyMediaType: 'application/octet-stream',
      replies: {
        200: importedLayerSchema,
        201: importedLayerSchema,
        raw: { jsonSchema: layerPreviewSchema },
      },
      handle: async ({ id, query, request, response, runRead, runWrite, services }) => {
        const name = query.layer_name ?? query.name;
        const isPreview = query.preview === '1';
        const { gzippedJson, report } = await runConversionJob(services, {
          bytes: await readBinaryBody(request, response, MAX_LAYER_FILE_BYTES),
          fileName: query.name,
          home: runRead(findHome),
          previewFields: isPreview ? { id, name } : null,
        });
        if (isPreview) {
          return sendGzippedJson(request, response, services.logger, [gzippedJson]);
        }
        requireFeatures(report);
        const orgId = runRead((context) => context.orgId);
        const contentId = await writeContent(services, orgId, gzippedJson);
        const result = await runWrite((context) =>
          createLayer(context, { content_id: contentId, count: report.count, id, name }),
        );
        if (result instanceof Created) {
          return new Created({ ...report, ...result.row });
        }
        await deleteContent(services, orgId, contentId);
        return { ...report, ...result };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/layers/:id',
      summary: 'Read a layer as GeoJSON',
      access: 'field',
      replies: { raw: { jsonSchema: layerGeoJsonSchema } },
      handle: ({ id, request, response, runRead, services }) => {
        const layer = runRead((context) => getRow(context, 'layers', id));
        const chunks = readContent(services, layer.org_id, layer.content_id);
        return sendGzippedJson(request, response, services.logger, chunks);
      },
    }),
    defineRoute({
      method: 'patch',
      path: '/layers/:id',
      summary: 'Rename a layer',
      access: 'dispatcher',
      body: layerPatchSchema,
      replies: { 200: layerSchema },
      handle: ({ body, id, runWrite }) =>
        runWrite((context) => updateRow(context, 'layers', getRow(context, 'layers', id).id, body)),
    }),
    defineRoute({
      method: 'delete',
      path: '/layers/:id',
      summary: 'Delete a layer',
      access: 'dispatcher',
      replies: { 200: layerSchema },
      handle: async ({ id, runWrite, services }) => {
        const layer = await runWrite((context) =>
          updateRow(context, 'layers', getRow(context, 'layers', id).id, {
            deleted_at: context.now,
          }),
        );
        await deleteContent(services, layer.org_id, layer.content_id);
        return layer;
      },
    }),
  ],
};
