import { MINUTE_MS } from '@domain/time';

import { runSimulation } from './runSimulation';

test(
  'the invariants hold under random faults',
  async () => {
    await expect(runSimulation({ scheduleCount: 20, seed: 1 })).resolves.toBeUndefined();
  },
  3 * MINUTE_MS,
);
