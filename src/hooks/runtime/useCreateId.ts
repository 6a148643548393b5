import { useRuntime } from './useRuntime';

/** Returns the function that makes the id of a new row. */
export function useCreateId(): () => string {
  return useRuntime().platform.device.createUuid;
}
