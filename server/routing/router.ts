import type { TravelEstimate } from '@domain/eta';
import type { Coordinates } from '@domain/geo';

/** A point is off the road network, or no road connects the two points. */
export class NoRouteError extends Error {}

export interface Router {
  /** Rejects with `NoRouteError` if there is no route. Once `signal` aborts, the result is unused. */
  findRoute: (from: Coordinates, to: Coordinates, signal: AbortSignal) => Promise<TravelEstimate>;
}
