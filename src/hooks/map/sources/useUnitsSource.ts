import { useMemo } from 'react';

import { truncateLabel } from '@domain/text';
import { SECOND_MS } from '@domain/time';
import { getPositionState, getUnitPosition } from '@domain/unitPositions';
import type { Unit } from '@domain/units';
import { formatShortName } from '@translations/names';
import type { ThemeColors } from '@/assets/theme/colors';
import { useRowTable } from '@/hooks/rows/useRows';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useNow } from '@/hooks/time/useNow';
import { getUnitColor } from '@/hooks/units/unitColor';
import type { MapLayer, MapSource } from '@/platform/map';

import { createLabelPaint, createPointFeature } from './pointFeatures';

export const UNITS_SOURCE_ID = 'units';

export function createUnitLayers(colors: ThemeColors): MapLayer[] {
  return [
    {
      // Outlines the white ring on a light map.
      id: 'units-shadow',
      paint: { 'circle-blur': 0.3, 'circle-color': colors.scrim, 'circle-radius': 15 },
      type: 'circle',
    },
    {
      id: 'units-marker',
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': 9,
        'circle-stroke-color': colors.onFill,
        'circle-stroke-width': 2.5,
      },
      type: 'circle',
    },
    {
      // Labels avoid symbols but not circles, so an invisible one keeps lower labels off the marker.
      id: 'units-collision-box',
      layout: { 'icon-allow-overlap': true, 'icon-image': 'marker:pin', 'icon-size': 0.35 },
      minzoom: 12,
      paint: { 'icon-opacity': 0 },
      type: 'symbol',
    },
    {
      id: 'units-label',
      layout: {
        'text-field': ['get', 'label'],
        'text-radial-offset': 1.2,
        'text-size': 13,
        'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
      },
      paint: createLabelPaint(colors.text, colors),
      type: 'symbol',
    },
  ];
}

export function useUnitsSource(units: readonly Unit[]): MapSource {
  const { colors } = useAppearance();
  const members = useRowTable('members');
  const teams = useRowTable('teams');
  // Rounded, so that renders within the same second do not scan every unit again.
  const nowMs = Math.floor(useNow(SECOND_MS) / SECOND_MS) * SECOND_MS;
  const layers = useMemo(() => createUnitLayers(colors), [colors]);
  // A string compares by value, so a clock tick rebuilds the source only if a unit became stale.
  const joinedStaleIds = useMemo(
    () =>
      units
        .filter((unit) => getPositionState(unit, nowMs) === 'stale')
        .map(({ id }) => id)
        .join(','),
    [nowMs, units],
  );

  return useMemo(() => {
    const staleIds = new Set(joinedStaleIds.split(','));
    const features = units.flatMap((unit) => {
      const position = getUnitPosition(unit);
      if (position === null) {
        return [];
      }
      const member = members[unit.member_id];
      const team = member?.team_id ? teams[member.team_id] : undefined;
      return createPointFeature(position, {
        color: getUnitColor(staleIds.has(unit.id) ? 'stale' : 'live', team, colors),
        id: unit.id,
        label: truncateLabel(formatShortName(member?.full_name ?? '')),
      });
    });
    return {
      data: { features, type: 'FeatureCollection' },
      id: UNITS_SOURCE_ID,
      isPressable: true,
      layers,
    };
  }, [colors, joinedStaleIds, layers, members, teams, units]);
}
