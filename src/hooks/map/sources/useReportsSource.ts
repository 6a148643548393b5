import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { findReportCoordinates, type Report } from '@domain/reports';
import { DAY_MS, HOUR_MS } from '@domain/time';
import type { ThemeColors } from '@/assets/theme/colors';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useNow } from '@/hooks/time/useNow';
import type { MapLayer, MapSource } from '@/platform/map';
import { selectRow, selectRows } from '@/store/selectors/rows';

import { createPointFeature } from './pointFeatures';

export const REPORTS_SOURCE_ID = 'reports';

function createLayers(colors: ThemeColors, label: string): MapLayer[] {
  return [
    {
      id: 'reports-circle',
      paint: {
        'circle-color': colors.card,
        'circle-radius': 9,
        'circle-stroke-color': colors.accent,
        'circle-stroke-width': 2,
      },
      type: 'circle',
    },
    {
      id: 'reports-initial',
      layout: {
        'text-allow-overlap': true,
        'text-field': label.charAt(0),
        'text-ignore-placement': true,
        'text-size': 11,
      },
      paint: { 'text-color': colors.accent },
      type: 'symbol',
    },
    {
      id: 'reports-label',
      layout: {
        'text-anchor': 'top',
        'text-field': label,
        'text-offset': [0, 1.2],
        'text-size': 11,
      },
      minzoom: 15,
      paint: {
        'text-color': colors.accent,
        'text-halo-color': colors.page,
        'text-halo-width': 1.5,
      },
      type: 'symbol',
    },
  ];
}

/** Reports of open operations, and any other for a day, so that old ones do not cover the map. */
function useCurrentReports(): Report[] {
  const nowMs = useNow(HOUR_MS);
  return useStoreSelector(
    (state) =>
      selectRows(state, 'reports').filter(
        ({ created_at, operation_id }) =>
          selectRow(state, 'operations', operation_id)?.status === 'open' ||
          nowMs - Date.parse(created_at) < DAY_MS,
      ),
    shallowEqual,
  );
}

export function useReportsSource(): MapSource {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const reports = useCurrentReports();

  return useMemo(() => {
    const features = reports.flatMap((report) => {
      const coordinates = findReportCoordinates(report);
      return coordinates ? [createPointFeature(coordinates, { id: report.id })] : [];
    });
    return {
      data: { features, type: 'FeatureCollection' },
      id: REPORTS_SOURCE_ID,
      isPressable: true,
      layers: createLayers(colors, t('reports.detailTitle')),
    };
  }, [colors, reports, t]);
}
