import { once } from 'node:events';
import { request as createRequest, createServer, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { API_REPLY_HEADER } from '@domain/apiReplies';
import { HTTP_STATUS_BY_ERROR_CODE } from '@domain/errors';

import { waitUntil } from '../waitUntil';

const CAPTIVE_PORTAL_REPLY = {
  body: '<html><body>Accept the terms to use this network</body></html>',
  headers: { 'content-type': 'text/html' },
  status: 200,
};

async function forwardRequest(serverUrl, { headers, method, url }, body) {
  const upstream = createRequest(serverUrl, { headers, method, path: url });
  const [reply] = await once(upstream.end(body), 'response');
  return { body: await buffer(reply), headers: reply.headers, status: reply.statusCode };
}

function createHold() {
  let isHolding = false;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return {
    release,
    waitForRelease: () => {
      isHolding = true;
      return released;
    },
    waitUntilHeld: () => waitUntil(() => isHolding),
  };
}

/**
 * One device's network: a loopback proxy in front of the test server. A `pattern` is a RegExp that
 * is tested against "METHOD /path", and its fault applies once, to the next matching request.
 */
export async function startFaultProxy(serverUrl) {
  const connections = new Set();
  const tunnelEnds = new Set();
  const faults = [];
  const requests = [];
  const delayedForwards = [];
  const pendingRequests = new Set<IncomingMessage>();
  let mode = 'online';

  // A handler takes the function that forwards the request. It resolves with a reply, or null for a reset.
  const handlerByMode = {
    captive_portal: () => CAPTIVE_PORTAL_REPLY,
    offline: () => null,
    online: (forward) => forward(),
    unresponsive: () => new Promise(() => undefined),
  };
  const addFault = (pattern, handler) => void faults.push({ handler, pattern });
  const takeHandler = (line) => {
    const index = mode === 'online' ? faults.findIndex(({ pattern }) => pattern.test(line)) : -1;
    return index === -1 ? handlerByMode[mode] : faults.splice(index, 1)[0].handler;
  };

  const getReply = async (request) => {
    const body = await buffer(request);
    const line = `${request.method} ${request.url}`;
    if (mode !== 'offline') {
      const isJson = body.length > 0 && request.headers['content-type']?.includes('json');
      requests.push({ body: isJson ? JSON.parse(body.toString()) : body, line });
    }
    return takeHandler(line)(() => forwardRequest(serverUrl, request, body));
  };

  const proxy = createServer(async (request, response) => {
    pendingRequests.add(request);
    const reply = await getReply(request).catch(() => null);
    pendingRequests.delete(request);
    if (reply === null) {
      response.destroy();
    } else {
      response.writeHead(reply.status, reply.headers).end(reply.body);
    }
  });
  proxy.on('connection', (socket) => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
  });
  proxy.on('upgrade', ({ headers, url }, socket) => {
    socket.on('error', () => socket.destroy());
    if (mode === 'online') {
      const { hostname, port } = new URL(serverUrl);
      const upstream = connect(Number(port), hostname);
      const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
      upstream.write([`GET ${url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
      upstream.on('error', () => socket.destroy());
      socket.on('close', () => upstream.destroy());
      socket.pipe(upstream).pipe(socket);
      tunnelEnds.add(socket).add(upstream);
    } else if (mode !== 'unresponsive') {
      socket.destroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const resetConnections = () => {
    connections.forEach((socket) => socket.destroy());
    tunnelEnds.clear();
  };

  return {
    clearFaults: () => void faults.splice(0),
    /** The device sees a connection reset, and the server gets the request at `deliverDelayedRequests`. */
    delayRequest: (pattern) =>
      addFault(pattern, (forward) => {
        delayedForwards.push(forward);
        return null;
      }),
    deliverDelayedRequests: () =>
      Promise.allSettled(delayedForwards.splice(0).map((forward) => forward())),
    /** The server handles the request, and the device sees a connection reset. */
    dropReply: (pattern) => addFault(pattern, (forward) => forward().then(() => null)),
    dropRequest: (pattern) => addFault(pattern, () => null),
    /** Answers with one of the API's error codes. The server does not see the request. */
    failRequest: (pattern, code) =>
      addFault(pattern, () => ({
        body: JSON.stringify({ error: { code, message: code } }),
        headers: { [API_REPLY_HEADER]: '1', 'content-type': 'application/json' },
        status: HTTP_STATUS_BY_ERROR_CODE[code],
      })),
    /** Excludes Socket.IO's long polls: a socket that fell back to polling always has one pending. */
    hasPendingRequest: () => [...pendingRequests].some(({ url }) => !url.startsWith('/socket.io/')),
    /** Returns `{ waitUntilHeld, release }`. The server has handled a held reply's request. */
    holdReply: (pattern) => {
      const hold = createHold();
      addFault(pattern, (forward) => forward().finally(hold.waitForRelease));
      return hold;
    },
    /** Returns `{ waitUntilHeld, release }`. The server sees the request after its release. */
    holdRequest: (pattern) => {
      const hold = createHold();
      addFault(pattern, (forward) => hold.waitForRelease().then(forward));
      return hold;
    },
    /** Answers with JSON that is not the API's, as a captive portal may. */
    interceptRequest: (pattern, status, body) =>
      addFault(pattern, () => ({
        body: JSON.stringify(body),
        headers: { 'content-type': 'application/json' },
        status,
      })),
    /** The `{ line, body }` of each matching request except those made offline, oldest first. */
    listRequests: (pattern) => requests.filter(({ line }) => pattern.test(line)),
    /** The server gets the request twice, and the device gets the second reply. */
    repeatRequest: (pattern) => addFault(pattern, (forward) => forward().then(forward)),
    /** `online`, `offline`, `captive_portal`, or `unresponsive`, which closes no connection. */
    setMode: (nextMode) => {
      mode = nextMode;
      if (mode === 'unresponsive') {
        tunnelEnds.forEach((socket) => socket.unpipe());
      } else if (mode !== 'online') {
        resetConnections();
      }
    },
    stop: async () => {
      proxy.close();
      resetConnections();
      await once(proxy, 'close');
    },
    url: `http://127.0.0.1:${proxy.address().port}`,
  };
}
