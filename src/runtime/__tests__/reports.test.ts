import { STALE_AFTER_MS } from '@domain/units';
import { START } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { createJpeg } from '@test/support/reports';
import { waitUntil } from '@test/support/waitUntil';

const BODY = 'The roof has collapsed';
const PHOTO_UPLOAD = /^PUT \/photos/;
const fixture = setUpDeviceFixture();

async function writeDraft(device, photoCount = 2) {
  const bytes = await createJpeg();
  await device.runCommand('updateReportDraft', { body: BODY });
  device.photos.setSelection(Array.from({ length: photoCount }, () => bytes));
  await device.runCommand('addDraftPhotos', 'library');
}

async function startDeviceWithDraft() {
  const device = await fixture.startDevice();
  await writeDraft(device);
  return device;
}

async function waitForStoredReports(device) {
  await device.waitForEmptyOutbox();
  return fixture.admin.listItems('/reports');
}

async function submitAndWaitForRefusal(device) {
  await device.runCommand('submitReportDraft');
  return waitUntil(() => device.listOutboxItems().find(({ state }) => state === 'refused'));
}

const REPORT_WITH_TWO_PHOTOS = {
  body: BODY,
  photo_paths: [expect.any(String), expect.any(String)],
};

describe('delivery', () => {
  test('a draft and its photos survive a restart', async () => {
    const device = await startDeviceWithDraft();
    await device.restartApp();
    await device.runCommand('submitReportDraft');
    expect(await waitForStoredReports(device)).toMatchObject([REPORT_WITH_TWO_PHOTOS]);
  });

  test('a restart uploads no confirmed photo again', async () => {
    const device = await startDeviceWithDraft();
    const hold = device.network.holdReply(/^POST \/reports/);
    await device.runCommand('submitReportDraft');
    await hold.waitUntilHeld();
    await device.restartApp();
    expect(await waitForStoredReports(device)).toMatchObject([REPORT_WITH_TWO_PHOTOS]);
    expect(device.network.listRequests(PHOTO_UPLOAD)).toHaveLength(2);
  });

  test('a status change overtakes a slow photo, while the report waits', async () => {
    const { device, task } = await fixture.startEngagedDevice();
    await writeDraft(device);
    const hold = device.network.holdRequest(PHOTO_UPLOAD);
    await device.runCommand('submitReportDraft');
    await hold.waitUntilHeld();
    await device.runCommand('changeTaskStatus', task, 'en_route');
    await waitUntil(() => device.listOutboxItems().length === 1);
    expect(device.network.listRequests(/\/(photos|reports)/)).toHaveLength(1);
  });

  test('an upload publishes its progress', async () => {
    const device = await startDeviceWithDraft();
    const [photoId] = device.getState().reportDraft.photoIds;
    device.network.holdRequest(PHOTO_UPLOAD);
    await device.runCommand('submitReportDraft');
    await waitUntil(() => device.getState().outbox.photoUpload?.fraction);
    expect(device.getState().outbox.photoUpload).toEqual({
      fraction: 1,
      photoId,
    });
  });

  test('a missing file sets the report aside with its text', async () => {
    const device = await startDeviceWithDraft();
    device.photos.files.clear();
    expect(await submitAndWaitForRefusal(device)).toMatchObject({
      error_code: 'invalid_photo',
      summary: BODY,
    });
  });

  test('a refused report can be edited and sent with its photos', async () => {
    const device = await startDeviceWithDraft();
    device.network.failRequest(PHOTO_UPLOAD, 'invalid_photo');
    const item = await submitAndWaitForRefusal(device);
    await device.runCommand('editRefusedReport', item.id, item.payload);
    await device.runCommand('submitReportDraft');
    expect(await waitForStoredReports(device)).toMatchObject([REPORT_WITH_TWO_PHOTOS]);
  });

  test('the draft remains if the report cannot be queued', async () => {
    const device = await startDeviceWithDraft();
    device.storage.failWrites();
    await expect(device.runCommand('submitReportDraft')).rejects.toMatchObject({
      code: 'device_storage',
    });
    expect(device.getState().reportDraft.body).toBe(BODY);
  });
});

describe('picking', () => {
  test('a sixth photo is left out with an error', async () => {
    const device = await fixture.startDevice();
    await expect(writeDraft(device, 6)).rejects.toMatchObject({ code: 'too_many' });
    expect(device.getState().reportDraft.photoIds).toHaveLength(5);
  });

  test('an unreadable file does not block the next photo', async () => {
    const device = await fixture.startDevice();
    device.photos.setSelection([null, await createJpeg()]);
    await expect(device.runCommand('addDraftPhotos', 'library')).rejects.toMatchObject({
      code: 'unreadable',
    });
    expect(device.getState().reportDraft.photoIds).toHaveLength(1);
  });
});

describe('cleanup', () => {
  test.each([
    ['delivery', (device) => device.runCommand('submitReportDraft')],
    ['removing the photos', (device) => device.runCommand('updateReportDraft', { photoIds: [] })],
    ['discarding the draft', (device) => device.runCommand('discardReportDraft')],
    ['signing out', (device) => device.runtime.sessions.signOut()],
  ])('%s deletes the files', async (_description, runAction) => {
    const device = await startDeviceWithDraft();
    await runAction(device);
    await expect(waitUntil(() => device.photos.files.size === 0)).resolves.toBe(true);
  });

  test('discarding a refused report deletes its files', async () => {
    const device = await startDeviceWithDraft();
    device.network.failRequest(PHOTO_UPLOAD, 'invalid_photo');
    const item = await submitAndWaitForRefusal(device);
    await device.runCommand('discardUnsentItem', item.id);
    expect(device.photos.files.size).toBe(0);
  });

  test("a restart deletes the member's orphan files and no other member's", async () => {
    const device = await fixture.startDevice();
    device.photos.files.set(`${fixture.member.id}_orphan.jpg`, await createJpeg());
    device.photos.files.set(`${fixture.admin.id}_unsent.jpg`, await createJpeg());
    await device.restartApp();
    expect([...device.photos.files.keys()]).toEqual([`${fixture.admin.id}_unsent.jpg`]);
  });

  test('signing out deletes the draft', async () => {
    const device = await startDeviceWithDraft();
    await device.runtime.sessions.signOut();
    await device.signIn(fixture.member);
    expect(device.getState().reportDraft).toBeNull();
  });
});

describe('position', () => {
  async function startSharingDevice() {
    const { device } = await fixture.startEngagedDevice();
    await device.emitReadingAfter(1000);
    await device.waitForEmptyOutbox();
    await writeDraft(device, 0);
    return device;
  }

  test('a report carries the latest reading, even one between two fixes', async () => {
    const device = await startSharingDevice();
    await device.emitReadingAfter(1000, { lat: 57.6936 });
    await device.runCommand('submitReportDraft');
    expect(await waitForStoredReports(device)).toMatchObject([
      { lat: 57.6936, lng: START.lng, position_source: 'member' },
    ]);
  });

  test.each([
    ['sharing is off', (device) => device.runCommand('setSharingEnabled', false)],
    ['the reading is stale', () => fixture.server.clock.advanceTime(STALE_AFTER_MS + 1000)],
  ])('no fix leaves the device if %s', async (_description, runAction) => {
    const device = await startSharingDevice();
    await runAction(device);
    await device.runCommand('submitReportDraft');
    await device.waitForEmptyOutbox();
    expect(device.network.listRequests(/^POST \/reports/)).toMatchObject([{ body: { fix: null } }]);
  });
});
