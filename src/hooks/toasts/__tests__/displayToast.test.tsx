import { clearLatestToast, displayToast, registerToastHost } from '../displayToast';

const TOAST = { message: 'Saved', tone: 'success' } as const;
const cleanups = new Set<() => void>();

function mountHost(layer) {
  const display = jest.fn();
  const unregister = registerToastHost(display, layer);
  const unmount = () => {
    cleanups.delete(unmount);
    unregister();
  };
  cleanups.add(unmount);
  return { display, unmount };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  clearLatestToast();
  for (const unmount of cleanups) {
    unmount();
  }
  jest.useRealTimers();
});

test('a toast moves to the screen that replaces its own, for its remaining time', () => {
  const firstScreen = mountHost('screen');
  displayToast(TOAST);
  const [, durationMs] = firstScreen.display.mock.lastCall;

  jest.advanceTimersByTime(1000);
  firstScreen.unmount();

  expect(mountHost('screen').display.mock.calls).toEqual([[TOAST, durationMs - 1000]]);
});

test('an expired toast does not move', () => {
  const firstScreen = mountHost('screen');
  displayToast(TOAST);
  const [, durationMs] = firstScreen.display.mock.lastCall;

  jest.advanceTimersByTime(durationMs);
  firstScreen.unmount();

  expect(mountHost('screen').display).not.toHaveBeenCalled();
});

test('a cleared toast does not move', () => {
  const firstScreen = mountHost('screen');
  displayToast(TOAST);

  clearLatestToast();
  firstScreen.unmount();

  expect(mountHost('screen').display).not.toHaveBeenCalled();
});

test('a sheet gets the toast even if a screen was mounted after it', () => {
  const sheet = mountHost('sheet');
  const screen = mountHost('screen');

  displayToast(TOAST);

  expect(sheet.display).toHaveBeenCalledTimes(1);
  expect(screen.display).not.toHaveBeenCalled();
});
