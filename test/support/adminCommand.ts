import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs `npm run admin`. Resolves with `{ stdout }`, or rejects with `{ code, stderr }`. */
export function runAdminCommand(dataDirectory, commandArguments, standardInput?) {
  const execution = promisify(execFile)('npm', ['run', '-s', 'admin', '--', ...commandArguments], {
    env: { ...process.env, DATA_DIR: dataDirectory },
  });
  execution.child.stdin.end(standardInput);
  return execution;
}
