import { randomUUID } from 'node:crypto';

import { FEATURES } from '@server/features';
import { buildErrorReply } from '@test/support/apiErrors';
import { startTestServer } from '@test/support/testServer';

let server, organization, dispatcher, member;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  organization = await server.createOrganization();
  dispatcher = await organization.addMember({ role: 'dispatcher' });
  member = await organization.addMember();
});
afterAll(() => server.stop());

const SESSION_ROUTES = FEATURES.flatMap(({ routes }) => routes).filter(
  ({ access }) => access !== 'public',
);
const ORGANIZATION_ROUTES = SESSION_ROUTES.filter(({ access }) => access !== 'signed_in');

function callRoute(client, method, path) {
  return client.sendRequest(method.toUpperCase(), path.replace(':id', randomUUID()));
}

test.each(SESSION_ROUTES)('$method $path needs a session', async ({ method, path }) => {
  expect(await callRoute(server.anonymous, method, path)).toMatchObject(
    buildErrorReply(401, 'unauthenticated'),
  );
});

test.each(ORGANIZATION_ROUTES)('$method $path needs an active member', async ({ method, path }) => {
  const applicant = await organization.addMember({ role: 'admin', status: 'pending' });
  expect(await callRoute(applicant, method, path)).toMatchObject(
    buildErrorReply(403, 'member_inactive'),
  );
});

test.each([
  ['post', '/operations'],
  ['patch', '/operations/:id'],
  ['post', '/operations/:id/recipients'],
  ['post', '/operations/:id/close'],
  ['post', '/tasks'],
  ['patch', '/tasks/:id'],
  ['post', '/tasks/:id/reassign'],
])('%s %s is forbidden to a field member', async (method, path) => {
  expect(await callRoute(member, method, path)).toMatchObject(buildErrorReply(403, 'forbidden'));
});

test.each([
  ['patch', '/members/:id'],
  ['post', '/teams'],
  ['patch', '/teams/:id'],
  ['delete', '/teams/:id'],
])('%s %s is forbidden to a dispatcher', async (method, path) => {
  expect(await callRoute(dispatcher, method, path)).toMatchObject(
    buildErrorReply(403, 'forbidden'),
  );
});
