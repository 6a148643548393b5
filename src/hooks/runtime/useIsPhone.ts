import { useRuntime } from './useRuntime';

export function useIsPhone(): boolean {
  return useRuntime().platform.device.kind === 'phone';
}
