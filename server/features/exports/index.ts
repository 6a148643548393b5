import type { Blob } from 'node:buffer';
import { Readable } from 'node:stream';

import {
  buildExportFileName,
  exportQuerySchema,
  MIME_TYPE_BY_EXPORT_FORMAT,
} from '@domain/exports';
import { defineRoute } from '@server/http/route';
import { getApiSecurityHeaders } from '@server/http/securityHeaders';

import type { Feature } from '../feature';
import { readExportJob } from './readExportJob';

export const exportsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/operations/:id/export',
      summary: "Download an operation's report (pdf), timeline (csv) or tracks (geojson, gpx)",
      access: 'dispatcher',
      query: exportQuerySchema,
      replies: { raw: { mediaTypes: Object.values(MIME_TYPE_BY_EXPORT_FORMAT) } },
      handle: async ({ id, query, request, response, runRead, services }): Promise<undefined> => {
        const job = await readExportJob(runRead, id, query);
        const file = await services.workers.runJob<Blob>('renderExport', job);
        const { format, operation, timeZone } = job.header;
        response
          .attachment(buildExportFileName(operation, timeZone, format))
          .type(MIME_TYPE_BY_EXPORT_FORMAT[format])
          .writeHead(200, {
            'Cache-Control': 'no-store',
            'Content-Length': file.size,
            ...getApiSecurityHeaders(request),
          });
        Readable.fromWeb(file.stream()).pipe(response);
      },
    }),
  ],
};
