import { parseArgs } from 'node:util';
import { z } from 'zod';

import { runSimulation } from './runSimulation';

/** Each batch has a new server and the next seed, so a failed batch can be repeated alone. */
const BATCH_SIZE = 20;

const optionsSchema = z.object({
  schedules: z.coerce.number().int().positive().default(200),
  seed: z.coerce.number().int().default(1),
});

async function runBatches() {
  const { values } = parseArgs({
    options: { schedules: { type: 'string' }, seed: { type: 'string' } },
  });
  const options = optionsSchema.parse(values);
  let passedCount = 0;
  for (let offset = 0; offset < options.schedules; offset += BATCH_SIZE) {
    const seed = options.seed + offset / BATCH_SIZE;
    const scheduleCount = Math.min(BATCH_SIZE, options.schedules - offset);
    try {
      await runSimulation({ scheduleCount, seed });
      passedCount += scheduleCount;
      console.log(
        `Seed ${seed}: ${passedCount} of ${options.schedules} schedules passed in ${Math.round(process.uptime())} s`,
      );
    } catch (error) {
      process.exitCode = 1;
      console.error(`FAILED: npm run simulate -- --schedules ${scheduleCount} --seed ${seed}`);
      console.error(`${error.message.split('\n')[0]}\n${(error.cause ?? error).stack}`);
    }
  }
}

void runBatches();
