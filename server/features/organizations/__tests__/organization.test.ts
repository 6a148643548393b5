import { buildErrorReply } from '@test/support/apiErrors';
import { setUpServer } from '@test/support/serverFixture';
import { PASSWORD } from '@test/support/testServer';

const server = setUpServer({ environment: { PUBLIC_URL: 'https://kerteriz.example.org/' } });
let organization, admin;
beforeEach(async () => {
  organization = await server.createOrganization();
  admin = organization.admin;
});

function registerWithCode(organization_code) {
  return server.anonymous.post('/auth/register', {
    email: 'ipek@example.org',
    full_name: 'İpek Şahin',
    organization_code,
    password: PASSWORD,
  });
}

test('an admin sets the name, home view and time zone', async () => {
  const patch = {
    home_lat: 38.42,
    home_lng: 27.14,
    home_zoom: 12,
    name: 'İzmir İtfaiyesi',
    time_zone: 'Europe/Istanbul',
  };
  expect(await admin.patch('/organization', patch)).toMatchObject({ body: patch, status: 200 });
});

test.each([
  [{ time_zone: 'Europe/Izmir' }, 'time_zone'],
  [{ home_lat: 38.42 }, 'home_lng'],
  [{ name: ' ' }, 'name'],
])('%j is refused', async (patch, field) => {
  expect(await admin.patch('/organization', patch)).toMatchObject(
    buildErrorReply(400, 'invalid_input', field),
  );
});

test.each([
  ['PATCH', '/organization'],
  ['POST', '/organization/join-code'],
])('%s %s is forbidden to a dispatcher', async (method, path) => {
  const dispatcher = await organization.addMember({ role: 'dispatcher' });
  expect(await dispatcher.sendRequest(method, path)).toMatchObject({ status: 403 });
});

test('after a rotation only the new join code registers', async () => {
  const { body } = await admin.post('/organization/join-code');
  expect([
    await registerWithCode(organization.join_code),
    await registerWithCode(body.join_code),
  ]).toMatchObject([buildErrorReply(400, 'unknown_organization_code'), { status: 201 }]);
});

test("a field member's socket does not receive the new join code", async () => {
  const socket = await server.connectSocket(await organization.addMember());
  await admin.post('/organization/join-code');
  await socket.waitForRoundTrip();
  expect(socket.listEvents('organization:change')).toMatchObject([{ join_code: null }]);
});

test('the public address is the origin of PUBLIC_URL', async () => {
  expect(await admin.get('/organization/address')).toMatchObject({
    body: { public_url: 'https://kerteriz.example.org' },
  });
});

test.each([{ role: 'field' }, { status: 'suspended' }])(
  'of two admins who simultaneously send %j for each other, one succeeds',
  async (patch) => {
    const otherAdmin = await organization.addMember({ role: 'admin' });
    const replies = await Promise.all([
      admin.patch(`/members/${otherAdmin.id}`, patch),
      otherAdmin.patch(`/members/${admin.id}`, patch),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  },
);
