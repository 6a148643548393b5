import { startHttpServer } from '@test/support/httpServer';
import { LOCAL_NETWORK, NO_NETWORK, setNetwork } from '@test/support/native/netInfo';
import { waitUntil } from '@test/support/waitUntil';

import { phoneConnectivity } from '../connectivity';

const sendRequest = fetch;
let fetchSpy;
let reports;
let server;
let stopWatching;

beforeEach(async () => {
  server = await startHttpServer();
  // NetInfo's default probe has a public URL, which a regression must not reach.
  fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url: string, options) =>
      url.startsWith(server.url)
        ? sendRequest(url, options)
        : Promise.reject(new Error(`Unexpected request to ${url}`)),
    );
  setNetwork(LOCAL_NETWORK);
  reports = [];
  stopWatching = phoneConnectivity.watchNetwork(server.url, (value) => reports.push(value));
  await waitUntil(() => reports.at(-1));
});

afterEach(() => {
  stopWatching();
  server.stop();
  fetchSpy.mockRestore();
});

test('a probe overrules an event that reports no internet access', async () => {
  reports.length = 0;
  setNetwork(LOCAL_NETWORK);
  await waitUntil(() => reports.at(-1));
  expect(reports).toEqual([false, true]);
});

test('every probe is a HEAD request to our server', () => {
  const probes = fetchSpy.mock.calls.map(([url, { method }]) => `${method} ${url}`);
  expect(new Set(probes)).toEqual(new Set([`HEAD ${server.url}/health`]));
});

test('losing and regaining the network are each reported once', async () => {
  reports.length = 0;
  setNetwork(NO_NETWORK);
  setNetwork(NO_NETWORK);
  setNetwork(LOCAL_NETWORK);
  await waitUntil(() => reports.at(-1));
  expect(reports).toEqual([false, true]);
});

test('a network change starts no probe after the watch has stopped', () => {
  stopWatching();
  fetchSpy.mockClear();
  setNetwork(LOCAL_NETWORK);
  expect(fetchSpy).not.toHaveBeenCalled();
});
