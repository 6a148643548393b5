import type { TravelEstimate } from '@domain/eta';
import type { Coordinates } from '@domain/geo';

export interface Router {
  /** Rejects if either point is off the road network or no road connects them. */
  findRoute: (from: Coordinates, to: Coordinates) => Promise<TravelEstimate>;
}
