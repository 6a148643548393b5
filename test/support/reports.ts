import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { getSuccessBody } from './apiClient';

export function createImage({ background = 'blue', height = 30, width = 40 } = {}) {
  return sharp({ create: { background, channels: 3, height, width } });
}

export function createJpeg(options?) {
  return createImage(options).jpeg().toBuffer();
}

/** Stored as 3200 by 2400 with a GPS position. Upright, it is a portrait: red on top, blue below. */
export async function createRotatedJpeg() {
  const redHalf = await createJpeg({ background: 'red', height: 2400, width: 1600 });
  return createImage({ height: 2400, width: 3200 })
    .composite([{ gravity: 'west', input: redHalf }])
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitude: '57/1 42/1 2/1', GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
}

/** What `describeJpeg` returns for a correctly processed `createRotatedJpeg`. */
export const UPRIGHT_JPEG_DESCRIPTION = {
  hasExif: false,
  height: 1600,
  isTopRightRed: true,
  width: 1200,
};

export async function describeJpeg(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return {
    hasExif: bytes.includes('Exif\0'),
    height: info.height,
    isTopRightRed: data[(info.width - 1) * info.channels] > 200,
    width: info.width,
  };
}

export async function uploadPhoto(server, member, bytes, id = randomUUID()) {
  const response = await fetch(`${server.url}/photos/${id}`, {
    body: bytes,
    headers: { Authorization: `Bearer ${member.token}`, 'Content-Type': 'image/jpeg' },
    method: 'PUT',
  });
  return { body: JSON.parse(await response.text()), status: response.status };
}

export async function downloadPhoto(server, member, path) {
  const response = await fetch(server.url + path, {
    headers: { Authorization: `Bearer ${member.token}` },
  });
  return { bytes: Buffer.from(await response.arrayBuffer()), status: response.status };
}

export function buildReportInput(overrides = {}) {
  return { body: 'The roof has collapsed', id: randomUUID(), ...overrides };
}

export async function createReport(member, overrides = {}) {
  return getSuccessBody(await member.post('/reports', buildReportInput(overrides)));
}
