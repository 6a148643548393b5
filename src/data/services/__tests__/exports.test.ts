import { randomUUID } from 'node:crypto';

import { setUpServer } from '@test/support/serverFixture';

import { createApiClient } from '../../apiClient';
import { fetchExport } from '../exports';

const server = setUpServer();

test("a refused export rejects with the server's error code", async () => {
  const { admin } = await server.createOrganization();
  const api = createApiClient(server.url, admin.token);
  await expect(fetchExport(api, randomUUID(), { format: 'pdf' })).rejects.toMatchObject({
    code: 'not_found',
  });
});
