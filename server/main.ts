import path from 'node:path';
import { destination } from 'pino';

import { SECOND_MS } from '@domain/time';

import { startServer } from './app';
import { checkTlsFiles } from './checkTlsFiles';
import { parseConfig } from './config';
import { getRoadGraphDirectory, lockDataDirectory, openDatabase } from './dataDirectory';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { startMetricsServer } from './metrics';
import { loadRouter } from './routing/valhallaRouter';

/** A device repeats a request that takes longer, so waiting for it would only extend the downtime. */
const DRAIN_TIMEOUT_MS = 3 * SECOND_MS;

/** The listeners stay, because npm forwards a signal that its process group has already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  checkTlsFiles(config);
  const releaseLock = lockDataDirectory(config);
  const stopSignal = waitForStopSignal();
  // A log file on a full disk must not stop the server.
  const logger = createLogger(destination({ sync: true }).on('error', () => undefined));
  const db = openDatabase(config);
  const router = loadRouter(getRoadGraphDirectory(config), logger);
  const server = await startServer(
    { clock: Date, config, db, logger, mailer: createSmtpMailer(config), router },
    path.join(__dirname, '../web'),
  );
  if (config.METRICS_PORT !== undefined) {
    logger.info(`Metrics are at ${await startMetricsServer(server, config.METRICS_PORT)}`);
  }
  logger.info(`Kerteriz is listening on ${server.url}`);

  logger.info(`Stopping on ${await stopSignal}`);
  await server.stop(DRAIN_TIMEOUT_MS);
  db.close();
  releaseLock();
  // An unresponsive mail server would otherwise keep the process alive until its timeout.
  process.exit(0);
}

runServer().catch(exitWithError);
