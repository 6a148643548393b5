import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import { decodeFixFrame } from '@domain/fixFrames';
import { buildOperationInput, START } from '@test/support/apiClient';
import {
  createAcceptedTask,
  createOrganizationWithMember,
  offerTask,
  openOperation,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';
import { waitUntil } from '@test/support/waitUntil';

const server = setUpServer();
let organization, admin, dispatcher, member, socket;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  dispatcher = await organization.addMember({ role: 'dispatcher' });
  socket = await server.connectSocket(dispatcher);
});

/** Moves the admin's unit, and resolves once `socket` would have received the frame. */
async function broadcastFix() {
  const adminSocket = await server.connectSocket(admin);
  const { engagement } = await createAcceptedTask(admin, admin);
  await uploadFix(server, admin, engagement);
  await waitUntil(() => adminSocket.listEvents('fix').length > 0);
  await socket.waitForRoundTrip();
}

test("a frame carries the unit's number, position and time", async () => {
  await broadcastFix();
  const [unit] = await dispatcher.listItems('/units');
  expect(socket.listEvents('fix').flatMap((frame) => decodeFixFrame(frame))).toEqual([
    { ...START, recordedAtMs: Date.parse(unit.recorded_at), unitNumber: unit.unit_number },
  ]);
});

test('fix:pause stops frames', async () => {
  socket.emit('fix:pause');
  await broadcastFix();
  expect(socket.listEvents('fix')).toEqual([]);
});

test('fix:resume restarts frames', async () => {
  socket.emit('fix:pause');
  await socket.emitWithAck('fix:resume');
  await broadcastFix();
  expect(socket.listEvents('fix')).toHaveLength(1);
});

test('a pending position is not sent after sharing is switched off', async () => {
  const { engagement } = await createAcceptedTask(admin, member);
  await uploadFix(server, member, engagement, { lat: 41 });
  await member.patch('/me', { sharing_enabled: false });
  await socket.waitForRoundTrip();
  const earlierFrameCount = socket.listEvents('fix').length;
  await broadcastFix();
  const laterFrames = socket.listEvents('fix').slice(earlierFrameCount);
  expect(laterFrames.flatMap((frame) => decodeFixFrame(frame))).toMatchObject([START]);
});

test("from a suspension on, an open socket receives only the member's own row and push", async () => {
  await createAcceptedTask(admin, dispatcher);
  await socket.waitForRoundTrip();
  const recordEvent = jest.fn();
  socket.onAny(recordEvent);
  await admin.patch(`/members/${dispatcher.id}`, { status: 'suspended' });
  await broadcastFix();
  expect(recordEvent.mock.calls).toMatchObject([
    ['member:change', { id: dispatcher.id, status: 'suspended' }],
    ['push', { category: 'account' }, expect.any(Function)],
  ]);
});

test('an open socket receives organization events from the approval on', async () => {
  const applicant = await organization.addMember({ status: 'pending' });
  const applicantSocket = await server.connectSocket(applicant);
  await openOperation(admin);
  await admin.patch(`/members/${applicant.id}`, { status: 'active' });
  const operation = await openOperation(admin);
  await applicantSocket.waitForRoundTrip();
  expect(applicantSocket.listEvents('operation:change')).toEqual([operation]);
});

test("a demoted dispatcher's open socket receives no task of another member", async () => {
  await admin.patch(`/members/${dispatcher.id}`, { role: 'field' });
  await offerTask(admin, member);
  await socket.waitForRoundTrip();
  expect(socket.listEvents('task:update')).toEqual([]);
});

test('a refused write emits no event', async () => {
  await admin.post('/operations', buildOperationInput({ member_ids: [randomUUID()] }));
  await socket.waitForRoundTrip();
  expect(socket.listEvents('operation:change')).toEqual([]);
});

test('the handshake accepts the bearer header', async () => {
  const headerSocket = io(server.url, {
    extraHeaders: { Authorization: `Bearer ${member.token}` },
    forceNew: true,
    reconnection: false,
    transports: ['websocket'],
  });
  expect(await waitUntil(() => headerSocket.connected)).toBe(true);
  headerSocket.close();
});
