import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { selectSharingState } from '@/store/selectors/sharing';
import { parseConfig } from '@server/config';
import { lockDataDirectory, openDatabase } from '@server/dataDirectory';
import { runAdminCommand } from '@test/support/adminCommand';
import { getSuccessBody } from '@test/support/apiClient';
import { startServerInDirectory } from '@test/support/dataDirectory';
import { startTestDevice } from '@test/support/device/testDevice';
import { sendMessage } from '@test/support/messages';
import { createJpeg, createReport, downloadPhoto, uploadPhoto } from '@test/support/reports';
import { offerTask } from '@test/support/scenarios';

import { runWithConnection } from '../connection';
import { createBackup } from '../createBackup';
import { verifyManifest, writeManifest } from '../manifest';
import { restoreBackup } from '../restoreBackup';

// The admin commands start npm and compile the server.
jest.setTimeout(90_000);

let admin, backupDirectory, dataDirectory, directory, photos, server;
beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  backupDirectory = path.join(directory, 'backup');
  dataDirectory = path.join(directory, 'data');
  server = await startServerInDirectory(dataDirectory);
  ({ admin } = await server.createOrganization());
  photos = await Promise.all(
    ['red', 'green', 'blue'].map(async (background) => {
      const bytes = await createJpeg({ background });
      return { ...getSuccessBody(await uploadPhoto(server, admin, bytes)), bytes };
    }),
  );
  await createReport(admin, { photo_ids: [photos[0].id] });
  await sendMessage(admin, admin.org_id, { body: 'Before the backup' });
});
afterEach(async () => {
  await server.stop();
  rmSync(directory, { recursive: true });
});

async function runWhileStopped(work) {
  await server.stop();
  try {
    return await work();
  } finally {
    server = await startServerInDirectory(dataDirectory, new URL(server.url).port);
  }
}

const restoreAndRestart = () =>
  runWhileStopped(() => restoreBackup(backupDirectory, dataDirectory));

function queryColumn(databaseDirectory, sql, ...parameters) {
  return runWithConnection(databaseDirectory, (connection) =>
    connection
      .prepare(sql)
      .pluck()
      .all(...parameters),
  );
}

const listMessageBodies = (databaseDirectory) =>
  queryColumn(databaseDirectory, 'SELECT body FROM messages ORDER BY seq');

function getPhotoFile(parentDirectory, { id }) {
  const [fileName] = queryColumn(parentDirectory, 'SELECT file_name FROM photos WHERE id = ?', id);
  return path.join(parentDirectory, 'photos', admin.org_id, fileName);
}

test("the commands move a running server's photos to an empty DATA_DIR, byte for byte", async () => {
  await runAdminCommand(dataDirectory, ['backup', backupDirectory]);
  dataDirectory = path.join(directory, 'new host');
  await runWhileStopped(() => runAdminCommand(dataDirectory, ['restore', backupDirectory]));
  const downloads = await Promise.all(
    photos.map((photo) => downloadPhoto(server, admin, photo.path)),
  );
  expect(downloads.map(({ bytes }) => bytes)).toEqual(photos.map(({ bytes }) => bytes));
});

describe('backup', () => {
  test('leaves an older backup as it is', () => {
    createBackup(dataDirectory, backupDirectory);
    expect(() => createBackup(dataDirectory, backupDirectory)).toThrow('is not empty');
    expect(verifyManifest(backupDirectory)).toHaveLength(1 + photos.length);
  });

  test('refuses a DATA_DIR without a database', () => {
    expect(() => createBackup(directory, backupDirectory)).toThrow('holds no database');
  });

  test("names a report's photo that is missing from DATA_DIR", () => {
    const photoFile = getPhotoFile(dataDirectory, photos[0]);
    rmSync(photoFile);
    expect(createBackup(dataDirectory, backupDirectory)).toEqual({
      missingPhotoPaths: [path.relative(dataDirectory, photoFile)],
      photoCount: 2,
    });
  });

  test('drops the row of an unattached photo whose file was cleaned up', () => {
    rmSync(getPhotoFile(dataDirectory, photos[1]));
    createBackup(dataDirectory, backupDirectory);
    expect(queryColumn(backupDirectory, 'SELECT id FROM photos')).not.toContain(photos[1].id);
  });
});

describe('restore', () => {
  beforeEach(async () => {
    createBackup(dataDirectory, backupDirectory);
    await sendMessage(admin, admin.org_id, { body: 'After the backup' });
  });

  function truncateFile(filePath) {
    writeFileSync(filePath, readFileSync(filePath).subarray(0, -1));
  }

  function setNewerSchemaVersion() {
    const relativePaths = verifyManifest(backupDirectory);
    runWithConnection(backupDirectory, (connection) => connection.pragma('user_version = 999'));
    writeManifest(backupDirectory, relativePaths);
  }

  test('keeps the data that it replaces', async () => {
    const replacedDirectory = await restoreAndRestart();
    expect(listMessageBodies(replacedDirectory)).toContain('After the backup');
    expect(existsSync(getPhotoFile(replacedDirectory, photos[0]))).toBe(true);
  });

  test('is refused while a server holds DATA_DIR', async () => {
    const releaseLock = lockDataDirectory(parseConfig({ DATA_DIR: dataDirectory }));
    await expect(
      runAdminCommand(dataDirectory, ['restore', backupDirectory]).finally(releaseLock),
    ).rejects.toThrow('in use by a running server');
  });

  test.each([
    [
      'no manifest',
      () => rmSync(path.join(backupDirectory, 'manifest.json')),
      'not a complete backup',
    ],
    ['a missing photo', () => rmSync(getPhotoFile(backupDirectory, photos[2])), 'is missing'],
    ['a truncated photo', () => truncateFile(getPhotoFile(backupDirectory, photos[2])), 'checksum'],
    [
      'a truncated database',
      () => truncateFile(path.join(backupDirectory, 'kerteriz.sqlite')),
      'checksum',
    ],
    ['a newer schema', setNewerSchemaVersion, 'schema version is 999'],
  ])('of a backup with %s changes nothing', async (_description, damageBackup, expected) => {
    const entryNames = readdirSync(dataDirectory);
    damageBackup();
    await expect(restoreAndRestart()).rejects.toThrow(expected);
    expect(readdirSync(dataDirectory)).toEqual(entryNames);
    expect(listMessageBodies(dataDirectory)).toContain('After the backup');
  });

  test('that was interrupted keeps the database closed until it is repeated', async () => {
    writeFileSync(path.join(dataDirectory, 'restore.unfinished'), '');
    expect(() => openDatabase(parseConfig({ DATA_DIR: dataDirectory }))).toThrow('was interrupted');
    await restoreAndRestart();
    expect(listMessageBodies(dataDirectory)).toEqual(['Before the backup']);
  });
});

describe('a device that runs through a restore', () => {
  let device;
  beforeEach(async () => {
    device = await startTestDevice(server);
    await device.signIn(admin);
  });
  afterEach(() => device.stop());

  test('resyncs and sends its Outbox by itself', async () => {
    createBackup(dataDirectory, backupDirectory);
    const { id } = await sendMessage(admin, admin.org_id, { body: 'After the backup' });
    await device.waitForRow('messages', id);
    await device.syncAndPersist();
    await runWhileStopped(async () => {
      await device.waitForConnection('offline');
      await device.runCommand('sendMessage', admin.org_id, 'During the restore');
      restoreBackup(backupDirectory, dataDirectory);
    });
    await device.waitForConnection('online');
    await device.waitForEmptyOutbox();
    const expected = ['Before the backup', 'During the restore'];
    expect(listMessageBodies(dataDirectory)).toEqual(expected);
    expect(
      device
        .listRows('messages')
        .map(({ body }) => body)
        .sort(),
    ).toEqual(expected);
  });

  test('does not resume sharing for an engagement that ended after the backup', async () => {
    const { engagement, task } = await offerTask(admin, admin);
    await device.runCommand('acceptOffer', await device.waitForRow('engagements', engagement.id));
    await device.waitForEmptyOutbox();
    createBackup(dataDirectory, backupDirectory);
    await admin.post(`/tasks/${task.id}/status`, { status: 'completed' });
    await device.waitForRow('engagements', engagement.id, ({ state }) => state === 'ended');
    await restoreAndRestart();
    await device.waitForRow('engagements', engagement.id, ({ state }) => state === 'accepted');
    expect(selectSharingState(device.getState())).toBe('other_device');
  });
});
