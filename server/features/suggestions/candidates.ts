import type { Coordinates } from '@domain/geo';
import type { Suggestion } from '@domain/suggestions';
import type { Team } from '@domain/teams';
import type { Unit } from '@domain/units';
import type { ReadContext } from '@server/core/context';

export interface Candidate extends Omit<Suggestion, 'eta_approx' | 'eta_seconds'> {
  origin: Coordinates | null;
}

type CandidateRow = Pick<Team, 'station_lat' | 'station_lng'> &
  Pick<Unit, 'lat' | 'lng' | 'member_id' | 'recorded_at'> & { busy: 0 | 1 };

function pickOrigin(row: CandidateRow): Pick<Candidate, 'from' | 'origin' | 'recorded_at'> {
  const { lat, lng, recorded_at, station_lat, station_lng } = row;
  if (lat !== null && lng !== null) {
    return { from: 'position', origin: { lat, lng }, recorded_at };
  }
  if (station_lat !== null && station_lng !== null) {
    return { from: 'station', origin: { lat: station_lat, lng: station_lng }, recorded_at: null };
  }
  return { from: null, origin: null, recorded_at: null };
}

/** Positions come from `units`, which holds one only while consent lasts, and never from `fixes`. */
export function listCandidates({ db }: ReadContext): Candidate[] {
  return db
    .queryRows<CandidateRow>(
      `SELECT members.id AS member_id, units.lat, units.lng, units.recorded_at,
         teams.station_lat, teams.station_lng,
         units.id IS NOT NULL OR members.id IN (
           SELECT member_id FROM engagements WHERE state = 'offered' AND task_id IS NOT NULL
         ) AS busy
       FROM members
       LEFT JOIN units ON units.id = members.id AND units.deleted_at IS NULL
       LEFT JOIN teams ON teams.id = members.team_id
       WHERE members.status = 'active' AND members.on_duty
       ORDER BY members.id`,
    )
    .map((row) => ({ busy: row.busy === 1, member_id: row.member_id, ...pickOrigin(row) }));
}
