import { useRuntime } from '@/hooks/runtime/useRuntime';

/** Null in a browser, which cannot open its own site settings. */
export function useOpenSystemSettings(): (() => Promise<void>) | null {
  return useRuntime().platform.permissions.openSystemSettings;
}
