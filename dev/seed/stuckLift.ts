import { getTarget } from '@domain/geo';

import { ACCOUNTS } from './accounts';
import { createFixEvent, createOperationEvent, createTaskEvents } from './dispatchEvents';
import { defineTask, STUCK_LIFT } from './incidents';
import type { SeedEvent } from './seedContext';

const { gokhan } = ACCOUNTS;
const LIFT_RELEASE = defineTask(
  STUCK_LIFT,
  'Release two passengers',
  getTarget(STUCK_LIFT),
  'The car is between the third and fourth floors. Nobody is hurt.',
);

export const STUCK_LIFT_EVENTS: SeedEvent[] = [
  createOperationEvent(STUCK_LIFT, [gokhan], 41),
  ...createTaskEvents(gokhan, LIFT_RELEASE, {
    accepted: 39.5,
    en_route: 39,
    offered: 40,
    on_scene: 33,
  }),
  createFixEvent(gokhan, 0.1),
];
