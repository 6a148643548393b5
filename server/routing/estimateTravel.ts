import { once } from 'node:events';

import { estimateStraightLine, type TravelEstimate } from '@domain/eta';
import type { Coordinates } from '@domain/geo';
import { SECOND_MS } from '@domain/time';
import type { Services } from '@server/core/context';

import { NoRouteError } from './router';

const ROUTING_TIMEOUT_MS = 2 * SECOND_MS;

/** Never rejects: with no router, on any failure and on timeout, it estimates by straight line. */
export async function estimateTravel(
  { logger, router }: Pick<Services, 'logger' | 'router'>,
  from: Coordinates,
  to: Coordinates,
): Promise<TravelEstimate> {
  if (router === null) {
    return estimateStraightLine(from, to);
  }

  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort();
  }, ROUTING_TIMEOUT_MS);
  const timeout = once(controller.signal, 'abort').then(() => {
    throw new Error(`Routing timed out after ${ROUTING_TIMEOUT_MS} ms`);
  });
  try {
    return await Promise.race([router.findRoute(from, to, controller.signal), timeout]);
  } catch (error) {
    if (!(error instanceof NoRouteError)) {
      // The error's message is left out, because it may quote a member's position.
      const errorCode = (error as { code?: unknown } | undefined)?.code;
      logger.warn({ errorCode, isTimeout: controller.signal.aborted }, 'Routing failed');
    }
    return estimateStraightLine(from, to);
  } finally {
    clearTimeout(timer);
  }
}
