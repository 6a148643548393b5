import { MINUTE_MS } from '@domain/time';

import { runSimulation } from './runSimulation';

test(
  'the invariants hold under random faults',
  async () => {
    await expect(runSimulation({ scheduleCount: 8, seed: 1 })).resolves.toBeUndefined();
  },
  5 * MINUTE_MS,
);
