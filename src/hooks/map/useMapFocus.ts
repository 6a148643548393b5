import { createContext, useContext, useEffect } from 'react';

import type { Coordinates } from '@domain/geo';
import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';

export interface MapFocus {
  target: Coordinates;
  /** Adds the task's route and its assignee's unit. */
  taskId: string | undefined;
}

/** Registers a focus and returns its cleanup. Null wherever no map is beside the screen. */
export const MapFocusContext = createContext<((focus: MapFocus) => () => void) | null>(null);

/**
 * Moves the console's map to `target` and pins it while the screen is visible. Returns false if no
 * map is beside the screen.
 */
export function useMapFocus({ target: { lat, lng }, taskId }: MapFocus): boolean {
  const registerFocus = useContext(MapFocusContext);
  const isVisible = useIsScreenVisible();

  useEffect(
    () => (isVisible ? registerFocus?.({ target: { lat, lng }, taskId }) : undefined),
    [isVisible, lat, lng, registerFocus, taskId],
  );

  return registerFocus !== null;
}
