import { createContext, use, useCallback, useState } from 'react';

import type { Coordinates } from '@domain/geo';
import type { Operation } from '@domain/operations';

import type { MapPointRequest } from './useMapPointRequest';
import { useMapSelection, type HitAction, type MapSelection } from './useMapSelection';
import { useMapTools, type MapTools } from './useMapTools';
import { useSelectedOperation } from './useSelectedOperation';

/** The state that the map shares with the panels beside it. It outlives a change of layout. */
interface MapWorkspace {
  /** The map moves to each new object. */
  focusedPoint: Coordinates | null;
  /** True until the unit search field has taken the focus. */
  isSearchRequested: boolean;
  pointRequest: MapPointRequest | null;
  registerPointRequest: (request: MapPointRequest) => () => void;
  selectedOperation: Operation | undefined;
  selection: MapSelection;
  setFocusedPoint: (point: Coordinates) => void;
  setIsSearchRequested: (isRequested: boolean) => void;
  tools: MapTools;
}

export const MapWorkspaceContext = createContext<MapWorkspace | null>(null);

export function useMapWorkspaceState(actionsBySourceId: Record<string, HitAction>): MapWorkspace {
  const [focusedPoint, setFocusedPoint] = useState<Coordinates | null>(null);
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const [pointRequest, setPointRequest] = useState<MapPointRequest | null>(null);
  const registerPointRequest = useCallback((request: MapPointRequest) => {
    setPointRequest(request);
    return (): void => setPointRequest((current) => (current === request ? null : current));
  }, []);

  return {
    focusedPoint,
    isSearchRequested,
    pointRequest,
    registerPointRequest,
    selectedOperation: useSelectedOperation(),
    selection: useMapSelection(actionsBySourceId),
    setFocusedPoint,
    setIsSearchRequested,
    tools: useMapTools(),
  };
}

export function useMapWorkspace(): MapWorkspace {
  const workspace = use(MapWorkspaceContext);
  if (workspace === null) {
    throw new Error('useMapWorkspace was called outside MapWorkspaceContext');
  }
  return workspace;
}
