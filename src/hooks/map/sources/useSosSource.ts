import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findSosPosition } from '@domain/sos';
import type { Unit } from '@domain/units';
import type { ThemeColors } from '@/assets/theme/colors';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapLayer, MapSource } from '@/platform/map';
import { selectOpenSos } from '@/store/selectors/sos';

import { createLabelPaint, createPointFeature } from './pointFeatures';

export const SOS_SOURCE_ID = 'sos';

function createLayers(colors: ThemeColors, label: string): MapLayer[] {
  return [
    {
      id: 'sos-ring',
      paint: {
        'circle-color': colors.dangerFill,
        'circle-opacity': 0.45,
        'circle-radius': 28,
        'circle-stroke-color': colors.dangerFill,
        'circle-stroke-width': 4,
      },
      type: 'circle',
    },
    {
      id: 'sos-label',
      layout: {
        'text-allow-overlap': true,
        'text-anchor': 'bottom',
        'text-field': label,
        'text-offset': [0, -2.1],
        'text-size': 16,
      },
      paint: createLabelPaint(colors.danger, colors),
      type: 'symbol',
    },
  ];
}

export function useSosSource(liveUnits: readonly Unit[]): MapSource {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const openSos = useStoreSelector(selectOpenSos);
  // Without an open SOS, a `fix` frame must not rebuild the source.
  const units = openSos.length > 0 ? liveUnits : undefined;
  const layers = useMemo(() => createLayers(colors, t('sos.title')), [colors, t]);

  return useMemo(() => {
    const features = openSos.flatMap((sos) => {
      const position = findSosPosition(
        sos,
        units?.find(({ id }) => id === sos.member_id),
      );
      return position ? [createPointFeature(position, { id: sos.id })] : [];
    });
    return {
      data: { features, type: 'FeatureCollection' },
      id: SOS_SOURCE_ID,
      isPressable: true,
      layers,
    };
  }, [layers, openSos, units]);
}
