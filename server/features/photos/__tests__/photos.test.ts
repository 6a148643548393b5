import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import path from 'node:path';

import { MAX_PHOTO_BYTES } from '@domain/photos';
import { DAY_MS } from '@domain/time';
import { getPhotoDirectory } from '@server/dataDirectory';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  createImage,
  createJpeg,
  createReport,
  createRotatedJpeg,
  describeJpeg,
  downloadPhoto,
  uploadPhoto,
  UPRIGHT_JPEG_DESCRIPTION,
} from '@test/support/reports';
import { createOrganizationWithMember } from '@test/support/scenarios';
import { setUpServerPerTest } from '@test/support/serverFixture';

const server = setUpServerPerTest();
let organization, member;
beforeEach(async () => {
  ({ member, organization } = await createOrganizationWithMember(server));
});

/** Also signs the member in again, because their session may have expired. */
async function runJobsAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
  member = await server.signInMember(member);
}

function listFileNames() {
  return readdirSync(getPhotoDirectory(server.services.config, organization.id));
}

async function uploadAndDownload(bytes, query = '') {
  const { body: photo } = await uploadPhoto(server, member, bytes);
  const download = await downloadPhoto(server, organization.admin, photo.path + query);
  return download.bytes;
}

test('a JPEG without metadata is served unchanged', async () => {
  const bytes = await createJpeg();
  expect(await uploadAndDownload(bytes)).toEqual(bytes);
});

test('a JPEG with EXIF is served upright and without it', async () => {
  const bytes = await uploadAndDownload(await createRotatedJpeg());
  expect(await describeJpeg(bytes)).toEqual(UPRIGHT_JPEG_DESCRIPTION);
});

test('the EXIF of an appended second image is removed', async () => {
  const bytes = await uploadAndDownload(
    Buffer.concat([await createJpeg(), await createRotatedJpeg()]),
  );
  expect(await describeJpeg(bytes)).toMatchObject({ hasExif: false });
});

test('a thumbnail is a 400 px square', async () => {
  const bytes = await uploadAndDownload(
    await createJpeg({ height: 600, width: 800 }),
    '?size=thumbnail',
  );
  expect(await describeJpeg(bytes)).toMatchObject({ height: 400, width: 400 });
});

test.each([
  ['an empty body', () => Buffer.alloc(0)],
  ['a PNG', () => createImage().png().toBuffer()],
  ['text after a JPEG signature', () => Buffer.from('\u00FF\u00D8\u00FFhello', 'latin1')],
  [
    'a truncated JPEG',
    () => createJpeg({ height: 600, width: 800 }).then((bytes) => bytes.subarray(0, 1500)),
  ],
])('%s is refused', async (_description, createBytes) => {
  expect(await uploadPhoto(server, member, await createBytes())).toMatchObject(
    buildErrorReply(400, 'invalid_photo'),
  );
});

test('a JPEG of exactly 5 MB is stored', async () => {
  const bytes = Buffer.concat([await createJpeg()], MAX_PHOTO_BYTES);
  expect(await uploadPhoto(server, member, bytes)).toMatchObject({ status: 201 });
});

test('one byte over 5 MB is refused before the body is sent', async () => {
  const request = createRequest(`${server.url}/photos/${randomUUID()}`, {
    headers: { Authorization: `Bearer ${member.token}`, 'Content-Length': MAX_PHOTO_BYTES + 1 },
    method: 'PUT',
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});

test('a repeated upload answers 200 and keeps only the first file', async () => {
  const { body: photo } = await uploadPhoto(server, member, await createJpeg());
  const fileNames = listFileNames();
  expect(await uploadPhoto(server, member, await createJpeg({ width: 99 }), photo.id)).toEqual({
    body: photo,
    status: 200,
  });
  expect(listFileNames()).toEqual(fileNames);
});

test("the id of another member's photo is taken", async () => {
  const { body: photo } = await uploadPhoto(server, member, await createJpeg());
  expect(await uploadPhoto(server, organization.admin, await createJpeg(), photo.id)).toMatchObject(
    buildErrorReply(409, 'id_taken'),
  );
});

test('a file that cannot be written answers 503', async () => {
  server.services.logger.level = 'silent';
  writeFileSync(path.join(server.services.config.DATA_DIR, 'photos'), '');
  expect(await uploadPhoto(server, member, await createJpeg())).toMatchObject(
    buildErrorReply(503, 'storage_unavailable'),
  );
});

test.each([
  ['an anonymous caller', 401, () => server.anonymous],
  ['a pending member', 403, () => organization.addMember({ status: 'pending' })],
  ['another organization', 404, () => server.createOrganization().then(({ admin }) => admin)],
])('a read by %s answers %i', async (_description, status, createReader) => {
  const { body: photo } = await uploadPhoto(server, member, await createJpeg());
  expect(await downloadPhoto(server, await createReader(), photo.path)).toMatchObject({ status });
});

test.each([
  [89, 1],
  [91, 0],
])('after %i days an unattached photo has %i files', async (dayCount, fileCount) => {
  await uploadPhoto(server, member, await createJpeg());
  await runJobsAfter(dayCount * DAY_MS);
  expect(listFileNames()).toHaveLength(fileCount);
});

test('cleanup keeps an attached photo', async () => {
  const { body: photo } = await uploadPhoto(server, member, await createJpeg());
  await createReport(member, { photo_ids: [photo.id] });
  await runJobsAfter(91 * DAY_MS);
  expect(await downloadPhoto(server, member, photo.path)).toMatchObject({ status: 200 });
});
