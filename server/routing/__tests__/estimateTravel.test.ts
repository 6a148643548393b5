import { estimateStraightLine } from '@domain/eta';

import { estimateTravel } from '../estimateTravel';

const FROM = { lat: 57.6935, lng: 11.956 };
const TO = { lat: 57.7005, lng: 11.9705 };
const ROAD_ESTIMATE = {
  distanceMeters: 1760,
  durationSeconds: 175,
  isApproximate: false,
  path: [FROM, TO],
};

function createServices(findRoute) {
  return { logger: { warn: jest.fn() }, router: { findRoute: jest.fn(findRoute) } };
}

function createSlowServices(delayMs) {
  return createServices(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, ROAD_ESTIMATE)),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('falls back to the straight line without a router', async () => {
  expect(await estimateTravel({ router: null }, FROM, TO)).toEqual(estimateStraightLine(FROM, TO));
});

test('falls back to the straight line when the router fails', async () => {
  const services = createServices(() => Promise.reject(new Error('Corrupt tile')));
  expect(await estimateTravel(services, FROM, TO)).toEqual(estimateStraightLine(FROM, TO));
});

test.each([
  [1999, ROAD_ESTIMATE],
  [2001, estimateStraightLine(FROM, TO)],
])('applies the 2 s timeout to a router that takes %i ms', async (delayMs, expected) => {
  const estimatePromise = estimateTravel(createSlowServices(delayMs), FROM, TO);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await estimatePromise).toEqual(expected);
});

test('aborts the routing request on timeout', async () => {
  const services = createSlowServices(5000);
  void estimateTravel(services, FROM, TO);
  await jest.advanceTimersByTimeAsync(2000);
  expect(services.router.findRoute).toHaveBeenCalledWith(
    FROM,
    TO,
    expect.objectContaining({ aborted: true }),
  );
});

test('logs a failure without the position', async () => {
  const services = createServices(() => Promise.reject(new Error(`No tile at ${FROM.lat}`)));
  await estimateTravel(services, FROM, TO);
  expect(services.logger.warn.mock.calls).toEqual([[{ isTimeout: false }, 'Routing failed']]);
});
