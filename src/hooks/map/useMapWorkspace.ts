import { createContext, use, useCallback, useRef, useState, type RefObject } from 'react';

import type { Operation } from '@domain/operations';
import type { MapViewport } from '@/platform/map';

import type { MapFocus } from './useMapFocus';
import type { MapPointRequest } from './useMapPointRequest';
import { useMapSelection, type HitAction, type MapSelection } from './useMapSelection';
import { useMapTools, type MapTools } from './useMapTools';
import { useSelectedOperation } from './useSelectedOperation';

/** The state that the map shares with the panels beside it. It outlives a change of layout. */
interface MapWorkspace {
  /** The map moves to each new object. */
  focus: MapFocus | null;
  /** True until the unit search field has taken the focus. */
  isSearchRequested: boolean;
  pointRequest: MapPointRequest | null;
  registerFocus: (focus: MapFocus) => () => void;
  registerPointRequest: (request: MapPointRequest) => () => void;
  selectedOperation: Operation | undefined;
  selection: MapSelection;
  setIsSearchRequested: (isRequested: boolean) => void;
  tools: MapTools;
  /** The viewport after the map's last move. Null until the map has loaded. */
  viewportRef: RefObject<MapViewport | null>;
}

export const MapWorkspaceContext = createContext<MapWorkspace | null>(null);

/** Holds the value registered last. A cleanup clears only its own value. */
function useRegistration<Value extends object>(): [null | Value, (value: Value) => () => void] {
  const [registeredValue, setRegisteredValue] = useState<null | Value>(null);
  const registerValue = useCallback((value: Value) => {
    setRegisteredValue(value);
    return (): void => setRegisteredValue((current) => (current === value ? null : current));
  }, []);
  return [registeredValue, registerValue];
}

export function useMapWorkspaceState(actionsBySourceId: Record<string, HitAction>): MapWorkspace {
  const [focus, registerFocus] = useRegistration<MapFocus>();
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const [pointRequest, registerPointRequest] = useRegistration<MapPointRequest>();
  const viewportRef = useRef<MapViewport>(null);

  return {
    focus,
    isSearchRequested,
    pointRequest,
    registerFocus,
    registerPointRequest,
    selectedOperation: useSelectedOperation(),
    selection: useMapSelection(actionsBySourceId),
    setIsSearchRequested,
    tools: useMapTools(),
    viewportRef,
  };
}

export function useMapWorkspace(): MapWorkspace {
  const workspace = use(MapWorkspaceContext);
  if (workspace === null) {
    throw new Error('useMapWorkspace was called outside MapWorkspaceContext');
  }
  return workspace;
}
