import { buildOperationInput, buildTaskInput } from '@test/support/apiClient';
import { buildErrorReply } from '@test/support/apiErrors';
import { openOperation } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin;
beforeEach(async () => {
  organization = await server.createOrganization();
  admin = organization.admin;
});

async function postRawBody(path, body) {
  const response = await fetch(server.url + path, {
    body,
    headers: { Authorization: `Bearer ${admin.token}` },
    method: 'POST',
  });
  return { body: await response.json(), status: response.status };
}

test.each([
  ['id', 'not-a-uuid'],
  ['title', 'ab'],
  ['title', ' '.repeat(5)],
  ['title', 'a'.repeat(81)],
  ['title', 'Fire\0'],
  ['title', 'Fire \uD83D'],
  ['title', ['Fire']],
  ['description', '\uDE92 truck'],
  ['type', 'flood'],
  ['priority', 0],
  ['priority', 4],
  ['priority', '1'],
  ['target_lat', 90.01],
  ['target_lng', -180.01],
  ['target_lng', null],
  ['assignee_id', undefined],
])('a task with %s = %j is refused and changes nothing', async (field, value) => {
  const { body: before } = await admin.get('/sync');
  expect(await admin.post('/tasks', buildTaskInput(admin, { [field]: value }))).toMatchObject(
    buildErrorReply(400, 'invalid_input', field),
  );
  expect(await admin.get('/sync')).toMatchObject({ body: { seq: before.seq } });
});

test.each([
  ['at', '9999-12-31T23:59:59-10:00'],
  ['at', '0000-01-01T00:00:00+10:00'],
  ['at', '2027-02-30T10:00:00Z'],
  ['at', '2027-01-08T10:00:00'],
  ['at', 1_800_000_000],
  ['push_token', 'a\0b'],
  ['locale', 'de'],
])('a profile patch with %s = %j is refused and changes nothing', async (field, value) => {
  expect(await admin.patch('/me', { [field]: value, sharing_enabled: false })).toMatchObject(
    buildErrorReply(400, 'invalid_input', field),
  );
  expect(await admin.get('/me')).toMatchObject({ body: { member: { sharing_enabled: true } } });
});

test.each(['null', '[]', '"text"', '7', '{"title":'])('the body %s is refused', async (body) => {
  expect(await postRawBody('/operations', body)).toMatchObject(
    buildErrorReply(400, 'invalid_input', 'body'),
  );
});

test('a body that is not UTF-8 is refused', async () => {
  const body = Buffer.from(JSON.stringify(buildOperationInput({ title: 'Göçük' })), 'latin1');
  expect(await postRawBody('/operations', body)).toMatchObject(
    buildErrorReply(400, 'invalid_input', 'body'),
  );
});

test('a body with a byte order mark is accepted', async () => {
  expect(
    await postRawBody('/operations', `\uFEFF${JSON.stringify(buildOperationInput())}`),
  ).toMatchObject({ status: 201 });
});

test('a value nested 100,000 levels deep is refused', async () => {
  const nestedJson = '['.repeat(100_000) + ']'.repeat(100_000);
  const body = JSON.stringify(buildOperationInput({ title: null })).replace('null', nestedJson);
  expect(await postRawBody('/operations', body)).toMatchObject(
    buildErrorReply(400, 'invalid_input', 'body'),
  );
});

test('a body over 512 KiB is refused', async () => {
  expect(await admin.post('/operations', { title: 'a'.repeat(512 * 1024) })).toMatchObject(
    buildErrorReply(413, 'payload_too_large'),
  );
});

test.each([
  ['/tasks?status=offered&status=accepted', 'status'],
  ['/tasks?limit=1&limit=2', 'limit'],
  ['/tasks?limit=0', 'limit'],
  ['/tasks?limit=1001', 'limit'],
  ['/tasks?after=unknown', 'after'],
  ['/tasks?assignee_id=7', 'assignee_id'],
  ['/tasks/7', 'id'],
  ['/fixes?after=yesterday', 'after'],
  ['/sync?cursor=a&cursor=b', 'cursor'],
])('GET %s names %s', async (path, field) => {
  expect(await admin.get(path)).toMatchObject(buildErrorReply(400, 'invalid_input', field));
});

test('a malformed percent escape in the path is refused', async () => {
  expect(await admin.get('/tasks/%E0')).toMatchObject(buildErrorReply(400, 'invalid_input'));
});

test('an unknown route answers a JSON 404', async () => {
  expect(await admin.get('/unknown')).toMatchObject(buildErrorReply(404, 'not_found'));
});

test('text that resembles SQL or HTML is stored as text', async () => {
  const title = `<b>O'Neil"; DROP TABLE tasks; -- 🚒`;
  expect(await openOperation(admin, { title })).toMatchObject({ title });
});
