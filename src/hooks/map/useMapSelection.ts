import { useCallback, useState } from 'react';

import type { MapFeature } from '@domain/mapFeatures';
import type { Unit } from '@domain/units';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';
import type { MapPress } from '@/platform/map';

export type MapHit = MapPress['hits'][number];

export interface HitAction {
  /** An area is hit only where no point is, so that a unit inside it opens with one press. */
  isArea?: boolean;
  /** Omitted for a feature that is selected instead, which shows its card over the map. */
  openScreen?: (navigation: ReturnType<typeof useAppNavigation>, featureId: string) => void;
}

export interface MapSelection {
  /** The features under the last press, while it hit several and none has been chosen. */
  ambiguousHits: readonly MapHit[];
  clearSelection: () => void;
  handlePress: (press: MapPress) => void;
  /** Whether a wide window's map keeps `selectedUnit` centered. */
  isFollowing: boolean;
  openHit: (hit: MapHit) => void;
  selectedFeature: MapFeature | undefined;
  /** The cached row, which a `fix` frame does not change. */
  selectedUnit: undefined | Unit;
  selectUnit: (memberId: string) => void;
  setIsFollowing: (isFollowing: boolean) => void;
}

export function useMapSelection(actionsBySourceId: Record<string, HitAction>): MapSelection {
  const navigation = useAppNavigation();
  const [ambiguousHits, setAmbiguousHits] = useState<readonly MapHit[]>([]);
  const [selectedId, setSelectedId] = useState<null | string>(null);
  const [isFollowing, setIsFollowing] = useState(false);
  const selectedFeature = useRow('features', selectedId);
  const selectedUnit = useRow('units', selectedId);

  // Otherwise a unit's card would reopen with the member's next engagement.
  if (selectedId !== null && !selectedFeature && !selectedUnit) {
    setSelectedId(null);
  }

  function clearSelection(): void {
    setAmbiguousHits([]);
    setSelectedId(null);
  }

  const selectRow = useCallback((rowId: string): void => {
    setSelectedId(rowId);
    setIsFollowing(true);
  }, []);

  function openHit({ featureId, sourceId }: MapHit): void {
    clearSelection();
    const openScreen = actionsBySourceId[sourceId]?.openScreen;
    if (openScreen) {
      openScreen(navigation, featureId);
    } else {
      selectRow(featureId);
    }
  }

  function handlePress(press: MapPress): void {
    const pointHits = press.hits.filter(({ sourceId }) => !actionsBySourceId[sourceId]?.isArea);
    const hits = pointHits.length > 0 ? pointHits : press.hits;
    const [firstHit] = hits;
    if (hits.length > 1) {
      setAmbiguousHits(hits);
    } else if (firstHit) {
      openHit(firstHit);
    } else {
      clearSelection();
    }
  }

  return {
    ambiguousHits,
    clearSelection,
    handlePress,
    isFollowing,
    openHit,
    selectedFeature,
    selectedUnit,
    selectUnit: selectRow,
    setIsFollowing,
  };
}
