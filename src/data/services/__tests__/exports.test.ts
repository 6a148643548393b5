import { randomUUID } from 'node:crypto';

import { startTestServer } from '@test/support/testServer';

import { createApiClient } from '../../apiClient';
import { fetchExport } from '../exports';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

test("a refused export rejects with the server's error code", async () => {
  const { admin } = await server.createOrganization();
  const api = createApiClient(server.url, admin.token);
  await expect(fetchExport(api, randomUUID(), { format: 'pdf' })).rejects.toMatchObject({
    code: 'not_found',
  });
});
