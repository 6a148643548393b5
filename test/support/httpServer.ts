import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Answers every request with `body` on a free loopback port, and records it in `requests`. */
export async function startHttpServer(body = '') {
  const requests = [];
  const server = createServer(({ headers, method, url }, response) => {
    requests.push({ headers, method, url });
    response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
}
