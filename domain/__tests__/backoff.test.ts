import fc from 'fast-check';

import { getBackoffMs, isRetryableStatus } from '../backoff';

fc.configureGlobal({ seed: 1 });

test('the delay starts at 5 s and doubles', () => {
  const delays = [1, 2, 3, 4, 5, 6].map((failureCount) => getBackoffMs(failureCount));
  expect(delays).toEqual([5000, 10_000, 20_000, 40_000, 80_000, 160_000]);
});

test('the delay is 5 min from the seventh failure on', () => {
  fc.assert(
    fc.property(fc.integer({ min: 7 }), (failureCount) => getBackoffMs(failureCount) === 300_000),
  );
});

test('only 408, 429 and 5xx are retried', () => {
  const statuses = [400, 401, 403, 404, 408, 409, 413, 429, 500, 503];
  expect(statuses.filter((status) => isRetryableStatus(status))).toEqual([408, 429, 500, 503]);
});
