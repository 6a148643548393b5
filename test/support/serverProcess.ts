import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { waitUntil } from './waitUntil';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const START_TIMEOUT_MS = 60_000;

/** Runs a server in its own process. `nodeArguments` ends with its entry file. */
export function spawnServer(environment, nodeArguments) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { PORT: '0', ...environment },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  /** Returns the URL that follows `prefix` in the log. */
  const waitForUrl = (prefix = 'listening on') =>
    waitUntil(() => {
      if (child.exitCode !== null) {
        throw new Error(`The server exited with code ${child.exitCode}: ${output}`);
      }
      return new RegExp(`${prefix} ([^"]+)"`).exec(output)?.[1];
    }, START_TIMEOUT_MS);

  return {
    /** Resolves with `{ exitCode, output }`. */
    exited,
    pid: child.pid,
    stderr: child.stderr,
    stopProcess: (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exited;
    },
    waitForOutput: (text) => waitUntil(() => output.includes(text)),
    waitForUrl,
  };
}
