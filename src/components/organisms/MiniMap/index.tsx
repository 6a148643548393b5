import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import { isFinalStatus, type Task } from '@domain/tasks';
import { getUnitPosition } from '@domain/unitPositions';
import { MapFrame } from '@/components/atoms/MapFrame';
import { MapUnavailable } from '@/components/molecules/MapUnavailable';
import { MapCanvas } from '@/components/organisms/MapCanvas';
import { usePerimetersSource } from '@/hooks/map/sources/usePerimetersSource';
import { usePinSource } from '@/hooks/map/sources/usePinSource';
import { useRouteSource } from '@/hooks/map/sources/useRouteSource';
import { useUnitsSource } from '@/hooks/map/sources/useUnitsSource';
import { useBearingFormatter } from '@/hooks/map/useBearingFormatter';
import { useMiniMapCamera } from '@/hooks/map/useMiniMapCamera';
import { useTaskRoute } from '@/hooks/map/useTaskRoute';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useLiveUnit } from '@/hooks/units/useLiveUnits';

type Props = {
  height?: number;
  target: Coordinates;
  /** Adds the assignee's unit and route while the task is unfinished. */
  task?: Task;
};

export function MiniMap({ height = 200, target, task }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const formatBearing = useBearingFormatter();
  const unit = useLiveUnit(task && !isFinalStatus(task.status) ? task.assignee_id : null);
  const units = useMemo(() => (unit ? [unit] : []), [unit]);
  const position = getUnitPosition(unit);
  const path = useTaskRoute(task);
  const camera = useMiniMapCamera(target, position, path);
  const sources = [
    usePerimetersSource(),
    useRouteSource(path),
    usePinSource(target),
    useUnitsSource(units),
  ];

  return (
    <MapFrame height={height}>
      <MapCanvas
        accessibilityLabel={t('map.miniMap')}
        camera={camera}
        fallback={
          <MapUnavailable
            hint={position ? formatBearing(position, target) : formatCoordinates(target)}
          />
        }
        isInteractive={false}
        sources={sources}
      />
    </MapFrame>
  );
}
