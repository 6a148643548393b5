import { findPointWarning, type PointWarning } from '@domain/coordinateText/plausibility';
import { getTarget, type Coordinates } from '@domain/geo';
import { useRows } from '@/hooks/rows/useRows';
import { useOrganization } from '@/hooks/session/useCurrentMember';

/** The organization's area is its home view and stations or, without those, its operations. */
export function usePointWarning(point: Coordinates): null | PointWarning {
  const organization = useOrganization();
  const teams = useRows('teams');
  const operations = useRows('operations');
  const bases = [
    { lat: organization?.home_lat ?? null, lng: organization?.home_lng ?? null },
    ...teams.map((team) => ({ lat: team.station_lat, lng: team.station_lng })),
  ].filter((base): base is Coordinates => base.lat !== null && base.lng !== null);
  return findPointWarning(point, bases.length > 0 ? bases : operations.map(getTarget));
}
