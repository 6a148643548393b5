import { createContext, use } from 'react';

export const ScreenVisibilityContext = createContext(true);

/** False inside a screen that another covers. Unlike `useIsFocused`, it also works outside screens. */
export function useIsScreenVisible(): boolean {
  return use(ScreenVisibilityContext);
}
