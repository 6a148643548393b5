import { createAcceptedTask, openOperation, uploadFix } from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();

test('a unit is listed from its first fix until its operation closes', async () => {
  const { addMember, admin } = await server.createOrganization();
  const member = await addMember();
  const operation = await openOperation(admin);
  const { engagement } = await createAcceptedTask(admin, member, { operation_id: operation.id });

  await uploadFix(server, member, engagement, { lat: 57.69, lng: 11.95 });
  expect(await admin.listItems('/units')).toMatchObject([
    { lat: 57.69, lng: 11.95, member_id: member.id },
  ]);

  await admin.post(`/operations/${operation.id}/close`);
  expect(await admin.listItems('/units')).toEqual([]);
});
