import { useEffect } from 'react';

import type { Unit } from '@domain/units';
import { selectRows } from '@/store/selectors/rows';
import { selectLiveUnit, selectLiveUnits } from '@/store/selectors/units';

import { useIsScreenVisible } from '../navigation/useIsScreenVisible';
import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';

export function usePositionFeed(isNeeded: boolean): void {
  const { sessions } = useRuntime();
  useEffect(
    () => (isNeeded ? sessions.findSession()?.positionFeed.addViewer() : undefined),
    [isNeeded, sessions],
  );
}

/** Renders its component again with every `fix` frame, so call it in the one that draws the map. */
export function useLiveUnits(): readonly Unit[] {
  const isVisible = useIsScreenVisible();
  usePositionFeed(isVisible);
  return useStoreSelector((state) =>
    isVisible ? selectLiveUnits(state) : selectRows(state, 'units'),
  );
}

/** Renders its component again only when this one unit changes. */
export function useLiveUnit(memberId: null | string | undefined): undefined | Unit {
  usePositionFeed(useIsScreenVisible());
  return useStoreSelector((state) => selectLiveUnit(state, memberId));
}
