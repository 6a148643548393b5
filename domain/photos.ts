import { z } from 'zod';

import { idSchema, utcTimestampSchema } from './fields';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const PHOTO_QUALITY_PERCENT = 70;

const PHOTO_PATH_PREFIX = '/photos/';

export const photoSchema = z
  .object({
    id: idSchema,
    path: z.string().describe("`/photos/ID`, as in a report's `photo_paths`."),
    uploaded_at: utcTimestampSchema,
    uploaded_by: idSchema,
  })
  .meta({ id: 'Photo' });
export type Photo = z.output<typeof photoSchema>;

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.output<typeof photoQuerySchema>['size'];

export function toPhotoPath(photoId: string): string {
  return PHOTO_PATH_PREFIX + photoId;
}

export function toPhotoId(photoPath: string): string {
  return photoPath.slice(PHOTO_PATH_PREFIX.length);
}
