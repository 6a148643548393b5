import { Platform } from 'react-native';

import { createMemoryStorage } from '@test/support/device/memoryStorage';
import {
  PERMISSIONS,
  permissionsState,
  resetPermissions,
  RESULTS,
} from '@test/support/native/permissions';

import { createAndroidPermissions } from '../android';
import { iosPermissions } from '../ios';

jest.mock('react-native-permissions', () => jest.requireActual('@test/support/native/permissions'));

const NO_GRANTS = { background: false, foreground: false, precise: false };

beforeEach(resetPermissions);

describe('on Android', () => {
  const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PERMISSIONS.ANDROID;
  let adapter;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    adapter = createAndroidPermissions(createMemoryStorage().openAdapter(() => true));
  });

  test('background location is requested separately, after foreground location', async () => {
    expect(await adapter.requestLocationPermission()).toBe('background');
    expect(permissionsState.requests).toEqual([
      [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION],
      [ACCESS_BACKGROUND_LOCATION],
    ]);
  });

  test('a refusal is remembered, although check never reports it', async () => {
    permissionsState.dialogResults[ACCESS_FINE_LOCATION] = RESULTS.BLOCKED;
    expect(await adapter.getLocationPermission()).toBe('undetermined');
    await adapter.requestLocationPermission();
    expect(await adapter.getLocationPermission()).toBe('denied');
  });

  test('coarse location is granted but not precise', async () => {
    permissionsState.statuses[ACCESS_COARSE_LOCATION] = RESULTS.GRANTED;
    expect(await adapter.getLocationGrants()).toEqual({ ...NO_GRANTS, foreground: true });
  });

  test('before Android 10, background location follows foreground location', async () => {
    permissionsState.statuses[ACCESS_BACKGROUND_LOCATION] = RESULTS.UNAVAILABLE;
    expect(await adapter.getLocationGrants()).toEqual(NO_GRANTS);
    expect(await adapter.requestLocationPermission()).toBe('background');
  });
});

describe('on iOS', () => {
  const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('when-in-use is requested before always', async () => {
    expect(await iosPermissions.requestLocationPermission()).toBe('background');
    expect(permissionsState.requests).toEqual([[LOCATION_WHEN_IN_USE], [LOCATION_ALWAYS]]);
  });

  test('grants are readable before the first request, when the accuracy check rejects', async () => {
    expect(await iosPermissions.getLocationGrants()).toEqual(NO_GRANTS);
  });

  test.each([
    ['full', 'background'],
    ['reduced', 'denied'],
    [null, 'denied'],
  ])('an accuracy dialog result of %s gives %s permission', async (result, expected) => {
    Object.assign(permissionsState, { accuracyDialogResult: result, locationAccuracy: 'reduced' });
    expect(await iosPermissions.requestLocationPermission()).toBe(expected);
  });
});
