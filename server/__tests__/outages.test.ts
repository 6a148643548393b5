import { randomUUID } from 'node:crypto';
import fileSystem from 'node:fs/promises';
import { pino } from 'pino';

import { parseConfig } from '@server/config';
import { getPhotoDirectory } from '@server/dataDirectory';
import { createSmtpMailer } from '@server/mail/smtpMailer';
import { buildErrorReply } from '@test/support/apiErrors';
import { buildMessageInput } from '@test/support/messages';
import { createJpeg, downloadPhoto, uploadPhoto } from '@test/support/reports';
import { startSmtpServer } from '@test/support/smtpServer';
import { startTestServer } from '@test/support/testServer';

let admin, server, smtp;
beforeEach(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({
    logger: pino({ enabled: false }),
    mailer: createSmtpMailer(parseConfig(smtp.environment)),
  });
  ({ admin } = await server.createOrganization());
});
afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([server.stop(), smtp.stop()]);
});

describe('a full database', () => {
  let acknowledged, refused;
  const getMessagesPath = () => `/channels/${admin.org_id}/messages`;

  beforeEach(async () => {
    server.db.queryValue(
      `PRAGMA max_page_count = ${server.db.queryValue('PRAGMA page_count') + 5}`,
    );
    const postMessage = async () => {
      const input = buildMessageInput({ body: 'x'.repeat(1000) });
      return { input, reply: await admin.post(getMessagesPath(), input) };
    };
    // The simultaneous posts share transactions.
    const posts = [
      await postMessage(),
      ...(await Promise.all(Array.from({ length: 30 }, postMessage))),
    ];
    acknowledged = posts.filter(({ reply }) => reply.status === 201);
    refused = posts.filter(({ reply }) => reply.status !== 201);
  });

  test('refuses a write with storage_unavailable', () => {
    expect(refused[0].reply).toMatchObject(buildErrorReply(503, 'storage_unavailable'));
  });

  test('serves exactly the acknowledged writes', async () => {
    const messages = await admin.listItems(getMessagesPath());
    expect(new Set(messages.map(({ id }) => id))).toEqual(
      new Set(acknowledged.map(({ input }) => input.id)),
    );
  });

  test('stores a repeated write once there is space', async () => {
    server.db.queryValue('PRAGMA max_page_count = 100000');
    expect(await admin.post(getMessagesPath(), refused[0].input)).toMatchObject({ status: 201 });
  });
});

describe('a disk that fills during a photo upload', () => {
  const photoId = randomUUID();
  let jpeg, reply;

  beforeEach(async () => {
    jpeg = await createJpeg();
    jest.spyOn(fileSystem, 'writeFile').mockImplementationOnce(async (filePath) => {
      await fileSystem.appendFile(filePath, jpeg.subarray(0, 100));
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
    reply = await uploadPhoto(server, admin, jpeg, photoId);
  });

  test('refuses it with storage_unavailable', () => {
    expect(reply).toMatchObject(buildErrorReply(503, 'storage_unavailable'));
  });

  test('keeps no partial file', async () => {
    expect(
      await fileSystem.readdir(getPhotoDirectory(server.services.config, admin.org_id)),
    ).toEqual([]);
  });

  test('stores the repeated upload whole', async () => {
    await uploadPhoto(server, admin, jpeg, photoId);
    expect((await downloadPhoto(server, admin, `/photos/${photoId}`)).bytes).toEqual(jpeg);
  });
});

test('a sign-in code refused during a mail outage is sent once the mail server is back', async () => {
  const requestCode = () => server.anonymous.post('/auth/code', { email: admin.email });
  await smtp.stop();
  expect(await requestCode()).toMatchObject(buildErrorReply(503, 'mail_unavailable'));
  smtp = await startSmtpServer(smtp.port);
  await requestCode();
  expect(await smtp.waitForCode(admin.email)).toHaveLength(8);
});
