import { DAY_MS, SECOND_MS } from '@domain/time';
import { createAcceptedOperation, createAcceptedTask, uploadFix } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let admin, member, colleague, operation, engagements;
beforeEach(async () => {
  const organization = await server.createOrganization();
  admin = organization.admin;
  member = await organization.addMember({ full_name: 'Elif Kaya' });
  colleague = await organization.addMember({ full_name: 'Can Demir' });
  ({ engagements, operation } = await createAcceptedOperation(admin, [member, colleague]));
  server.clock.advanceTime(SECOND_MS);
});

async function recordFix(client, engagement, lat) {
  server.clock.advanceTime(SECOND_MS);
  await uploadFix(server, client, engagement, { lat });
  server.clock.advanceTime(SECOND_MS);
}

async function listLatitudes({ id }, limit = 200) {
  const fixes = await admin.listItems(`/operations/${id}/fixes?limit=${limit}`);
  return fixes.map(({ lat }) => lat);
}

test('a fix filed under another engagement is listed only if recorded during this one', async () => {
  await recordFix(member, engagements[0], 1);
  const { operation: second } = await createAcceptedOperation(admin, [member]);
  await recordFix(member, engagements[0], 2);
  await admin.post(`/operations/${second.id}/close`);
  await recordFix(member, engagements[0], 3);
  expect(await listLatitudes(second)).toEqual([2]);
});

test.each([1, 2, 3, 200])(
  'overlapping engagements list each fix once with limit=%d',
  async (limit) => {
    await recordFix(member, engagements[0], 1);
    await createAcceptedTask(admin, member, { operation_id: operation.id });
    await recordFix(colleague, engagements[1], 3);
    await recordFix(member, engagements[0], 2);
    await recordFix(colleague, engagements[1], 4);
    expect(await listLatitudes(operation, limit)).toEqual(
      member.id < colleague.id ? [1, 2, 3, 4] : [3, 4, 1, 2],
    );
  },
);

describe('30 days after an operation closed, before the deletion job has run', () => {
  let second;
  beforeEach(async () => {
    second = await createAcceptedOperation(admin, [member]);
    await recordFix(member, engagements[0], 1);
    await recordFix(member, second.engagements[0], 2);
    await admin.post(`/operations/${operation.id}/close`);
    server.clock.advanceTime(30 * DAY_MS);
  });

  test('it lists no fixes', async () => {
    expect(await listLatitudes(operation)).toEqual([]);
  });

  test('an overlapping operation omits the fixes filed under it', async () => {
    expect(await listLatitudes(second.operation)).toEqual([2]);
  });
});
