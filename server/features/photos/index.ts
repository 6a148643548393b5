import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { MAX_PHOTO_BYTES, photoQuerySchema, photoSchema } from '@domain/photos';
import { Created } from '@server/core/rowWrites';
import { getPhotoDirectory } from '@server/dataDirectory';
import { readBinaryBody } from '@server/http/requestBody';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { photoCleanupJob } from './cleanup';
import { createThumbnail, sanitizeJpeg } from './jpeg';
import { writePhotoFile } from './photoFiles';
import { getPhotoFileName, insertPhotoOnce } from './photoRows';

export const photosFeature: Feature = {
  jobs: [photoCleanupJob],
  routes: [
    defineRoute({
      method: 'put',
      path: '/photos/:id',
      summary: 'Upload a JPEG of up to 5 MB for a report; its metadata is removed',
      access: 'field',
      bodyMediaType: 'image/jpeg',
      replies: { 200: photoSchema, 201: photoSchema },
      handle: async ({ id, request, response, runRead, runWrite, services }) => {
        const bytes = await sanitizeJpeg(await readBinaryBody(request, response, MAX_PHOTO_BYTES));
        const orgId = runRead((context) => context.orgId);
        const filePath = await writePhotoFile(services, orgId, bytes);
        const result = await runWrite((context) =>
          insertPhotoOnce(context, id, path.basename(filePath)),
        );
        if (!(result instanceof Created)) {
          await rm(filePath);
        }
        return result;
      },
    }),
    defineRoute({
      method: 'get',
      path: '/photos/:id',
      summary: 'Read a photo, or its square thumbnail, as a JPEG',
      access: 'field',
      query: photoQuerySchema,
      replies: { raw: { mediaTypes: ['image/jpeg'] } },
      handle: async ({ id, query, response, runRead, services }): Promise<undefined> => {
        const filePath = runRead((context) =>
          path.join(
            getPhotoDirectory(services.config, context.orgId),
            getPhotoFileName(context, id),
          ),
        );
        const fullBytes = await readFile(filePath);
        const bytes = query.size === 'thumbnail' ? await createThumbnail(fullBytes) : fullBytes;
        response.writeHead(200, {
          // An HTTP cache would keep the photo on a shared computer after sign-out.
          'Cache-Control': 'no-store',
          'Content-Length': bytes.length,
          'Content-Type': 'image/jpeg',
          'X-Content-Type-Options': 'nosniff',
        });
        response.end(bytes);
      },
    }),
  ],
};
