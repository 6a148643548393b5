import { Platform } from 'react-native';

// A double of react-native-permissions.

export const RESULTS = {
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
  UNAVAILABLE: 'unavailable',
};

export const PERMISSIONS = {
  ANDROID: {
    ACCESS_BACKGROUND_LOCATION: 'android.permission.ACCESS_BACKGROUND_LOCATION',
    ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
    ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
  },
  IOS: {
    LOCATION_ALWAYS: 'ios.permission.LOCATION_ALWAYS',
    LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
  },
};

function createInitialState() {
  return {
    /** Null if iOS declines to show the full-accuracy dialog. */
    accuracyDialogResult: 'reduced',
    /** The status that the system dialog yields for a permission. Granted by default. */
    dialogResults: {},
    locationAccuracy: 'full',
    /** The permissions of each request, in order. */
    requests: [],
    settingsOpenCount: 0,
    statuses: {},
  };
}

export const permissionsState = createInitialState();

export function resetPermissions() {
  Object.assign(permissionsState, createInitialState());
}

function getStatus(permission) {
  return permissionsState.statuses[permission] ?? RESULTS.DENIED;
}

/** Only a permission with status DENIED can still be requested. */
function showDialog(permission) {
  if (getStatus(permission) === RESULTS.DENIED) {
    permissionsState.statuses[permission] =
      permissionsState.dialogResults[permission] ?? RESULTS.GRANTED;
  }
  return getStatus(permission);
}

/** Android's check never resolves with BLOCKED. */
export async function check(permission) {
  const status = getStatus(permission);
  return Platform.OS === 'android' && status === RESULTS.BLOCKED ? RESULTS.DENIED : status;
}

export async function checkLocationAccuracy() {
  if (Platform.OS === 'android') {
    throw new Error('checkLocationAccuracy is only supported on iOS');
  }
  if (getStatus(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE) !== RESULTS.GRANTED) {
    throw new Error('checkLocationAccuracy requires a granted location permission');
  }
  return permissionsState.locationAccuracy;
}

/** iOS reports an error instead of prompting if Info.plist lacks `purposeKey`. */
export async function requestLocationAccuracy({ purposeKey }) {
  if ((await checkLocationAccuracy()) === 'reduced') {
    if (purposeKey !== 'dispatch' || permissionsState.accuracyDialogResult === null) {
      throw new Error('kCLErrorPromptDeclined');
    }
    permissionsState.locationAccuracy = permissionsState.accuracyDialogResult;
  }
  return permissionsState.locationAccuracy;
}

export async function openSettings() {
  permissionsState.settingsOpenCount += 1;
}

export async function request(permission) {
  return (await requestMultiple([permission]))[permission];
}

/** Android ignores a request that combines background location with another permission. */
export async function requestMultiple(permissions) {
  permissionsState.requests.push(permissions);
  const isIgnored =
    permissions.length > 1 && permissions.includes(PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION);
  const resolveStatus = isIgnored ? getStatus : showDialog;
  return Object.fromEntries(permissions.map((name) => [name, resolveStatus(name)]));
}
