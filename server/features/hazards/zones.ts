import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Timestamp } from '@domain/fields';
import type { FixInput } from '@domain/fixes';
import { fromLatLngPair, type Coordinates } from '@domain/geo';
import { isHazardZone, isInsideZone } from '@domain/hazards';
import type { MapFeature } from '@domain/mapFeatures';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { MemberReadContext, WriteContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';
import { insertRow } from '@server/core/rowWrites';

import { endOpenEntries } from './entries';

type Bounds = Record<'east' | 'north' | 'south' | 'west', number>;

function getBounds(points: readonly Coordinates[]): Bounds {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  return {
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
  };
}

/** The zones that the caller's `fixes`, oldest first, may have entered or left. */
export function listAffectedZones(
  context: MemberReadContext,
  fixes: readonly FixInput[],
): { markedAt: Timestamp; zone: MapFeature }[] {
  return context.db
    .queryRows<{ feature_id: string; marked_at: Timestamp }>(
      `SELECT feature_id, marked_at FROM hazard_zones
       WHERE (north >= @south AND south <= @north AND east >= @west AND west <= @east)
         OR feature_id IN (
           SELECT feature_id FROM hazard_entries
           WHERE member_id = @memberId AND coalesce(ended_at > @since, TRUE)
         )`,
      {
        ...getBounds(fixes),
        memberId: context.caller.id,
        since: fixes[0]?.recorded_at ?? context.now,
      },
    )
    .map(({ feature_id, marked_at }) => ({
      markedAt: marked_at,
      zone: getRow(context, 'features', feature_id),
    }));
}

/** Stale positions count too: a crew that went indoors has no newer one. */
function openEntriesForUnitsInside(context: WriteContext, zone: MapFeature, bounds: Bounds): void {
  const nearbyUnits = context.db.queryRows<Coordinates & { member_id: string }>(
    `SELECT member_id, lat, lng FROM units
     WHERE lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east AND member_id NOT IN (
       SELECT member_id FROM hazard_entries WHERE feature_id = @featureId AND ended_at IS NULL
     )`,
    { ...bounds, featureId: zone.id },
  );
  for (const { member_id } of nearbyUnits.filter((unit) => isInsideZone(zone, unit))) {
    insertRow(context, 'hazard_entries', {
      entered_at: context.now,
      feature_id: zone.id,
      id: randomUUID(),
      member_id,
    });
  }
}

/** After a redraw, a member who is now outside stays listed until their next fix is clear of the zone. */
export const indexHazardZone = defineChangeHandler('features', (context, { previous, row }) => {
  const { db, now, orgId } = context;
  const wasHazardZone = previous !== null && isHazardZone(previous);
  if (!isHazardZone(row)) {
    if (wasHazardZone) {
      db.execute(
        'DELETE FROM main.hazard_zones WHERE org_id = ? AND feature_id = ?',
        orgId,
        row.id,
      );
      endOpenEntries(context, 'feature_id', row.id);
    }
    return;
  }
  if (wasHazardZone && isDeepStrictEqual(previous.coords, row.coords)) {
    return;
  }
  const bounds = getBounds(row.coords.map(fromLatLngPair));
  db.execute(
    `INSERT OR REPLACE INTO main.hazard_zones (org_id, feature_id, marked_at, south, north, west, east)
     VALUES (@orgId, @featureId, @now, @south, @north, @west, @east)`,
    { ...bounds, featureId: row.id, now, orgId },
  );
  openEntriesForUnitsInside(context, row, bounds);
});
