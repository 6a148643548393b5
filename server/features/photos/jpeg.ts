import sharp from 'sharp';

import { MAX_PHOTO_SIDE_PIXELS, PHOTO_QUALITY_PERCENT } from '@domain/photos';
import { ApiError } from '@server/core/apiError';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
/** EXIF, XMP and IPTC can each hold a position. */
const METADATA_SIGNATURES = ['Exif\0', 'http://ns.adobe.com/', 'Photoshop 3.0'];
const MAX_PIXEL_COUNT = 50_000_000;
const THUMBNAIL_SIDE_PIXELS = 400;

async function decodeAndStripMetadata(bytes: Buffer): Promise<Buffer> {
  const strippedBytes = await sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PIXEL_COUNT,
  })
    .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: PHOTO_QUALITY_PERCENT })
    .toBuffer();
  // Searches the whole file, because cameras append further images that have their own metadata.
  const hasMetadata = METADATA_SIGNATURES.some((signature) => bytes.includes(signature));
  return hasMetadata ? strippedBytes : bytes;
}

/**
 * Returns `bytes` if they have no metadata, and otherwise an upright copy without it. Throws
 * `invalid_photo` unless they decode as a complete JPEG.
 */
export async function sanitizeJpeg(bytes: Buffer): Promise<Buffer> {
  // Checked first, so that an upload never reaches the decoder of another format.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('invalid_photo', 'body: expected a JPEG', 'body');
  }
  return decodeAndStripMetadata(bytes).catch(() => {
    throw new ApiError(
      'invalid_photo',
      `body: expected a complete JPEG of at most ${MAX_PIXEL_COUNT} pixels`,
      'body',
    );
  });
}

export function createThumbnail(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes, { failOn: 'error' })
    .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS)
    .jpeg({ quality: PHOTO_QUALITY_PERCENT })
    .toBuffer();
}
