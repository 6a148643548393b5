import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { FeatureKind, MapFeature } from '@domain/mapFeatures';
import { useRows } from '@/hooks/rows/useRows';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { selectUnsentRowIds } from '@/store/selectors/outbox';
import { selectRow } from '@/store/selectors/rows';

/** The array keeps its identity until a feature changes or is sent. */
export function useMapFeatures(kind: FeatureKind): readonly (MapFeature & { isUnsent: boolean })[] {
  const features = useRows('features');
  const unsentIds = useStoreSelector(
    (state) => [...selectUnsentRowIds(state)].filter((id) => selectRow(state, 'features', id)),
    shallowEqual,
  );

  return useMemo(
    () =>
      features
        .filter((feature) => feature.kind === kind)
        .map((feature) => ({ ...feature, isUnsent: unsentIds.includes(feature.id) })),
    [features, kind, unsentIds],
  );
}
