import { use } from 'react';

import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

import { MapWorkspaceContext } from './useMapWorkspace';

/** Selects and follows a unit. Undefined unless the map is beside the screen. */
export function useShowUnitOnMap(): ((memberId: string) => void) | undefined {
  const workspace = use(MapWorkspaceContext);
  return useIsWideWindow() ? workspace?.selection.selectUnit : undefined;
}
