import path from 'node:path';
import { pino } from 'pino';

import { startServer } from './app';
import { parseConfig } from './config';
import { getRoadGraphDirectory, openDatabase } from './dataDirectory';
import { exitWithError } from './exitWithError';
import { createSmtpMailer } from './mail/smtpMailer';
import { loadRouter } from './routing/valhallaRouter';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  const db = openDatabase(config);
  const router = loadRouter(getRoadGraphDirectory(config), logger);
  const server = await startServer(
    { clock: Date, config, db, logger, mailer: createSmtpMailer(config), router },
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
