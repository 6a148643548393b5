import { readFileSync } from 'node:fs';

import { START } from '@test/support/apiClient';
import { buildMessageInput } from '@test/support/messages';
import { buildFix, createAcceptedTask } from '@test/support/scenarios';
import { PASSWORD, startTestServer } from '@test/support/testServer';

import { createLogger } from '../logger';

const SECRET = 'hunter2';

let lines, logger;
beforeEach(() => {
  lines = [];
  logger = createLogger({ write: (line) => lines.push(line) });
});

function catchError(work) {
  try {
    return work();
  } catch (error) {
    return error;
  }
}

test.each([
  ['a message that quotes its input', catchError(() => JSON.parse(SECRET))],
  ['a message that looks like a stack frame', new Error(`Rejected:\n    at ${SECRET}`)],
  ['a property', Object.assign(new Error('Rejected'), { body: SECRET, response: SECRET })],
  ['a cause', new Error('Rejected', { cause: new Error(SECRET) })],
  ['an aggregated error', new AggregateError([new Error(SECRET)], 'Rejected')],
  ['a thrown string', SECRET],
])('a secret in %s is not logged', (_description, error) => {
  logger.error({ err: error }, 'Request failed');
  expect(lines).toEqual([expect.not.stringContaining(SECRET)]);
});

test('a system error keeps its code, message and stack frames', () => {
  logger.error({ err: catchError(() => readFileSync(`${__filename}.missing`)) }, 'Read failed');
  expect(JSON.parse(lines[0]).err).toMatchObject({
    code: 'ENOENT',
    message: expect.stringContaining('no such file'),
    stack: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
  });
});

test('failing requests log no token, password, message text or position', async () => {
  const server = await startTestServer({ logger });
  const { admin, id } = await server.createOrganization();
  const { engagement } = await createAcceptedTask(admin, admin);
  server.db.execute('PRAGMA query_only = ON');
  await admin.post('/auth/login', { email: admin.email, password: PASSWORD });
  await admin.post(`/channels/${id}/messages`, buildMessageInput({ body: SECRET }));
  await admin.post('/fixes', { fixes: [buildFix(server, engagement)] });
  await server.stop();
  expect(lines.filter((line) => line.includes('Request failed'))).toHaveLength(3);
  const secrets = [admin.token, PASSWORD, SECRET, String(START.lat), String(START.lng)];
  expect(secrets.filter((secret) => lines.join('').includes(secret))).toEqual([]);
});
