import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream';
import axios from 'axios';
import { generate } from 'selfsigned';
import { io } from 'socket.io-client';

import { parseConfig } from '@server/config';
import { startTestServer } from '@test/support/testServer';

const IP_ADDRESS_NAME_TYPE = 7;
const { cert, private: key } = generate([{ name: 'commonName', value: 'Kerteriz test' }], {
  algorithm: 'sha256',
  extensions: [
    { altNames: [{ ip: '127.0.0.1', type: IP_ADDRESS_NAME_TYPE }], name: 'subjectAltName' },
  ],
  keySize: 2048,
});
const directory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
const TLS_FILES = {
  TLS_CERT_FILE: path.join(directory, 'cert.pem'),
  TLS_KEY_FILE: path.join(directory, 'key.pem'),
};
const FORWARDED_HTTPS = { 'X-Forwarded-Proto': 'https' };

let server, token;
beforeAll(() => {
  writeFileSync(TLS_FILES.TLS_CERT_FILE, cert);
  writeFileSync(TLS_FILES.TLS_KEY_FILE, key);
});
afterEach(() => server.stop());
afterAll(() => rmSync(directory, { recursive: true }));

/** Applies the rules of a public HOST, but listens on loopback. */
async function startPublicServer(environment) {
  const config = parseConfig({ DATA_DIR: directory, HOST: '0.0.0.0', PORT: '0', ...environment });
  server = await startTestServer({ config: { ...config, HOST: '127.0.0.1' } });
  const { admin } = await server.createOrganization();
  token = admin.token;
}

async function startTlsProxy() {
  const forwardRequest = ({ headers, method, url }: http.IncomingMessage) =>
    http.request(server.url + url, { headers: { ...headers, ...FORWARDED_HTTPS }, method });
  const proxy = https.createServer({ cert, key }, (request, response) => {
    request
      .pipe(forwardRequest(request))
      .on('response', (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)));
  });
  proxy.on('upgrade', (request, clientSocket) => {
    forwardRequest(request)
      .on('upgrade', (reply, serverSocket, head) => {
        const headerLines = Object.entries(reply.headers).map(
          ([name, value]) => `${name}: ${value}\r\n`,
        );
        clientSocket.write(`HTTP/1.1 101 Switching Protocols\r\n${headerLines.join('')}\r\n`);
        clientSocket.write(head);
        pipeline(clientSocket, serverSocket, clientSocket, () => serverSocket.destroy());
      })
      .end();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    stop: () => proxy.close(),
    url: `https://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
  };
}

async function getStatus(url, headers = {}) {
  const { status } = await axios.get(url, {
    headers: { Authorization: `Bearer ${token}`, ...headers },
    httpsAgent: new https.Agent({ ca: cert }),
    proxy: false,
    validateStatus: null,
  });
  return status;
}

async function canConnectSocket(url, { extraHeaders = {}, transport = 'websocket' } = {}) {
  const socket = io(url, {
    auth: { token },
    ca: cert,
    extraHeaders,
    forceNew: true,
    reconnection: false,
    transports: [transport],
  });
  await new Promise((resolve) =>
    socket.once('connect', () => resolve(null)).once('connect_error', resolve),
  );
  const isConnected = socket.connected;
  socket.close();
  return isConnected;
}

describe('with its own certificate', () => {
  beforeEach(() => startPublicServer(TLS_FILES));

  test('the API answers over https', async () => {
    expect([new URL(server.url).protocol, await getStatus(`${server.url}/me`)]).toEqual([
      'https:',
      200,
    ]);
  });

  test('a socket connects over wss', async () => {
    expect(await canConnectSocket(server.url)).toBe(true);
  });
});

describe('behind a trusted proxy', () => {
  let proxy;
  beforeEach(async () => {
    await startPublicServer({ TRUST_PROXY: 'loopback' });
    proxy = await startTlsProxy();
  });
  afterEach(() => {
    proxy.stop();
  });

  test('the API answers over https', async () => {
    expect(await getStatus(`${proxy.url}/me`)).toBe(200);
  });

  test.each(['websocket', 'polling'])('a %s socket connects over TLS', async (transport) => {
    expect(await canConnectSocket(proxy.url, { transport })).toBe(true);
  });

  test.each([{}, { 'X-Forwarded-Proto': 'http' }])(
    'a plain request with headers %j is refused',
    async (headers) => {
      expect(await getStatus(`${server.url}/me`, headers)).toBe(403);
    },
  );

  test.each(['websocket', 'polling'])('a plain %s socket is refused', async (transport) => {
    expect(await canConnectSocket(server.url, { transport })).toBe(false);
  });

  test('/health answers a plain request', async () => {
    expect(await getStatus(`${server.url}/health`)).toBe(200);
  });
});

describe('X-Forwarded-Proto from an address outside TRUST_PROXY', () => {
  beforeEach(() => startPublicServer({ TRUST_PROXY: '192.0.2.1' }));

  test('is ignored on a request', async () => {
    expect(await getStatus(`${server.url}/me`, FORWARDED_HTTPS)).toBe(403);
  });

  test('is ignored on a socket', async () => {
    expect(await canConnectSocket(server.url, { extraHeaders: FORWARDED_HTTPS })).toBe(false);
  });
});
