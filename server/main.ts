import path from 'node:path';
import { pino } from 'pino';

import { startServer } from './app';
import { parseConfig } from './config';
import { openDatabase } from './dataDirectory';
import { exitWithError } from './exitWithError';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  const db = openDatabase(config);
  const server = await startServer(
    { clock: Date, config, db, logger, router: null },
    path.join(__dirname, '../web'),
  );
  logger.info(`Kerteriz is listening on ${server.url}`);

  const stopServer = (): void => {
    server.stop().then(() => {
      db.close();
    }, exitWithError);
  };
  process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
}

runServer().catch(exitWithError);
