import path from 'node:path';
import { parseArgs } from 'node:util';

import { parseConfig } from '@server/config';
import { exitWithError } from '@server/exitWithError';

import { startDemo } from './host/startDemo';

async function runDemo(): Promise<void> {
  const { values } = parseArgs({
    options: {
      directory: { default: path.join(__dirname, '../.demo'), type: 'string' },
      reset: { default: false, type: 'boolean' },
    },
  });
  process.stdout.write('Starting the Kerteriz demo…\n');
  const demo = await startDemo({
    directory: path.resolve(values.directory),
    isPortRequired: Boolean(process.env.PORT),
    port: parseConfig({ PORT: process.env.PORT }).PORT,
    shouldReset: values.reset,
  });
  process.stdout.write(`\n  Open ${demo.url}\n\nPress Ctrl-C to stop.\n`);

  // Ctrl-C can arrive twice: from the terminal, and forwarded by npm.
  let stopping: Promise<void> | undefined;
  const stopDemo = (): void => {
    stopping ??= demo.stop().then(() => process.exit(0), exitWithError);
  };
  process.on('SIGINT', stopDemo).on('SIGTERM', stopDemo);
}

runDemo().catch(exitWithError);
