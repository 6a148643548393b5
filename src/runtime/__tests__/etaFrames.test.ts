import { toEtaUpdate } from '@domain/etaFrames';
import { mergeEtas } from '@/store/mergeEtas';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { createAcceptedTask, uploadFix } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();

test("a burst of ETAs reaches a dispatcher's tasks and units through a shared frame", async () => {
  const { admin, organization, server } = fixture;
  const crews = await Promise.all(
    Array.from({ length: 30 }, async () => {
      const member = await organization.addMember();
      return { member, ...(await createAcceptedTask(admin, member)) };
    }),
  );
  const device = await fixture.startDevice(admin);
  const socket = await server.connectSocket(admin);

  await Promise.all(crews.map(({ engagement, member }) => uploadFix(server, member, engagement)));

  await waitUntil(() =>
    crews.every(
      ({ member, task }) =>
        device.getRow('tasks', task.id).eta_seconds &&
        device.getRow('units', member.id).eta_seconds,
    ),
  );
  await socket.waitForRoundTrip();
  expect(socket.listEvents('task:update').length).toBeLessThan(crews.length);
});

test('a frame does not restore an ETA that a later row has cleared', () => {
  const cleared = { eta_seconds: null, seq: 9 };
  const tables = {
    tasks: { task: { ...cleared, id: 'task' } },
    units: { member: { ...cleared, id: 'member' } },
  };
  const update = toEtaUpdate({ eta_seconds: 60, member_id: 'member', seq: 8, task_id: 'task' });

  expect(mergeEtas(tables, [update])).toEqual(tables);
});
