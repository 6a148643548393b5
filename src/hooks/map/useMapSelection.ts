import { useState } from 'react';

import type { Unit } from '@domain/units';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';
import type { MapPress } from '@/platform/map';

export type MapHit = MapPress['hits'][number];

export interface HitAction {
  /** Omitted for a feature that is selected instead, which shows its card over the map. */
  openScreen?: (navigation: ReturnType<typeof useAppNavigation>, featureId: string) => void;
}

interface MapSelection {
  /** The features under the last press, while it hit several and none has been chosen. */
  ambiguousHits: readonly MapHit[];
  clearSelection: () => void;
  handlePress: (press: MapPress) => void;
  openHit: (hit: MapHit) => void;
  /** The cached row, which a `fix` frame does not change. */
  selectedUnit: undefined | Unit;
  selectUnit: (memberId: string) => void;
}

export function useMapSelection(actionsBySourceId: Record<string, HitAction>): MapSelection {
  const navigation = useAppNavigation();
  const [ambiguousHits, setAmbiguousHits] = useState<readonly MapHit[]>([]);
  const [selectedUnitId, setSelectedUnitId] = useState<null | string>(null);
  const selectedUnit = useRow('units', selectedUnitId);

  // Otherwise the card would reopen with the member's next engagement.
  if (selectedUnitId !== null && selectedUnit === undefined) {
    setSelectedUnitId(null);
  }

  function clearSelection(): void {
    setAmbiguousHits([]);
    setSelectedUnitId(null);
  }

  function openHit({ featureId, sourceId }: MapHit): void {
    clearSelection();
    const openScreen = actionsBySourceId[sourceId]?.openScreen;
    if (openScreen) {
      openScreen(navigation, featureId);
    } else {
      setSelectedUnitId(featureId);
    }
  }

  function handlePress({ hits }: MapPress): void {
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
    openHit,
    selectedUnit,
    selectUnit: setSelectedUnitId,
  };
}
