import { getTarget, type Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import type { MapCamera } from '@/platform/map';

import type { RootState } from '../createStore';
import { selectMapTargets } from './mapTargets';
import { selectRows } from './rows';
import { selectCurrentTask } from './sharing';
import { selectLiveUnit, selectLiveUnits } from './units';

const DISTRICT_ZOOM = 13;
const WIDE_CAMERA: MapCamera = { center: { lat: 45, lng: 25 }, kind: 'center', zoom: 2.5 };

function selectActionPoints(state: RootState): Record<'positions' | 'targets', Coordinates[]> {
  const task = selectCurrentTask(state);
  const units = task ? [selectLiveUnit(state, task.assignee_id)] : selectLiveUnits(state);
  return {
    positions: units.flatMap((unit) => getUnitPosition(unit) ?? []),
    targets: task
      ? [getTarget(task)]
      : selectMapTargets(state).map(({ coordinates }) => coordinates),
  };
}

export function selectIdleCamera(state: RootState): MapCamera {
  const [organization] = selectRows(state, 'organizations');
  if (organization && organization.home_lat !== null && organization.home_lng !== null) {
    return {
      center: { lat: organization.home_lat, lng: organization.home_lng },
      kind: 'center',
      zoom: organization.home_zoom ?? DISTRICT_ZOOM,
    };
  }
  const [lastOperation] = [...selectRows(state, 'operations')].sort(
    (a, b) => Date.parse(b.opened_at) - Date.parse(a.opened_at),
  );
  return lastOperation
    ? { center: getTarget(lastOperation), kind: 'center', zoom: DISTRICT_ZOOM }
    : { ...WIDE_CAMERA };
}

/**
 * Frames the member's own task, else all units and targets, else the home view, else the last
 * operation. Each call returns a new object, which is what makes a map move.
 */
export function selectActionCamera(state: RootState): MapCamera {
  const { positions, targets } = selectActionPoints(state);
  const points = [...targets, ...positions];
  return points.length > 0 ? { kind: 'fit', points } : selectIdleCamera(state);
}

/** Changes when `selectActionCamera` has something else to frame, but not when a unit moves. */
export function selectActionCameraKey(state: RootState): string {
  const { positions, targets } = selectActionPoints(state);
  const isIdle = positions.length === 0 && targets.length === 0;
  return JSON.stringify(isIdle ? selectIdleCamera(state) : [targets, positions.length]);
}
