import { PUSH_CATEGORIES } from '@domain/pushes';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { preferencesActions } from '@/store/slices/preferences';
import { START } from '@test/support/apiClient';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { buildHazardZoneInput, getPositionOutsideZone, INSIDE_ZONE } from '@test/support/hazards';
import { buildPerimeterInput, createFeature } from '@test/support/mapFeatures';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
let device;

beforeEach(async () => {
  await createFeature(fixture.admin, buildHazardZoneInput());
  ({ device } = await fixture.startEngagedDevice());
  await device.emitReadingAfter(SECOND_MS, START);
});

const isHazardWarning = ({ title }) => title === 'Hazard zone';
const countAlarms = () => device.notifications.soundedPushes.filter(isHazardWarning).length;

test('the warning shows offline, in the background, with every category muted', async () => {
  device.runtime.store.dispatch(
    preferencesActions.changed({ mutedPushCategories: [...PUSH_CATEGORIES] }),
  );
  await device.goOffline();
  device.setForeground(false);
  await device.emitReadingAfter(SECOND_MS, INSIDE_ZONE);
  expect(device.notifications.listVisiblePushes().filter(isHazardWarning)).toHaveLength(1);
});

test('jitter at the edge sounds one alarm', async () => {
  for (const distanceMeters of [-3, 12, -6, 20, -1]) {
    await device.emitReadingAfter(SECOND_MS, getPositionOutsideZone(distanceMeters));
  }
  expect(countAlarms()).toBe(1);
});

test('a return after leaving sounds again', async () => {
  for (const position of [INSIDE_ZONE, START, INSIDE_ZONE]) {
    await device.emitReadingAfter(SECOND_MS, position);
  }
  expect(countAlarms()).toBe(2);
});

test('a restart inside the zone does not repeat the alarm', async () => {
  await device.emitReadingAfter(SECOND_MS, INSIDE_ZONE);
  await device.restartApp();
  await device.emitReadingAfter(SECOND_MS, INSIDE_ZONE);
  expect(device.getState().hazards.stays).toHaveLength(1);
  expect(countAlarms()).toBe(1);
});

test('a zone drawn around the member sounds without a new reading', async () => {
  await createFeature(fixture.admin, buildPerimeterInput({ is_hazard: true }));
  expect(await waitUntil(countAlarms)).toBe(1);
});

test('switching sharing off ends the stay', async () => {
  await device.emitReadingAfter(SECOND_MS, INSIDE_ZONE);
  await device.runCommand('setSharingEnabled', false);
  expect(device.getState().hazards.stays).toEqual([]);
});

test('an offline crossing between two cadence fixes reaches the server with its times', async () => {
  await device.goOffline();
  await device.emitReadingAfter(SECOND_MS, INSIDE_ZONE);
  await device.emitReadingAfter(SECOND_MS, START);
  await device.emitReadingAfter(2 * MINUTE_MS, START);
  await device.goOnline();
  await device.waitForEmptyOutbox();
  const [, entryFix, exitFix] = await fixture.listStoredFixes();
  expect(await fixture.admin.listItems('/hazard-entries')).toMatchObject([
    { ended_at: exitFix.recorded_at, entered_at: entryFix.recorded_at },
  ]);
});
