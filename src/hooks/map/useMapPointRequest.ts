import { createContext, useContext, useEffect, useRef } from 'react';

import type { Coordinates } from '@domain/geo';
import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';

export interface MapPointRequest {
  onChange: (point: Coordinates) => void;
  value: Coordinates | null;
}

/** Registers a request and returns its cleanup. Null wherever no map is beside the screen. */
export const MapPointRequestContext = createContext<
  ((request: MapPointRequest) => () => void) | null
>(null);

/**
 * Shows `value` as a pin on the console's map, where a click calls `onChange`, while the screen is
 * visible. Returns false if no map is beside the screen.
 */
export function useMapPointRequest({ onChange, value }: MapPointRequest): boolean {
  const registerRequest = useContext(MapPointRequestContext);
  const isVisible = useIsScreenVisible();
  const onChangeRef = useRef(onChange);
  const { lat, lng } = value ?? {};

  useEffect(() => {
    onChangeRef.current = onChange;
  });

  useEffect(() => {
    const request: MapPointRequest = {
      onChange: (point) => onChangeRef.current(point),
      value: lat === undefined || lng === undefined ? null : { lat, lng },
    };
    return isVisible ? registerRequest?.(request) : undefined;
  }, [isVisible, lat, lng, registerRequest]);

  return registerRequest !== null;
}
