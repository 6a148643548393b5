import { createContext, use } from 'react';

import type { Runtime } from '@/runtime/types';

export const RuntimeContext = createContext<null | Runtime>(null);

/** For other hooks. Screens and components use those instead. */
export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime was called outside a RuntimeContext provider');
  }
  return runtime;
}
