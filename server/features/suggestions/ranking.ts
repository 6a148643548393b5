import { estimateStraightLine, type TravelEstimate } from '@domain/eta';
import type { Coordinates } from '@domain/geo';
import type { Suggestion } from '@domain/suggestions';
import type { Services } from '@server/core/context';
import { estimateTravel } from '@server/routing/estimateTravel';

import type { Candidate } from './candidates';

/** Origins routed per request for free members, and as many again for busy ones. */
export const SHORTLIST_SIZE = 10;

/** The way from one origin to the target. The members of a station share one. */
interface Trip {
  candidates: Candidate[];
  estimate: TravelEstimate;
  origin: Coordinates;
}

function compareDurations(a: Trip, b: Trip): number {
  return a.estimate.durationSeconds - b.estimate.durationSeconds;
}

/** Nearest first, by straight line. */
function listTrips(candidates: readonly Candidate[], target: Coordinates): Trip[] {
  const tripsByOrigin = new Map<string, Trip>();
  for (const candidate of candidates) {
    const { origin } = candidate;
    if (origin !== null) {
      const key = `${origin.lat},${origin.lng}`;
      const trip = tripsByOrigin.get(key) ?? {
        candidates: [],
        estimate: estimateStraightLine(origin, target),
        origin,
      };
      trip.candidates.push(candidate);
      tripsByOrigin.set(key, trip);
    }
  }
  return [...tripsByOrigin.values()].sort(compareDurations);
}

function toSuggestion(
  { busy, from, member_id, recorded_at }: Candidate,
  estimate?: TravelEstimate,
): Suggestion {
  return {
    busy,
    eta_approx: estimate?.isApproximate ?? null,
    eta_seconds: estimate?.durationSeconds ?? null,
    from,
    member_id,
    recorded_at,
  };
}

/** Free members by ETA, then busy members by ETA, then members with no origin. */
export async function rankCandidates(
  services: Services,
  candidates: readonly Candidate[],
  target: Coordinates,
): Promise<Suggestion[]> {
  const allTrips = listTrips(candidates, target);
  const groups = [false, true].map((isBusy) => {
    const trips = allTrips.filter((trip) => trip.candidates.some(({ busy }) => busy === isBusy));
    return {
      isBusy,
      remainder: trips.slice(SHORTLIST_SIZE),
      shortlist: trips.slice(0, SHORTLIST_SIZE),
    };
  });

  const routedTrips = new Set(groups.flatMap(({ shortlist }) => shortlist));
  await Promise.all(
    [...routedTrips].map(async (trip) => {
      trip.estimate = await estimateTravel(services, trip.origin, target);
    }),
  );

  // The remainder stays behind the shortlist: a straight line would beat a nearer unit's road.
  const withOrigin = groups.flatMap(({ isBusy, remainder, shortlist }) =>
    [...shortlist.sort(compareDurations), ...remainder].flatMap((trip) =>
      trip.candidates
        .filter(({ busy }) => busy === isBusy)
        .map((candidate) => toSuggestion(candidate, trip.estimate)),
    ),
  );
  const withoutOrigin = candidates
    .filter(({ origin }) => origin === null)
    .sort((a, b) => Number(a.busy) - Number(b.busy))
    .map((candidate) => toSuggestion(candidate));
  return [...withOrigin, ...withoutOrigin];
}
