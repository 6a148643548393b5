import { fork } from 'node:child_process';
import { once } from 'node:events';

import { createApiClient } from '../../support/apiClient';

/** The server has its own process, because it needs the globals that these tests remove. */
export async function startServerProcess() {
  const child = fork(require.resolve('./serverMain'), { execArgv: ['--import', 'tsx'] });
  const exitPromise = once(child, 'exit');
  const [{ dispatcherToken, ...server }] = await once(child, 'message');
  return {
    ...server,
    dispatcher: createApiClient(server.url, dispatcherToken),
    stop: async () => {
      child.disconnect();
      await exitPromise;
    },
  };
}
