import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@domain/time';

import { EVENTS } from './events';

const MEMBER_COUNT = 3;
const REQUEST_FAULTS = ['delayRequest', 'dropReply', 'dropRequest', 'repeatRequest'];

/** User 0 is the dispatcher. */
const userIndex = fc.nat(MEMBER_COUNT);
const clockSkewMs = fc.constantFrom(0, -3 * HOUR_MS, -5 * MINUTE_MS, 5 * MINUTE_MS, 3 * HOUR_MS);

// `choice` selects among the actions that the user's screens offer when the step runs.
const actionStep = fc.record({
  choice: fc.nat(),
  requestFault: fc.option(fc.constantFrom(...REQUEST_FAULTS), { freq: 2 }),
  shouldWaitForNetwork: fc.constantFrom(true, true, true, false),
  userIndex,
});

const eventStep = fc.record({
  clockSkewMs,
  event: fc.constantFrom(...Object.keys(EVENTS)),
  shouldWaitForNetwork: fc.boolean(),
  userIndex,
});

export const scheduleArbitrary = fc.record({
  clockSkewsMs: fc.array(clockSkewMs, { maxLength: MEMBER_COUNT + 1, minLength: MEMBER_COUNT + 1 }),
  steps: fc.array(
    fc.oneof({ arbitrary: actionStep, weight: 3 }, { arbitrary: eventStep, weight: 1 }),
    { maxLength: 45, minLength: 15, size: 'max' },
  ),
});
