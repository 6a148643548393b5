import { useMemo } from 'react';

import { getTarget } from '@domain/geo';
import { truncateLabel } from '@domain/text';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapSource } from '@/platform/map';
import { selectOpenOperations } from '@/store/selectors/mapTargets';

import { createLabelPaint, createPointFeature, createTargetLayers } from './pointFeatures';

export const OPERATIONS_SOURCE_ID = 'operations';

export function useOperationsSource(): MapSource {
  const { colors } = useAppearance();
  const operations = useStoreSelector(selectOpenOperations);

  return useMemo(() => {
    const features = operations.map((operation) =>
      createPointFeature(getTarget(operation), {
        id: operation.id,
        label: truncateLabel(operation.title),
      }),
    );
    return {
      data: { features, type: 'FeatureCollection' },
      id: OPERATIONS_SOURCE_ID,
      isPressable: true,
      layers: [
        ...createTargetLayers(OPERATIONS_SOURCE_ID, colors),
        {
          id: 'operations-label',
          layout: {
            'text-field': ['get', 'label'],
            'text-radial-offset': 2,
            'text-size': 12,
            'text-variable-anchor': ['bottom', 'left', 'right', 'top'],
          },
          paint: createLabelPaint(colors.danger, colors),
          type: 'symbol',
        },
      ],
    };
  }, [colors, operations]);
}
