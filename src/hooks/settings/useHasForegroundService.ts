import { useRuntime } from '../runtime/useRuntime';

/** True where the app can hold its connection off screen, which is on Android. */
export function useHasForegroundService(): boolean {
  return useRuntime().platform.foregroundService !== null;
}
