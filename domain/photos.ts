import { z } from 'zod';

import type { Timestamp } from './fields';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const PHOTO_QUALITY_PERCENT = 70;

const PHOTO_PATH_PREFIX = '/photos/';

export interface Photo {
  id: string;
  path: string;
  uploaded_at: Timestamp;
  uploaded_by: string;
}

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.output<typeof photoQuerySchema>['size'];

export function toPhotoPath(photoId: string): string {
  return PHOTO_PATH_PREFIX + photoId;
}

export function toPhotoId(photoPath: string): string {
  return photoPath.slice(PHOTO_PATH_PREFIX.length);
}
