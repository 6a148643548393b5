import { resetReactNative } from '@test/support/native/resetReactNative';

jest.mock('@react-native-community/geolocation', () =>
  jest.requireActual('@test/support/native/geolocation'),
);
jest.useFakeTimers();

function setUpLocation(os) {
  const setAppState = resetReactNative(os);
  const native = jest.requireActual('@test/support/native/geolocation').nativeGeolocation;
  const location = jest.requireActual('../location').createPhoneLocation();
  const startWatch = (needsBackgroundUpdates = true) => {
    const observer = { needsBackgroundUpdates, onError: jest.fn(), onReading: jest.fn() };
    return { ...observer, stopWatch: location.watchLocation(observer) };
  };
  return { native, setAppState, startWatch };
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('a stationary unit keeps reporting', () => {
    const { native, startWatch } = setUpLocation(os);
    const { onReading } = startWatch();
    native.emitPosition();
    native.emitPosition();
    expect(onReading).toHaveBeenCalledTimes(2);
  });

  test('readings continue in the background', () => {
    const { native, setAppState, startWatch } = setUpLocation(os);
    startWatch();
    setAppState('background');
    expect(native.emitPosition()).toBe(true);
  });

  test('foreground-only permission causes no system prompt', () => {
    const { native, startWatch } = setUpLocation(os);
    startWatch(false);
    expect(native.authorizationRequestCount).toBe(0);
  });

  test('the native watch lasts until the last observer stops', () => {
    const { native, startWatch } = setUpLocation(os);
    const [first, second] = [startWatch(), startWatch()];
    first.stopWatch();
    const third = startWatch();
    second.stopWatch();
    native.emitPosition();
    expect(third.onReading).toHaveBeenCalledTimes(1);
    jest.advanceTimersByTime(2000);
    third.stopWatch();
    expect(native.watchOptions).toBeNull();
  });

  test('a revoked permission is reported', () => {
    const { native, startWatch } = setUpLocation(os);
    const { onError } = startWatch();
    native.emitError(1);
    expect(onError).toHaveBeenCalledWith('permission_denied');
  });
});

test('iOS readings have null for unknown motion and an integer timestamp', () => {
  const { native, startWatch } = setUpLocation('ios');
  const { onReading } = startWatch();
  native.emitPosition({ timestamp: 1000 });
  expect(onReading.mock.calls).toMatchObject([
    [{ headingDegrees: null, speedMetersPerSecond: null, timestampMs: 1000 }],
  ]);
});

test('iOS positions with a negative accuracy are dropped', () => {
  const { native, startWatch } = setUpLocation('ios');
  const { onReading } = startWatch();
  native.emitPosition({ accuracy: -1 });
  expect(onReading).not.toHaveBeenCalled();
});

test('Android requests fresh, accurate positions from Play Services', () => {
  const { native, startWatch } = setUpLocation('android');
  startWatch();
  expect(native.configuration.locationProvider).toBe('playServices');
  expect(native.watchOptions).toMatchObject({ enableHighAccuracy: true, maximumAge: 0 });
});

test.each([
  { expected: true, isStopped: false },
  { expected: false, isStopped: true },
])(
  'Android restarts a watch once location is enabled: $expected if isStopped is $isStopped',
  async ({ expected, isStopped }) => {
    const { native, startWatch } = setUpLocation('android');
    native.isLocationEnabled = false;
    const { stopWatch } = startWatch();
    await jest.advanceTimersByTimeAsync(12_000);
    if (isStopped) {
      stopWatch();
    }
    native.isLocationEnabled = true;
    await jest.advanceTimersByTimeAsync(5000);
    expect(native.emitPosition()).toBe(expected);
  },
);

test('Android clears a watch that has just started only after a delay, and reports nothing', () => {
  const { native, startWatch } = setUpLocation('android');
  const { onReading, stopWatch } = startWatch();
  stopWatch();
  expect(native.emitPosition()).toBe(true);
  expect(onReading).not.toHaveBeenCalled();
  jest.advanceTimersByTime(2000);
  expect(native.watchOptions).toBeNull();
});

test('iOS enables background updates when the watch restarts with background permission', () => {
  const { native, startWatch } = setUpLocation('ios');
  startWatch(false).stopWatch();
  startWatch(true);
  expect(native.allowsBackgroundUpdates).toBe(true);
});
