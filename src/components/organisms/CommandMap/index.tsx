import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@domain/tasks';
import type { Unit } from '@domain/units';
import { MapCanvas } from '@/components/organisms/MapCanvas';
import { useLayersSource } from '@/hooks/map/sources/useLayersSource';
import { useMarkersSource } from '@/hooks/map/sources/useMarkersSource';
import { useOperationsSource } from '@/hooks/map/sources/useOperationsSource';
import { usePerimetersSource } from '@/hooks/map/sources/usePerimetersSource';
import { useReportsSource } from '@/hooks/map/sources/useReportsSource';
import { useRouteSource } from '@/hooks/map/sources/useRouteSource';
import { useSosSource } from '@/hooks/map/sources/useSosSource';
import { useTasksSource } from '@/hooks/map/sources/useTasksSource';
import { useTrailSource } from '@/hooks/map/sources/useTrailSource';
import { useUnitsSource } from '@/hooks/map/sources/useUnitsSource';
import { useTaskRoute } from '@/hooks/map/useTaskRoute';
import { useThrottledUnits } from '@/hooks/units/useThrottledUnits';
import type { MapSource, MapViewProps } from '@/platform/map';

import { BearingList } from './BearingList';

type Props = Pick<
  MapViewProps,
  'camera' | 'insets' | 'onLongPress' | 'onPress' | 'onViewportChange'
> & {
  /** Drawn on top. */
  extraSources?: readonly MapSource[];
  /** The task whose route is drawn. */
  routeTask?: Task;
  selectedUnit?: Unit;
};

export function CommandMap({
  extraSources = [],
  routeTask,
  selectedUnit,
  ...viewProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useThrottledUnits();
  const path = useTaskRoute(routeTask);
  // In drawing order. Each hook keeps its source's identity until its own data changes.
  // A pressable source also needs an entry in PRESSABLE_SOURCES.
  const sources = [
    useLayersSource(),
    usePerimetersSource(),
    useRouteSource(path),
    useMarkersSource(),
    useOperationsSource(),
    useTasksSource(),
    useReportsSource(),
    useTrailSource(selectedUnit),
    useSosSource(units),
    useUnitsSource(units),
    ...extraSources,
  ];

  return (
    <MapCanvas
      {...viewProps}
      accessibilityLabel={t('map.commandMap')}
      fallback={<BearingList insets={viewProps.insets} onPress={viewProps.onPress} units={units} />}
      sources={sources}
    />
  );
}
