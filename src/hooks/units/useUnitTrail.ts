import { useMemo, useState } from 'react';

import type { Timestamp } from '@domain/fields';
import type { Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import type { Unit } from '@domain/units';
import { fetchFixesAfter } from '@/data/services/fixes';
import { useApiQuery } from '@/hooks/requests/useApiQuery';
import { useRows } from '@/hooks/rows/useRows';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { useLiveUnit } from './useLiveUnits';

type TrailPoint = Coordinates & { recorded_at: Timestamp };

const EMPTY_TRAIL: readonly TrailPoint[] = [];

/** The positions that have arrived since `memberId` last changed. */
function useLivePoints(memberId: string | undefined): readonly TrailPoint[] {
  const unit = useLiveUnit(memberId);
  const position = getUnitPosition(unit);
  const [trail, setTrail] = useState({ memberId, points: EMPTY_TRAIL });
  if (trail.memberId !== memberId) {
    setTrail({ memberId, points: EMPTY_TRAIL });
  } else if (
    position &&
    unit?.recorded_at &&
    unit.recorded_at > (trail.points.at(-1)?.recorded_at ?? '')
  ) {
    setTrail({
      memberId,
      points: [...trail.points, { ...position, recorded_at: unit.recorded_at }],
    });
  }
  return trail.points;
}

/** The path of the unit's current engagements. Empty for a field member, and while sharing is off. */
export function useUnitTrail(unit: undefined | Unit): readonly Coordinates[] {
  const memberId = useHasRole('dispatcher') && unit?.sharing_enabled ? unit.id : undefined;
  const [acceptedAt] = useRows('engagements')
    .filter(({ member_id, state }) => member_id === memberId && state === 'accepted')
    .flatMap(({ accepted_at }) => accepted_at ?? [])
    .sort();
  const livePoints = useLivePoints(memberId);
  const { data: storedPoints = EMPTY_TRAIL } = useApiQuery<readonly TrailPoint[]>(
    ['unitTrail', memberId, acceptedAt],
    async (api) => (memberId && acceptedAt ? fetchFixesAfter(api, memberId, acceptedAt) : []),
    { enabled: acceptedAt !== undefined, staleTime: 0 },
  );

  return useMemo(() => {
    if (acceptedAt === undefined) {
      return EMPTY_TRAIL;
    }
    const storedUntil = storedPoints.at(-1)?.recorded_at ?? acceptedAt;
    return [...storedPoints, ...livePoints.filter(({ recorded_at }) => recorded_at > storedUntil)];
  }, [acceptedAt, livePoints, storedPoints]);
}
