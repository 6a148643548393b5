import type { Feature } from 'geojson';
import { useMemo } from 'react';

import { truncateLabel } from '@domain/text';
import { isPositionStale } from '@domain/units';
import type { ThemeColors } from '@/assets/theme/colors';
import { listSegmentsUntil, type ReplayTrack } from '@/hooks/replay/replayTracks';
import { useRowTable } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { getUnitColor } from '@/hooks/units/unitColor';
import type { MapLayer, MapSource } from '@/platform/map';

import { createPointFeature } from './pointFeatures';
import { createLineFeatures } from './shapeFeatures';
import { createUnitLayers } from './useUnitsSource';

function createLayers(colors: ThemeColors): MapLayer[] {
  return [
    {
      id: 'replay-track',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 3 },
      type: 'line',
    },
    ...createUnitLayers(colors).map((layer) => ({ filter: ['has', 'label'], ...layer })),
  ];
}

/** The tracks up to `timeMs`, each ending in its unit's marker. */
export function useReplaySource(tracks: readonly ReplayTrack[], timeMs: number): MapSource {
  const { colors } = useAppearance();
  const { formatClockTime, formatShortName } = useFormatters();
  const members = useRowTable('members');
  const teams = useRowTable('teams');
  const layers = useMemo(() => createLayers(colors), [colors]);

  return useMemo(() => {
    const features = tracks.flatMap((track): Feature[] => {
      const segments = listSegmentsUntil(track, timeMs);
      const lastPoint = segments.at(-1)?.at(-1);
      const member = members[track.memberId];
      if (!lastPoint || member?.deleted_at !== null) {
        return [];
      }
      const team = member.team_id ? teams[member.team_id] : undefined;
      const color = getUnitColor('live', team, colors);
      const name = truncateLabel(formatShortName(member.full_name));
      const markerProperties = isPositionStale(lastPoint.timeMs, timeMs)
        ? { color: colors.stale, label: `${name} · ${formatClockTime(lastPoint.timeMs)}` }
        : { color, label: name };
      const lines = segments.flatMap((segment) => createLineFeatures(segment));
      return [
        ...lines.map((line) => ({ ...line, properties: { color } })),
        createPointFeature(lastPoint, markerProperties),
      ];
    });
    return { data: { features, type: 'FeatureCollection' }, id: 'replay', layers };
  }, [colors, formatClockTime, formatShortName, layers, members, teams, timeMs, tracks]);
}
