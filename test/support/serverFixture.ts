import { startTestServer } from './testServer';

function registerServerHooks(addStartHook, addStopHook, options) {
  const server = {};
  addStartHook(async () => {
    // Descriptors, because `services` is a getter.
    const descriptors = Object.getOwnPropertyDescriptors(await startTestServer(options));
    Object.defineProperties(server, descriptors);
  });
  addStopHook(() => server.stop());
  return server;
}

/** One test server for the calling file. Tests stay independent by each creating an organization. */
export function setUpServer(options?) {
  return registerServerHooks(beforeAll, afterAll, options);
}

/** A new server for each test, for state that organizations share, such as rate limits and files. */
export function setUpServerPerTest(options?) {
  return registerServerHooks(beforeEach, afterEach, options);
}
