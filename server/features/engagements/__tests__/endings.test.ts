import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { buildErrorReply } from '@test/support/apiErrors';
import {
  createAcceptedOperation,
  createAcceptedTask,
  createOrganizationWithMember,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, admin, dispatcher, member, operationEngagement, taskEngagement;
beforeEach(async () => {
  ({ admin, member, organization } = await createOrganizationWithMember(server));
  dispatcher = await organization.addMember({ role: 'dispatcher' });
  const { engagements, operation } = await createAcceptedOperation(admin, [member]);
  operationEngagement = engagements[0];
  ({ engagement: taskEngagement } = await createAcceptedTask(admin, member, {
    operation_id: operation.id,
  }));
});

function leaveEngagement({ id }, body = {}) {
  return member.post(`/engagements/${id}/end`, body);
}

test("leaving an operation cancels the member's task in it", async () => {
  await leaveEngagement(operationEngagement);
  expect(await member.listItems('/tasks')).toMatchObject([{ status: 'cancelled' }]);
});

test("leaving an operation affects neither the member's other tasks nor other members", async () => {
  await createAcceptedTask(admin, member);
  await createAcceptedTask(admin, admin, { operation_id: operationEngagement.operation_id });
  await leaveEngagement(operationEngagement);
  expect(await admin.listItems('/tasks?status=accepted')).toHaveLength(2);
});

test("leaving a task keeps the operation's engagement", async () => {
  await leaveEngagement(taskEngagement);
  expect(await member.listItems('/engagements?state=accepted')).toEqual([operationEngagement]);
});

test('leaving records the time of the tap', async () => {
  server.clock.advanceTime(HOUR_MS);
  const at = server.clock.getTimestamp(-MINUTE_MS);
  expect(await leaveEngagement(operationEngagement, { at })).toMatchObject({
    body: { end_reason: 'left', ended_at: at },
  });
});

test('dispatchers receive the ended engagement', async () => {
  const socket = await server.connectSocket(dispatcher);
  const { body } = await leaveEngagement(taskEngagement);
  await socket.waitForRoundTrip();
  expect(socket.listEvents('engagement:change')).toEqual([body]);
});

test('leaving again changes nothing', async () => {
  const { body } = await leaveEngagement(taskEngagement);
  expect(await leaveEngagement(taskEngagement)).toEqual({ body, status: 200 });
});

test("an admin cannot end a member's engagement", async () => {
  expect(await admin.post(`/engagements/${taskEngagement.id}/end`)).toMatchObject(
    buildErrorReply(403, 'forbidden'),
  );
});
