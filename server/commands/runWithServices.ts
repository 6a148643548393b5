import { parseConfig } from '@server/config';
import type { Services } from '@server/core/context';
import { openDatabase } from '@server/dataDirectory';
import { createLogger } from '@server/logger';

/** Opens the database for one command. SQLite's locking makes this safe beside a running server. */
export async function runWithServices<Result>(
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  // Loads every feature, which would double the start time of the commands that need none.
  const { createServices } = await import('@server/services');
  const config = parseConfig(process.env);
  const db = openDatabase(config);
  try {
    return await work(
      createServices({
        clock: Date,
        config,
        db,
        logger: createLogger(process.stderr),
        mailer: null,
        router: null,
      }),
    );
  } finally {
    db.close();
  }
}
