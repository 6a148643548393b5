import { SECOND_MS } from '@domain/time';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
function editStoredSlice({ storage }, name, editSlice) {
  const key = `persist:${name}`;
  const mapValues = (object, convert) =>
    Object.fromEntries(Object.entries(object).map(([field, value]) => [field, convert(value)]));
  const slice = mapValues(JSON.parse(storage.entries.get(key)), JSON.parse);
  editSlice(slice);
  storage.entries.set(key, JSON.stringify(mapValues(slice, JSON.stringify)));
}

describe('state stored by an older release', () => {
  async function upgradeDevice(sliceName, editSlice) {
    const { device } = await fixture.startOfferedDevice();
    await device.goOffline();
    device.killApp();
    editStoredSlice(device, sliceName, editSlice);
    await device.launchApp();
    return device;
  }

  test('opens offline without a collection', async () => {
    const device = await upgradeDevice('cache', ({ replica }) => delete replica.rows.tasks);
    expect(device.listRows('tasks')).toEqual([]);
    expect(device.listRows('engagements')).toHaveLength(1);
  });

  test('gets the rows of that collection which its cursor had passed', async () => {
    const device = await upgradeDevice('cache', ({ replica }) => delete replica.rows.tasks);
    await device.goOnline();
    expect(device.listRows('tasks')).toHaveLength(1);
  });

  test('keeps an engaged member sharing without a withdrawal flag', async () => {
    const { device } = await fixture.startEngagedDevice();
    const { entries } = device.storage;
    await device.goOffline();
    device.killApp();
    const flagKeys = [...entries.keys()].filter((key) => key.includes(':withdrawal-flag:'));
    flagKeys.forEach((key) => entries.delete(key));
    await device.launchApp();
    expect(flagKeys).toHaveLength(2);
    expect(device.isWatchingLocation()).toBe(true);
  });

  test('gets the default of a missing preference', async () => {
    const device = await upgradeDevice('preferences', (slice) => delete slice.colorScheme);
    expect(device.getState().preferences.colorScheme).toBe('dark');
  });

  test('gets the default of a missing nested key', async () => {
    const device = await upgradeDevice(
      'session',
      (slice) => delete slice.clientConfig.mapbox_token,
    );
    expect(device.getState().session.clientConfig.mapbox_token).toBeNull();
  });
});

describe('when nothing can be stored', () => {
  let device;
  let task;
  beforeEach(async () => {
    ({ device, task } = await fixture.startEngagedDevice());
    // redux-persist logs every failed write.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    device.storage.failWrites();
  });
  afterAll(() => jest.restoreAllMocks());

  test('a write is refused and not shown', async () => {
    await expect(device.runCommand('changeTaskStatus', task, 'en_route')).rejects.toMatchObject({
      code: 'device_storage',
    });
    expect(device.getRow('tasks', task.id).status).toBe('accepted');
  });

  test('the tracker reports it', async () => {
    await device.emitReadingAfter(SECOND_MS);
    expect(device.getState().deviceStatus.gps).toBe('storage_full');
  });

  test('the tracker recovers with the first reading after space is freed', async () => {
    await device.emitReadingAfter(SECOND_MS);
    device.storage.freeSpace();
    await device.emitReadingAfter(SECOND_MS);
    await device.waitForEmptyOutbox();
    expect(await fixture.listStoredFixes()).toHaveLength(1);
  });

  test('an offline restart still opens as the active member', async () => {
    await device.emitReadingAfter(SECOND_MS);
    await waitUntil(() => !device.storage.entries.has('persist:cache'));
    await device.goOffline();
    await device.restartApp();
    expect(device.getRow('members', fixture.member.id).status).toBe('active');
  });
});
