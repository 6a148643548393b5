import polyline from '@mapbox/polyline';
import type { Logger } from 'pino';

import type { TravelEstimate } from '@domain/eta';
import { ConcurrencyLimiter } from '@server/limits/concurrencyLimiter';

import { getRoadGraphFile, hasRoadGraph } from './roadGraph';
import { NoRouteError, type Router } from './router';
import { createRoutingConfig } from './valhallaConfig';
import { createValhallaActor, type ValhallaActor, type ValhallaTrip } from './valhallaPackage';

// One Actor takes concurrent calls: the binding keeps a native instance per libuv thread. Routing
// uses half of the four default threads, so that password hashing and file reads are not starved.
const MAX_CONCURRENT_ROUTES = 2;
const SHAPE_PRECISION_DIGITS = 6;
/** Valhalla's codes for: too far apart, unconnected regions, no road nearby, no path. */
const NO_ROUTE_ERROR_CODES = new Set<unknown>([154, 170, 171, 442]);

function toTravelEstimate({ legs, summary }: ValhallaTrip): TravelEstimate {
  return {
    distanceMeters: Math.round(summary.length * 1000),
    durationSeconds: Math.round(summary.time),
    isApproximate: false,
    path: legs
      .flatMap(({ shape }) => polyline.decode(shape, SHAPE_PRECISION_DIGITS))
      .map(([lat, lng]) => ({ lat, lng })),
  };
}

function createRouter(actor: ValhallaActor): Router {
  const limiter = new ConcurrencyLimiter(MAX_CONCURRENT_ROUTES);
  return {
    findRoute: async (from, to, signal) => {
      const request = {
        costing: 'auto',
        directions_type: 'none',
        locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
      };
      try {
        const { trip } = await limiter.runJob(() => actor.route(request), signal);
        return toTravelEstimate(trip);
      } catch (error) {
        const { code } = error as { code?: number };
        throw NO_ROUTE_ERROR_CODES.has(code)
          ? new NoRouteError(`Valhalla error ${String(code)}`)
          : error;
      }
    },
  };
}

/** Returns null if `graphDirectory` holds no graph or Valhalla cannot run on this host. */
export function loadRouter(graphDirectory: string, logger: Logger): null | Router {
  if (!hasRoadGraph(graphDirectory)) {
    logger.info(
      'No road graph, so ETAs are approximate. Build one with: npm run admin -- roads FILE',
    );
    return null;
  }
  try {
    return createRouter(createValhallaActor(createRoutingConfig(getRoadGraphFile(graphDirectory))));
  } catch (error) {
    logger.warn({ err: error }, 'Valhalla failed to load, so ETAs are approximate');
    return null;
  }
}
